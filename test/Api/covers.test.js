import { getCoverDataUri } from "../../src/Api/covers";
import { deleteProduct, listProducts, updateProduct } from "../../src/Api/products";
import { createTestDatabase } from "../helpers/database";
import { COVER_DATA_URI, createSingleProduct } from "../helpers/factories";

const MEGABYTE_COVER = COVER_DATA_URI.padEnd(1024 * 1024, "A");

let database, productId, coverId;

const getCurrentCoverId = async () => (await listProducts(database))[0].coverId;

beforeEach(async () => {
    database = await createTestDatabase();
    productId = (await createSingleProduct(database, { coverDataUri: COVER_DATA_URI })).id;
    coverId = await getCurrentCoverId();
});

test("an edit of other fields keeps the cover", async () => {
    await updateProduct(database, { productId, price: 600 });

    expect(await getCoverDataUri(database, coverId)).toBe(COVER_DATA_URI);
});

test("a replaced cover has a new id", async () => {
    await updateProduct(database, { productId, coverDataUri: "data:image/png;base64,BBBB" });

    const nextCoverId = await getCurrentCoverId();
    expect(nextCoverId).not.toBe(coverId);
    expect(await getCoverDataUri(database, nextCoverId)).toBe("data:image/png;base64,BBBB");
});

test("null removes the cover", async () => {
    await updateProduct(database, { productId, coverDataUri: null });

    expect(await getCurrentCoverId()).toBeNull();
});

test("deleting the product deletes its cover", async () => {
    await deleteProduct(database, productId);

    await expect(getCoverDataUri(database, coverId)).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test.each([
    ["a file address", "file:///cover.jpg"],
    ["an image above 1 MB", `${MEGABYTE_COVER}A`],
])("%s is refused and the old cover stays", async (_description, coverDataUri) => {
    await expect(updateProduct(database, { productId, coverDataUri })).rejects.toMatchObject({
        code: "IMAGE_UNUSABLE",
    });

    expect(await getCurrentCoverId()).toBe(coverId);
});

describe("with 24 MB of covers", () => {
    beforeEach(async () => {
        await updateProduct(database, { productId, coverDataUri: MEGABYTE_COVER });
        for (let coverCount = 1; coverCount < 24; coverCount++) {
            await createSingleProduct(database, { coverDataUri: MEGABYTE_COVER });
        }
    });

    test("another cover is refused", async () => {
        await expect(
            createSingleProduct(database, { coverDataUri: COVER_DATA_URI }),
        ).rejects.toMatchObject({ code: "COVER_STORAGE_FULL" });
    });

    test("a cover can still be replaced", async () => {
        await updateProduct(database, { productId, coverDataUri: COVER_DATA_URI });

        expect(await getCoverDataUri(database, await getCurrentCoverId())).toBe(COVER_DATA_URI);
    });
});
