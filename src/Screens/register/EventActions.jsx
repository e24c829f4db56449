import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import CloseEventDialog from "../../Components/CloseEventDialog";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

const CloseEventButton = ({ event }) => {
    const { t } = useLocalizer();
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Button
                size="small"
                tone="plain"
                icon="clipboard-check-outline"
                label={t("register.finishSelling")}
                onPress={() => setIsConfirming(true)}
                style={styles.button}
            />
            {isConfirming && (
                <CloseEventDialog event={event} onClose={() => setIsConfirming(false)} />
            )}
        </>
    );
};

export default CloseEventButton;

const styles = StyleSheet.create({
    button: { alignSelf: "center", marginTop: SPACING.md },
});
