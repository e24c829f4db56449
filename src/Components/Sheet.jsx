import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES, SPACING } from "../Config/theme";
import { useLayout } from "../Hooks/useLayout";
import { layout } from "./layoutStyles";
import ModalLayer from "./ModalLayer";
import Portal from "./Portal";
import SheetHeader from "./SheetHeader";

/**
 * A bottom sheet, open while it is mounted. `children` scroll and `footer` stays visible: below
 * them, or beside them on a phone in landscape.
 */
const Sheet = ({ title, headerAction, footer, onClose, children }) => {
    const insets = useSafeAreaInsets();
    const { isLandscapePhone } = useLayout();
    const paddingBottom = Math.max(insets.bottom, SPACING.md);
    return (
        <Portal>
            <ModalLayer
                label={title}
                position="bottom"
                surfaceStyle={[
                    styles.sheet,
                    isLandscapePhone && styles.landscapeSheet,
                    { paddingBottom },
                ]}
                onClose={onClose}
            >
                <SheetHeader title={title} action={headerAction} onClose={onClose} />
                <View style={[layout.shrink, isLandscapePhone && styles.columns]}>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        style={isLandscapePhone && layout.fill}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    {footer && (
                        <View style={[styles.footer, isLandscapePhone && styles.landscapeFooter]}>
                            {footer}
                        </View>
                    )}
                </View>
            </ModalLayer>
        </Portal>
    );
};

export default Sheet;

const styles = StyleSheet.create({
    sheet: {
        maxWidth: SIZES.maxSheetWidth,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
    },
    landscapeSheet: { maxWidth: SIZES.maxContentWidth },
    columns: { flexDirection: "row" },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
    landscapeFooter: {
        width: "50%",
        minWidth: 312,
        justifyContent: "flex-end",
        paddingLeft: 0,
        paddingTop: 0,
    },
});
