import { formatCount } from "../../Domain/formatting";
import { getStockStatus } from "../../Domain/stockLevels";

/** Returns what a tile says about `stockLevel`, on screen and in its accessible `label`. */
export const getTileText = (stockLevel, { t, formatAmount }) => {
    const { product, consignorName, hasRemainingCount, remainingCount } = stockLevel;
    const status = getStockStatus(stockLevel);
    const price = formatAmount(product.price);
    const quantity = formatCount(remainingCount);
    const remaining = t("register.remaining", { quantity });
    const flags = [
        status !== "inStock" && t(`stock.status.${status}`),
        product.kind === "set" && t("catalogue.set"),
        product.ageRestricted && t("catalogue.ageRestricted"),
        consignorName !== null && t("stock.consigned"),
    ].filter(Boolean);
    return {
        price,
        remaining,
        shortRemaining: t("register.remainingShort", { quantity }),
        flags,
        label: [product.name, price, hasRemainingCount && remaining, ...flags]
            .filter(Boolean)
            .join(", "),
    };
};
