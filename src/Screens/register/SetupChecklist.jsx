import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Icon from "../../Components/Icon";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import Typography from "../../Components/Typography";
import { RADII } from "../../Config/theme";
import { useSetupProgress } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";

const SetupChecklist = ({ event }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const { data: progress } = useSetupProgress(event?.id ?? null);
    const steps = [
        { title: t("catalogue.emptyTitle"), isDone: progress?.hasProducts, route: ["Catalogue"] },
        {
            title: t("events.emptyTitle"),
            isDone: event !== null,
            route: ["Events", { shouldCreate: event === null }],
        },
        { title: t("register.enterBrought"), isDone: progress?.hasStock, route: ["Stock"] },
    ];
    return (
        <ListCard>
            {steps.map(({ title, isDone, route }, index) => (
                <ListRow
                    key={title}
                    aria-label={isDone ? `${title}, ${t("common.done")}` : title}
                    title={title}
                    onPress={() => navigation.navigate(...route)}
                    leading={
                        <View style={[styles.marker, isDone && styles.doneMarker]}>
                            {isDone ? (
                                <Icon name="check" color="success" />
                            ) : (
                                <Typography weight="semiBold" color="onPrimaryContainer">
                                    {index + 1}
                                </Typography>
                            )}
                        </View>
                    }
                />
            ))}
        </ListCard>
    );
};

export default SetupChecklist;

const useStyles = createThemedStyles(colors => ({
    marker: {
        width: 36,
        height: 36,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.pill,
        backgroundColor: colors.primaryContainer,
    },
    doneMarker: { backgroundColor: colors.successContainer },
}));
