import { useNavigation } from "@react-navigation/native";
import { useLocalizer } from "../Hooks/useLocalizer";
import EmptyState from "./EmptyState";

const NoProductsState = () => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    return (
        <EmptyState
            illustration="box"
            title={t("catalogue.emptyTitle")}
            message={t("catalogue.emptyMessage")}
            actionLabel={t("catalogue.addProduct")}
            onAction={() => navigation.navigate("ProductForm")}
        />
    );
};

export default NoProductsState;
