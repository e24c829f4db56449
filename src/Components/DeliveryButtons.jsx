import { View } from "react-native";
import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import Button from "./Button";
import { layout } from "./layoutStyles";
import ProgressBar from "./ProgressBar";

const DESTINATIONS = [
    { destination: "save", icon: "folder-download-outline", tone: "tonal" },
    { destination: "share", icon: "export-variant", tone: "primary" },
];

/** "Save to files" and "Share" for a useFileExports `action`, which receives `parameters`. */
const DeliveryButtons = ({ action, parameters, isDisabled = false, onFinish }) => {
    const { t } = useLocalizer();
    const { isNarrow } = useLayout();
    return (
        <View style={layout.tightStack}>
            {action.isPending && action.progress !== null && (
                <ProgressBar label={t("export.preparing")} ratio={action.progress} />
            )}
            <View style={layout.row}>
                {DESTINATIONS.map(({ destination, icon, tone }) => (
                    <Button
                        key={destination}
                        tone={tone}
                        icon={isNarrow ? undefined : icon}
                        label={t(`export.${destination}`)}
                        isDisabled={isDisabled}
                        isBusy={action.isPending && action.variables.destination === destination}
                        onPress={() => action.run({ ...parameters, destination }, onFinish)}
                        style={layout.grow}
                    />
                ))}
            </View>
        </View>
    );
};

export default DeliveryButtons;
