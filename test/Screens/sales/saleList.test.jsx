import { renderApp } from "../../helpers/app";
import { findButton, pressControl } from "../../helpers/controls";
import { createSellingDevice } from "../../helpers/devices";
import { createCompletedSale, createOpenEvent } from "../../helpers/factories";
import { listTileNames } from "../../helpers/register";
import { listSaleRowLabels } from "../../helpers/saleRows";

describe("with six sales", () => {
    beforeEach(async () => {
        const { services, database, event, book } = await createSellingDevice();
        for (let quantity = 1; quantity <= 6; quantity += 1) {
            await createCompletedSale(database, { event, product: book, quantity });
        }
        await renderApp(services);
    });

    test("Register lists the last five, the latest first", async () => {
        expect(await listSaleRowLabels()).toEqual([
            "Vol.3 × 6, ¥3,000",
            "Vol.3 × 5, ¥2,500",
            "Vol.3 × 4, ¥2,000",
            "Vol.3 × 3, ¥1,500",
            "Vol.3 × 2, ¥1,000",
        ]);
    });

    test.each(["Sales", "See all"])("%s lists all six", async buttonName => {
        await pressControl(buttonName);

        expect(await listSaleRowLabels()).toHaveLength(6);
    });
});

describe("with a sale in another event only", () => {
    beforeEach(async () => {
        const { services, database, event, book } = await createSellingDevice();
        await createCompletedSale(database, { event, product: book });
        await createOpenEvent(database, { name: "Winter Fair" });
        await renderApp(services);
        await pressControl("Sales");
    });

    test("the list shows its empty state", async () => {
        expect(await findButton("Go to Register")).toBeOnTheScreen();
    });

    test("Go to Register shows the grid", async () => {
        await pressControl("Go to Register");

        expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
    });
});
