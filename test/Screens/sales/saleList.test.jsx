import { createCompletedSale, createOpenEvent } from "../../helpers/factories";
import { listTileNames, pressButtons } from "../register/support/controls";
import { createSellingDevice, renderRegister } from "../register/support/launch";
import { listSaleRowLabels, listSaleRows } from "../register/support/sales";

describe("with six sales", () => {
    beforeEach(async () => {
        const { services, database, event, book } = await createSellingDevice();
        for (let quantity = 1; quantity <= 6; quantity += 1) {
            await createCompletedSale(database, { event, product: book, quantity });
        }
        await renderRegister(services);
    });

    test("Register lists the last five, the latest first", () => {
        expect(listSaleRowLabels()).toEqual([
            "Vol.3 × 6, ¥3,000",
            "Vol.3 × 5, ¥2,500",
            "Vol.3 × 4, ¥2,000",
            "Vol.3 × 3, ¥1,500",
            "Vol.3 × 2, ¥1,000",
        ]);
    });

    test.each(["Sales", "See all"])("%s lists all six", async buttonName => {
        await pressButtons(buttonName);

        expect(listSaleRows()).toHaveLength(6);
    });
});

test("the list leaves out other events' sales, and leads back to Register when empty", async () => {
    const { services, database, event, book } = await createSellingDevice();
    await createCompletedSale(database, { event, product: book });
    await createOpenEvent(database, { name: "Winter Fair" });
    await renderRegister(services);

    await pressButtons("Sales", "Go to Register");

    expect(listTileNames()).toEqual(["Vol.3", "Postcard"]);
});
