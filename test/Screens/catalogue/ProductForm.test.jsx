import { fireEvent, screen } from "@testing-library/react-native";
import { listProducts } from "../../../src/Api/products";
import { updateSettings } from "../../../src/Api/settings";
import { flushUpdates } from "../../helpers/app";
import {
    fillField,
    findAlert,
    findButton,
    findHeading,
    pressButtonTwice,
    pressControl,
} from "../../helpers/controls";
import { createMonitoredDevice, createTestDevice } from "../../helpers/devices";
import { createSingleProduct } from "../../helpers/factories";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { launchNewProductForm, launchProductForm } from "./support/launch";

const PRICE_MESSAGE = "Enter a whole number from 0 to 999,999.";

const launchFilledForm = async (services, { name = "Vol.4", price = "500" } = {}) => {
    await launchNewProductForm(services);
    await fillField("Name", name);
    await fillField("Price", price);
};

const blurField = async label => {
    fireEvent(screen.getByLabelText(label), "blur");
    await flushUpdates();
};

test("Save and add next stores the product and empties the form", async () => {
    const { services, database } = await createTestDevice();
    await launchFilledForm(services);

    await pressControl("Save and add next");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
    expect(await listProducts(database)).toMatchObject([{ name: "Vol.4", price: 500 }]);
});

describe("input", () => {
    test("the name is stored as typed and the price is read as people type it", async () => {
        const { services, database } = await createTestDevice();
        await launchFilledForm(services, { name: " ｱｸｷｰ① ", price: " ￥１,０００ " });

        await pressControl("Save");

        expect(await findButton("ｱｸｷｰ①")).toHaveTextContent(/¥1,000/);
        expect(await listProducts(database)).toMatchObject([{ name: "ｱｸｷｰ①", price: 1000 }]);
    });

    test.each(["", "5.5", "1,000,000"])("the price %j gets a message", async price => {
        const { services, database } = await createTestDevice();
        await launchFilledForm(services, { price });

        await pressControl("Save");

        expect(await findAlert(PRICE_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByText("Check the fields marked in red.")).toBeOnTheScreen();
        expect(await listProducts(database)).toEqual([]);
    });

    test("a message appears only when the field loses focus", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services, { price: "1,5" });
        expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

        await blurField("Price");

        expect(await findAlert(PRICE_MESSAGE)).toBeOnTheScreen();
    });

    test("correcting the field removes its message", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services, { price: "1,5" });
        await blurField("Price");
        await findAlert(PRICE_MESSAGE);

        await fillField("Price", "1,500");

        expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    });

    test("the name's counter and limit count code points", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services, { name: "𠮷".repeat(61) });

        await pressControl("Save");

        expect(await findAlert("Use 60 characters or fewer.")).toBeOnTheScreen();
        expect(screen.getByText("61 / 60")).toBeOnTheScreen();
    });

    test("an error inside the collapsed options expands them", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services);
        await pressControl("More options");
        await fillField(/^Low/, "many");
        await pressControl("More options");

        await pressControl("Save");

        expect(await findAlert("Enter a whole number from 0 to 99,999.")).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Low/)).toHaveDisplayValue("many");
    });
});

describe("options", () => {
    test("a new product starts with the least used colour tag", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database, { color: "#5E35B1" });
        await createSingleProduct(database, { name: "Postcard", color: "#0277BD" });

        await launchNewProductForm(services);

        expect(await screen.findByRole("radio", { name: "Teal" })).toBeChecked();
    });

    test("a new product takes the default threshold, and an existing one keeps its own", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database, { lowThreshold: 3 });
        await updateSettings(database, { defaultLowThreshold: 8 });
        await launchFilledForm(services);

        await pressControl("Save");

        await findButton("Vol.4");
        expect(await listProducts(database)).toMatchObject([
            { lowThreshold: 3 },
            { lowThreshold: 8 },
        ]);
    });

    test("the chosen category, colour tag, threshold and 18+ mark are stored", async () => {
        const { services, database } = await createTestDevice();
        await launchFilledForm(services);

        await pressControl("Books", "radio");
        await pressControl("Pink", "radio");
        await pressControl("More options");
        await fillField(/^Low/, "5");
        await pressControl("18+", "switch");
        await pressControl("Save");

        await findButton("Vol.4");
        expect(await listProducts(database)).toMatchObject([
            { category: "Books", color: "#C2185B", lowThreshold: 5, ageRestricted: true },
        ]);
    });

    test("a typed category is offered to the next product", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services);
        await pressControl("New", "radio");
        await fillField("Category", "Zines");
        await pressControl("Save");

        await pressControl("Add product");

        expect(await screen.findByRole("radio", { name: "Zines" })).not.toBeChecked();
    });

    test("New starts with an empty field when a category was chosen", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database, { category: "Books" });
        await launchProductForm(services, "Vol.3");

        await pressControl("New", "radio");

        expect(screen.getByDisplayValue("")).toHaveAccessibleName("Category");
    });

    test("tapping the chosen category removes it", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database, { category: "Books" });
        await launchProductForm(services, "Vol.3");

        await pressControl("Books", "radio");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveTextContent(/No category/);
    });
});

describe("saving", () => {
    test("editing the price changes no other field", async () => {
        const { services, database } = await createTestDevice();
        const product = await createSingleProduct(database, {
            category: "Books",
            lowThreshold: 0,
            ageRestricted: true,
        });
        await launchProductForm(services, "Vol.3");

        await fillField("Price", "600円");
        await pressControl("Save");

        expect(await findButton("Vol.3")).toHaveTextContent(/¥600/);
        expect(await listProducts(database)).toMatchObject([{ ...product, price: 600 }]);
    });

    test("a double tap on Save stores one product and goes back one screen", async () => {
        const { services, database } = await createTestDevice();
        await launchFilledForm(services);

        await pressButtonTwice("Save");

        expect(await findHeading("Catalogue")).toBeOnTheScreen();
        expect(await listProducts(database)).toHaveLength(1);
    });

    describe("a failed save", () => {
        let services, database;

        beforeEach(async () => {
            ({ services, database } = await createMonitoredDevice());
            await launchFilledForm(services);
            failNextStatement(services, "COMMIT");
            await pressControl("Save");
        });

        test("shows a message and changes nothing", async () => {
            expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
            expect(screen.getByLabelText("Name")).toHaveDisplayValue("Vol.4");
            expect(await listProducts(database)).toEqual([]);
        });

        test("keeps the input for the next attempt", async () => {
            await pressControl("Save");

            expect(await findButton("Vol.4")).toHaveTextContent(/¥500/);
        });
    });
});

describe("leaving", () => {
    test("an untouched form closes without a question", async () => {
        const { services, database } = await createTestDevice();
        await createSingleProduct(database);
        await launchProductForm(services, "Vol.3");

        await pressControl("Back");

        expect(await findHeading("Catalogue")).toBeOnTheScreen();
    });

    test("Keep editing returns to the input", async () => {
        const { services } = await createTestDevice();
        await launchFilledForm(services);

        await pressControl("Back");
        await pressControl("Keep editing");

        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Vol.4");
    });

    test("Discard leaves and stores nothing", async () => {
        const { services, database } = await createTestDevice();
        await launchFilledForm(services);

        await pressControl("Back");
        await pressControl("Discard");

        expect(await findHeading("Catalogue")).toBeOnTheScreen();
        expect(await listProducts(database)).toEqual([]);
    });
});
