import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { archiveProduct, listProducts } from "../../../src/Api/products";
import { flushUpdates } from "../../helpers/app";
import { findAlert, getButton, pressControl } from "../../helpers/controls";
import { createMonitoredDevice } from "../../helpers/devices";
import { createSingleProduct } from "../../helpers/factories";
import { failNextStatement, WRITE_FAILED_MESSAGE } from "../../helpers/writeFailures";
import { launchCatalogue } from "./support/launch";

/** Shows Reorder for the products "A", "B" and "C", which follow an archived one. */
const launchReorder = async () => {
    const { services, database } = await createMonitoredDevice();
    await archiveProduct(database, (await createSingleProduct(database)).id);
    for (const name of ["A", "B", "C"]) {
        await createSingleProduct(database, { name });
    }
    await launchCatalogue(services);
    await pressControl("Reorder");
    await screen.findAllByRole("listitem");
    return { services, database };
};

const fireRowAction = (name, actionName) =>
    fireEvent(screen.getByRole("listitem", { name }), "accessibilityAction", {
        nativeEvent: { actionName },
    });

const listRowNames = () => screen.getAllByRole("listitem").map(row => row.props["aria-label"]);

const listStoredNames = async database =>
    (await listProducts(database))
        .filter(product => !product.archived)
        .map(product => product.name);

const expectOrder = async (database, expectedNames) => {
    await flushUpdates();
    await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
    expect(await listStoredNames(database)).toEqual(expectedNames);
};

test.each([
    ["moveDown", "A", ["B", "A", "C"]],
    ["moveUp", "C", ["A", "C", "B"]],
    ["moveUp", "A", ["A", "B", "C"]],
    ["moveDown", "C", ["A", "B", "C"]],
])("%s on %s gives %j", async (actionName, productName, expectedNames) => {
    const { database } = await launchReorder();

    fireRowAction(productName, actionName);

    await expectOrder(database, expectedNames);
});

test("a dropped row is stored at its new index", async () => {
    const { database } = await launchReorder();
    const [, idA, idB, idC] = (await listProducts(database)).map(product => product.id);

    fireEvent(screen.getByRole("listitem", { name: "C" }), "dragEnd", {
        key: idC,
        fromIndex: 2,
        toIndex: 0,
        keyToIndex: { [idC]: 0, [idA]: 1, [idB]: 2 },
    });

    await expectOrder(database, ["C", "A", "B"]);
});

test("a move made while the previous one is being saved is applied after it", async () => {
    const { database } = await launchReorder();

    fireRowAction("A", "moveDown");
    fireRowAction("A", "moveDown");

    await expectOrder(database, ["B", "C", "A"]);
});

test("moves that are still being saved survive Done", async () => {
    const { database } = await launchReorder();

    fireRowAction("C", "moveUp");
    fireRowAction("C", "moveUp");
    fireEvent.press(getButton("Done"));
    await flushUpdates();

    await waitFor(async () => expect(await listStoredNames(database)).toEqual(["C", "A", "B"]));
});

describe("a failed move", () => {
    let services, database;

    beforeEach(async () => {
        ({ services, database } = await launchReorder());
        failNextStatement(services, "COMMIT");
        fireRowAction("A", "moveDown");
        await flushUpdates();
    });

    test("shows a message and changes nothing", async () => {
        await expectOrder(database, ["A", "B", "C"]);
        expect(await findAlert(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
    });

    test("does not block the next move", async () => {
        fireRowAction("C", "moveUp");

        await expectOrder(database, ["A", "C", "B"]);
    });
});
