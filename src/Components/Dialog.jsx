import noop from "lodash/noop";
import { ScrollView, View } from "react-native";
import { RADII, SPACING } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";
import Button from "./Button";
import { layout } from "./layoutStyles";
import ModalLayer from "./ModalLayer";
import Portal from "./Portal";
import Typography from "./Typography";

/** A question or notice, open while it is mounted. Without `onConfirm` it can only be closed. */
const Dialog = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    isBusy = false,
    onConfirm,
    onClose,
    children,
}) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    return (
        <Portal>
            <ModalLayer
                label={title}
                position="center"
                surfaceStyle={styles.dialog}
                onClose={isBusy ? noop : onClose}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    contentContainerStyle={layout.stack}
                >
                    <Typography role="heading" variant="subtitle">
                        {title}
                    </Typography>
                    {message && <Typography color="onSurfaceVariant">{message}</Typography>}
                    {children}
                </ScrollView>
                <View style={styles.buttons}>
                    <Button
                        size="small"
                        tone={onConfirm ? "neutral" : "tonal"}
                        label={cancelLabel ?? t(onConfirm ? "common.cancel" : "common.close")}
                        isDisabled={isBusy}
                        onPress={onClose}
                        style={styles.button}
                    />
                    {onConfirm && (
                        <Button
                            size="small"
                            tone={isDestructive ? "error" : "primary"}
                            label={confirmLabel}
                            isBusy={isBusy}
                            onPress={onConfirm}
                            style={styles.button}
                        />
                    )}
                </View>
            </ModalLayer>
        </Portal>
    );
};

export default Dialog;

const useStyles = createThemedStyles(colors => ({
    dialog: {
        maxWidth: 400,
        gap: 20,
        padding: 20,
        borderWidth: 1,
        borderColor: colors.raisedSurface,
        borderRadius: RADII.sheet,
    },
    buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: SPACING.sm },
    button: { flexGrow: 1, minHeight: 48 },
}));
