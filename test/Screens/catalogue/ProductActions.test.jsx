import { screen } from "@testing-library/react-native";
import { archiveProduct, deleteProduct, listProducts } from "../../../src/Api/products";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressControl,
} from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createSetProduct,
    createSingleProduct,
    createStockedEvent,
} from "../../helpers/factories";
import { dumpTables } from "../../helpers/queries";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { launchProductForm } from "./support/launch";

describe("archiving", () => {
    test("Archive flags the product in the catalogue", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database);
        await launchProductForm(services, "Vol.3");

        await pressControl("Archive");

        expect(await findButton("Vol.3")).toHaveTextContent(/Archived/);
    });

    test("Unarchive removes the flag", async () => {
        const { services, database } = await createTestDevice();
        await archiveProduct(database, (await createSingleProduct(database)).id);
        await launchProductForm(services, "Vol.3");

        await pressControl("Unarchive");

        expect(await findButton("Vol.3")).not.toHaveTextContent(/Archived/);
    });

    test("Archive asks before it discards edits", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database);
        await launchProductForm(services, "Vol.3");
        await fillField("Price", "600");

        await pressControl("Archive");
        expect(await listProducts(database)).toMatchObject([{ archived: false }]);

        await pressControl("Discard");
        expect(await findButton("Vol.3")).toHaveTextContent(/Archived.*¥500/);
    });

    test("an empty set cannot be unarchived", async () => {
        const { services, database } = await createTestDevice();
        const product = await createSingleProduct(database);
        await createSetProduct(database, { components: [{ product }] });
        await deleteProduct(database, product.id);
        await launchProductForm(services, "Starter set");

        await pressControl("Unarchive");

        expect(
            await findAlert("This set is empty. Add its contents and save first."),
        ).toBeOnTheScreen();
    });
});

describe("deleting", () => {
    const launchDeleteDialog = async services => {
        await launchProductForm(services, "Vol.3");
        await pressControl("Delete product");
    };

    test("a product sold only inside a set is refused", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database });
        const set = await createSetProduct(database, { components: [{ product }] });
        await createCompletedSale(database, { event, product: set });

        await launchDeleteDialog(services);

        expect(await findHeading("This product cannot be deleted")).toBeOnTheScreen();
    });

    test("a refused product can be archived instead", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database });
        const set = await createSetProduct(database, { components: [{ product }] });
        await createCompletedSale(database, { event, product: set });
        await launchDeleteDialog(services);

        await pressControl("Archive");

        expect(await findButton("Vol.3")).toHaveTextContent(/Archived/);
    });

    test("an archived product with sales is refused without an offer to archive", async () => {
        const { services, database } = await createTestDevice();
        const { event, product } = await createStockedEvent({ database });
        await createCompletedSale(database, { event, product });
        await archiveProduct(database, product.id);

        await launchDeleteDialog(services);

        expect(await findHeading("This product cannot be deleted")).toBeOnTheScreen();
        expect(screen.getByRole("button")).toHaveAccessibleName("Close");
    });

    test("the confirmation says that stock entries are deleted too", async () => {
        const { services, database } = await createTestDevice();
        await createStockedEvent({ database });

        await launchDeleteDialog(services);

        expect(await screen.findByText(/^Its stock entries in every event/)).toBeOnTheScreen();
    });

    describe("a failed delete", () => {
        let services, database, originalTables;

        beforeEach(async () => {
            ({ services, database } = await createMonitoredDevice());
            await createStockedEvent({ database });
            await launchDeleteDialog(services);
            originalTables = await dumpTables(database);
            failNextStatement(services, "COMMIT");
            await pressControl("Delete");
        });

        test("shows a message and changes nothing", async () => {
            expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
            expect(await dumpTables(database)).toEqual(originalTables);
        });

        test("succeeds on the next attempt", async () => {
            await pressControl("Delete");

            expect(await findHeading("Add your products")).toBeOnTheScreen();
        });
    });

    describe("a component of two sets", () => {
        beforeEach(async () => {
            const { services, database } = await createTestDevice();
            const { product } = await createStockedEvent({ database });
            const postcard = await createSingleProduct(database, { name: "Postcard" });
            await createSetProduct(database, { components: [{ product }, { product: postcard }] });
            await createSetProduct(database, {
                name: "Twin pack",
                components: [{ product, quantity: 2 }],
            });
            await launchDeleteDialog(services);
        });

        test("the confirmation says what happens to each set", async () => {
            expect(
                await screen.findByText("It is removed from the set “Starter set”."),
            ).toBeOnTheScreen();
            expect(
                screen.getByText(/“Twin pack”, which is left empty and archived\.$/),
            ).toBeOnTheScreen();
        });

        test("the catalogue then shows one set smaller and the empty one archived", async () => {
            await pressControl("Delete");

            expect(await findButton("Starter set")).toHaveTextContent(/Set of 1/);
            expect(await findButton("Twin pack")).toHaveTextContent(/Archived/);
        });
    });
});
