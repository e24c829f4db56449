import { screen } from "@testing-library/react-native";
import { listRecords } from "../../../src/Api/records";
import { RECORD_TYPES } from "../../../src/Api/recordTypes";
import { findAlert, findHeading, getButton, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import { COVER_DATA_URI, createSingleProduct } from "../../helpers/factories";
import { launchProductForm } from "./support/launch";

const PICKED_DATA_URI = "data:image/jpeg;base64,BBBB";
const UNUSABLE_MESSAGE = "This picture cannot be used. Choose another one.";

const launchCoverCard = async coverDataUri => {
    const { services, database } = await createTestDevice();
    await createSingleProduct(database, { coverDataUri });
    await launchProductForm(services, "Vol.3");
    return { database, pickImage: services.imagePicker.pickImage };
};

const saveProduct = async () => {
    await pressControl("Save");
    await findHeading("Catalogue");
};

const listCoverDataUris = async database =>
    (await listRecords(database, RECORD_TYPES.covers)).map(cover => cover.dataUri);

test("Choose cover stores a picture resized to 360 px", async () => {
    const { database, pickImage } = await launchCoverCard(null);
    pickImage.mockResolvedValueOnce(PICKED_DATA_URI);

    await pressControl("Choose cover");
    await saveProduct();

    expect(pickImage).toHaveBeenCalledWith({ maxSize: 360 });
    expect(await listCoverDataUris(database)).toEqual([PICKED_DATA_URI]);
});

test("Change cover replaces the stored cover", async () => {
    const { database, pickImage } = await launchCoverCard(COVER_DATA_URI);
    pickImage.mockResolvedValueOnce(PICKED_DATA_URI);

    await pressControl("Change cover");
    await saveProduct();

    expect(await listCoverDataUris(database)).toEqual([PICKED_DATA_URI]);
});

test("Remove cover deletes the stored cover only on Save", async () => {
    const { database } = await launchCoverCard(COVER_DATA_URI);

    await pressControl("Remove cover");
    expect(getButton("Choose cover")).toBeOnTheScreen();
    expect(await listCoverDataUris(database)).toEqual([COVER_DATA_URI]);

    await saveProduct();
    expect(await listCoverDataUris(database)).toEqual([]);
});

test("a cancelled picker keeps the stored cover", async () => {
    const { database, pickImage } = await launchCoverCard(COVER_DATA_URI);
    pickImage.mockResolvedValueOnce(null);

    await pressControl("Change cover");
    await saveProduct();

    expect(await listCoverDataUris(database)).toEqual([COVER_DATA_URI]);
});

test("a picker failure shows a message and allows another choice", async () => {
    const { pickImage } = await launchCoverCard(null);
    pickImage.mockRejectedValueOnce(new Error("pickImage: the asset could not be decoded"));

    await pressControl("Choose cover");

    expect(await findAlert(UNUSABLE_MESSAGE)).toBeOnTheScreen();
    expect(
        await screen.findByRole("button", { name: "Choose cover", disabled: false }),
    ).toBeOnTheScreen();
});

test("a picture that cannot be stored is refused when it is chosen, not on Save", async () => {
    const { database, pickImage } = await launchCoverCard(COVER_DATA_URI);
    pickImage.mockResolvedValueOnce(PICKED_DATA_URI.padEnd(1024 * 1024 + 1, "B"));

    await pressControl("Change cover");
    expect(await findAlert(UNUSABLE_MESSAGE)).toBeOnTheScreen();

    await saveProduct();
    expect(await listCoverDataUris(database)).toEqual([COVER_DATA_URI]);
});

test("leaving with only the cover changed asks first", async () => {
    const { pickImage } = await launchCoverCard(null);
    pickImage.mockResolvedValueOnce(PICKED_DATA_URI);
    await pressControl("Choose cover");

    await pressControl("Back");

    expect(await findHeading("Discard your changes?")).toBeOnTheScreen();
});
