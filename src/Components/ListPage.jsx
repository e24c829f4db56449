import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { layout } from "./layoutStyles";

export const FLASH_LIST_OPTIONS = {
    // By default FlashList scrolls to keep a row in view, which would hide rows inserted above it.
    maintainVisibleContentPosition: { disabled: true },
    // About one row of tiles beyond each edge, so that a list has less to mount when it opens.
    drawDistance: 160,
    // Each batch of rows costs a layout pass, and the default batch is two rows.
    overrideProps: { initialDrawBatchSize: 12 },
};

/** A screen's virtualised list. `renderItem` receives the item and its index. */
const ListPage = ({
    items,
    getKey,
    renderItem,
    header,
    empty,
    bottomClearance = 0,
    ...listProps
}) => {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
                <View style={layout.page}>{renderItem(item, index)}</View>
            )}
            ListHeaderComponent={
                <View style={[layout.page, styles.top, header && styles.header]}>{header}</View>
            }
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
            {...FLASH_LIST_OPTIONS}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg + bottomClearance }}
            {...listProps}
        />
    );
};

export default ListPage;

const styles = StyleSheet.create({
    top: { paddingTop: SPACING.md },
    header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
