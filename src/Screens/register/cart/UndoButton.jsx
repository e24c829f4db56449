import IconButton from "../../../Components/IconButton";
import { useLocalizer } from "../../../Hooks/useLocalizer";
import { useCartActions } from "../useCartActions";

const UndoButton = ({ isDisabled }) => {
    const { t } = useLocalizer();
    const { undoTap } = useCartActions();
    return (
        <IconButton
            tone="tonal"
            icon="arrow-u-left-top"
            iconSize={20}
            label={t("register.undo")}
            isDisabled={isDisabled}
            onPress={undoTap}
        />
    );
};

export default UndoButton;
