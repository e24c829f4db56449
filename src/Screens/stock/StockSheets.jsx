import AddStockSheet from "./AddStockSheet";
import AdjustStockSheet from "./AdjustStockSheet";
import ConsignmentSheet from "./ConsignmentSheet";
import SetBroughtSheet from "./SetBroughtSheet";
import StockHistorySheet from "./StockHistorySheet";

/** Shows the sheet `sheetName` for one product. "Save and next" iterates over `visibleLevels`. */
const StockSheets = ({ sheetName, eventId, stockLevel, visibleLevels, onOpenSheet }) => {
    const productId = stockLevel.product.id;
    const sheetProps = { eventId, stockLevel, onClose: () => onOpenSheet(null) };
    const nextLevel = visibleLevels
        .slice(visibleLevels.indexOf(stockLevel) + 1)
        .find(level => level.product.kind === "single");

    switch (sheetName) {
        case "setBrought":
            return (
                <SetBroughtSheet
                    {...sheetProps}
                    onNext={
                        nextLevel &&
                        (() => onOpenSheet({ name: sheetName, productId: nextLevel.product.id }))
                    }
                />
            );
        case "addStock":
            return <AddStockSheet {...sheetProps} />;
        case "adjust":
            return <AdjustStockSheet {...sheetProps} />;
        case "consignment":
            return <ConsignmentSheet {...sheetProps} />;
        default:
            return (
                <StockHistorySheet
                    {...sheetProps}
                    onEditConsignment={() => onOpenSheet({ name: "consignment", productId })}
                />
            );
    }
};

export default StockSheets;
