import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import CloseEventDialog from "../../Components/CloseEventDialog";
import { layout } from "../../Components/layoutStyles";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

/** The event's occasional tasks, at the end of the register's list. */
const EventActions = ({ event }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const [isClosing, setIsClosing] = useState(false);
    return (
        <View style={[layout.wrap, styles.actions]}>
            <Button
                size="small"
                tone="plain"
                icon="swap-vertical"
                label={t("reconciliation.cashMovement")}
                onPress={() => navigation.navigate("CashMovements", { eventId: event.id })}
            />
            <Button
                size="small"
                tone="plain"
                icon="clipboard-check-outline"
                label={t("register.finishSelling")}
                onPress={() => setIsClosing(true)}
            />
            {isClosing && <CloseEventDialog event={event} onClose={() => setIsClosing(false)} />}
        </View>
    );
};

export default EventActions;

const styles = StyleSheet.create({
    actions: { justifyContent: "center", marginTop: SPACING.md },
});
