import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../Config/theme";
import { FLASH_LIST_OPTIONS } from "./flashListOptions";
import { layout } from "./layoutStyles";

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
