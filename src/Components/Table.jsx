import { View } from "react-native";
import { useLayout } from "../Hooks/useLayout";
import { useRowLimit } from "../Hooks/useRowLimit";
import ShowMoreButton from "./ShowMoreButton";
import TableHeader from "./TableHeader";
import { layOutTable } from "./tableLayout";
import TableRow from "./TableRow";

/**
 * Draws a report section across a card or `width` points. See TableHeader for `sorting` and
 * `onSort`.
 */
const Table = ({ section, width, sorting, onSort, onPressRow }) => {
    const { cardContentWidth, fontScale } = useLayout();
    const { columns, rows, totalRow, boldColumnIndex } = section;
    const rowLimit = useRowLimit(rows);
    const tableLayout = layOutTable(
        { ...section, rows: rowLimit.visibleRows },
        { width: width ?? cardContentWidth, fontScale },
    );
    const hasHeader = columns !== undefined && (!tableLayout.isWrapped || onSort !== undefined);
    return (
        <View>
            {hasHeader && (
                <TableHeader
                    columns={columns}
                    tableLayout={tableLayout}
                    sorting={sorting}
                    onSort={onSort}
                />
            )}
            {rowLimit.visibleRows.map((row, index) => (
                <TableRow
                    key={index}
                    row={row}
                    columns={columns}
                    tableLayout={tableLayout}
                    boldColumnIndex={boldColumnIndex}
                    hasDivider={index > 0 || columns !== undefined}
                    onPress={onPressRow && (() => onPressRow(index))}
                />
            ))}
            <ShowMoreButton rowLimit={rowLimit} />
            {totalRow && (
                <TableRow isTotal row={totalRow} columns={columns} tableLayout={tableLayout} />
            )}
        </View>
    );
};

export default Table;
