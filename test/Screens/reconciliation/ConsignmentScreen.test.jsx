import { screen } from "@testing-library/react-native";
import { setConsignment } from "../../../src/Api/consignments";
import { addStock, adjustStock } from "../../../src/Api/stock";
import { findAlert, findHeading, getButton, pressControl } from "../../helpers/controls";
import { createTestDevice } from "../../helpers/devices";
import {
    createCompletedSale,
    createSetProduct,
    createStockedEvent,
    createStockedProduct,
} from "../../helpers/factories";
import { getSharedFile } from "../../helpers/files";
import { launchStep } from "./support/launch";

const createConsignedProduct = async (database, { event, consignorName, ...fields }) => {
    const product = await createStockedProduct(database, { event, ...fields });
    await setConsignment(database, { eventId: event.id, productId: product.id, consignorName });
    return product;
};

/** Creates an open event with the circle's "Vol.3" and 20 of a consigned "Anthology" at ¥600. */
const createConsignmentEvent = async () => {
    const { services, database } = await createTestDevice();
    const { event, product: book } = await createStockedEvent({ database });
    const anthology = await createConsignedProduct(database, {
        event,
        consignorName: "Moonlit Press",
        name: "Anthology",
        price: 600,
        broughtCount: 20,
    });
    return { services, database, event, book, anthology };
};

const launchConsignment = services => launchStep(services, "Consignment");

test("an event without consigned products offers the way to Stock", async () => {
    const { services, database } = await createTestDevice();
    await createStockedEvent({ database });

    await launchConsignment(services);

    expect(await findHeading("No consigned products")).toBeOnTheScreen();
    expect(getButton("Go to Stock")).toBeEnabled();
});

test("a consignor's card accounts for every copy and the amount owed", async () => {
    const { services, database, event, book, anthology } = await createConsignmentEvent();
    const stockKey = { eventId: event.id, productId: anthology.id };
    await addStock(database, { ...stockKey, quantity: 5 });
    await adjustStock(database, { ...stockKey, sign: -1, quantity: 1, note: "Sample copy" });
    const set = await createSetProduct(database, {
        components: [{ product: book }, { product: anthology }],
    });
    await createCompletedSale(database, {
        event,
        lines: [
            { product: anthology, quantity: 4 },
            { product: anthology, quantity: 2, isFree: true },
            { product: set, quantity: 3 },
        ],
    });

    await launchConsignment(services);

    expect(await findHeading("Moonlit Press")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/\d$/).map(figure => figure.props["aria-label"])).toEqual([
        "Amount owed ¥4,200",
        "Brought 20",
        "Added 5",
        "Adjusted −1",
        "Paid 4",
        "Free 2",
        "In sets 3",
        "To return 15",
    ]);
});

test("a shared statement holds that consignor's figures and no one else's", async () => {
    const { services, database, event, book, anthology } = await createConsignmentEvent();
    const sticker = await createConsignedProduct(database, {
        event,
        consignorName: "Studio Komorebi",
        name: "Sticker",
        price: 150,
    });
    await createCompletedSale(database, {
        event,
        lines: [{ product: book }, { product: anthology }, { product: sticker, quantity: 2 }],
    });
    await launchConsignment(services);

    await pressControl("Share statement: Studio Komorebi");

    await findAlert("File shared");
    const { fileName, text: statement } = getSharedFile(services);
    expect(fileName).toBe("hanpucho_Studio Komorebi_Summer Fair_2027-08-15.txt");
    expect(statement).toMatch(/To return +8/);
    expect(statement.match(/¥[\d,]+/g)).toEqual(["¥300", "¥300"]);
    expect(statement).not.toMatch(/Moonlit Press|Anthology|Vol\.3/);
});

test("a failed share shows a message", async () => {
    const { services } = await createConsignmentEvent();
    services.shareSheet.shareFile.mockRejectedValueOnce(new Error("shareFile: no activity found"));
    await launchConsignment(services);

    await pressControl("Share statement: Moonlit Press");

    expect(await findAlert(/^The file could not be exported\./)).toBeOnTheScreen();
});
