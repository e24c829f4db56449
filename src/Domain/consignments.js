import sumBy from "lodash/sumBy";
import { object } from "yup";
import { MAX_LENGTH } from "../Config/limits";
import { groupBy } from "./collections";
import { createTextSchema } from "./validation";

export const consignmentSchema = object({
    consignorName: createTextSchema(MAX_LENGTH.name, "nameRequired"),
});

/** A consigned copy is owed at the price it sold for, or at its own price inside a paid set. */
export const calculateOwedAmount = ({ revenue, inSetValue }) => revenue + inSetValue;

/** Groups the consigned stock levels into `{ consignorName, stockLevels, owedAmount }`. */
export const buildConsignors = stockLevels => {
    const consignedLevels = stockLevels.filter(level => level.consignorName !== null);
    return Array.from(
        groupBy(consignedLevels, level => level.consignorName),
        ([consignorName, levels]) => ({
            consignorName,
            stockLevels: levels,
            owedAmount: sumBy(levels, calculateOwedAmount),
        }),
    );
};
