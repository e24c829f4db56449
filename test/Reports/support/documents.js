import { createSaleAt, createStockedEvent } from "../../helpers/factories";
import { getSalesDocument } from "../../helpers/reports";

/** Returns the document of "Summer Fair" with one sale of 2 of 10 copies at ¥500, at 10:30. */
export const createSingleSaleDocument = async ({ name = "Vol.3", language } = {}) => {
    const { database, event, product } = await createStockedEvent({ name });
    await createSaleAt(database, "2027-08-15T10:30", { event, product, quantity: 2 });
    return getSalesDocument(database, event, { language });
};
