import { useNavigation } from "@react-navigation/native";
import IconButton from "../../Components/IconButton";
import { useLocalizer } from "../../Hooks/useLocalizer";

const SaleListButton = () => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    return (
        <IconButton
            tone="header"
            iconSize={24}
            icon="receipt-text-outline"
            label={t("sales.listTitle")}
            onPress={() => navigation.navigate("SaleList")}
        />
    );
};

export default SaleListButton;
