import orderBy from "lodash/orderBy";
import { useState } from "react";
import Card from "../../Components/Card";
import Note from "../../Components/Note";
import Table from "../../Components/Table";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildItemSection, ITEM_COLUMN_KEYS } from "../../Reports/salesSections";
import ProductHistorySheet from "./ProductHistorySheet";

const DEFAULT_SORTING = { columnIndex: ITEM_COLUMN_KEYS.indexOf("revenue"), direction: "desc" };

const sortItems = (items, { columnIndex, direction }) => {
    const key = ITEM_COLUMN_KEYS[columnIndex];
    // A ratio without a denominator sorts below 0%.
    return orderBy(
        items,
        item => (key === "item" ? item.product.name.toLowerCase() : (item[key] ?? -1)),
        direction,
    );
};

const getNextSorting = (sorting, columnIndex) => {
    if (columnIndex === sorting.columnIndex) {
        return { columnIndex, direction: sorting.direction === "asc" ? "desc" : "asc" };
    }
    return { columnIndex, direction: columnIndex === 0 ? "asc" : "desc" };
};

const ItemTableCard = ({ report }) => {
    const localizer = useLocalizer();
    const [sorting, setSorting] = useState(DEFAULT_SORTING);
    const [selectedProduct, setSelectedProduct] = useState(null);
    const items = sortItems(report.items, sorting);
    const section = buildItemSection({ ...report, items }, localizer);
    return (
        <Card title={section.title} accessory={<Note>{localizer.t("stats.tapForHistory")}</Note>}>
            <Table
                section={section}
                sorting={sorting}
                onSort={columnIndex => setSorting(getNextSorting(sorting, columnIndex))}
                onPressRow={index => setSelectedProduct(items[index].product)}
            />
            {selectedProduct && (
                <ProductHistorySheet
                    product={selectedProduct}
                    onClose={() => setSelectedProduct(null)}
                />
            )}
        </Card>
    );
};

export default ItemTableCard;
