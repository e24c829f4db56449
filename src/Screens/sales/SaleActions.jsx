import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import BottomBar from "../../Components/BottomBar";
import Button from "../../Components/Button";
import FixSaleDialog from "../../Components/FixSaleDialog";
import { layout } from "../../Components/layoutStyles";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useCartStore } from "../../Stores/cartStore";
import VoidDialog from "./VoidDialog";

const SaleActions = ({ sale }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const isCartEmpty = useCartStore(state => state.cart.lines.length === 0);
    const [openDialog, setOpenDialog] = useState(null);
    const closeDialog = () => setOpenDialog(null);
    return (
        <BottomBar>
            <View style={layout.row}>
                <Button
                    tone="error"
                    icon="cancel"
                    label={t("sales.void")}
                    onPress={() => setOpenDialog("void")}
                    style={layout.grow}
                />
                {sale.event.status === "open" && isCartEmpty && (
                    <Button
                        tone="tonal"
                        label={t("sales.fix")}
                        onPress={() => setOpenDialog("fix")}
                        style={layout.grow}
                    />
                )}
            </View>
            {openDialog === "void" && <VoidDialog sale={sale} onClose={closeDialog} />}
            {openDialog === "fix" && (
                <FixSaleDialog
                    sale={sale}
                    onFixed={() => navigation.popToTop()}
                    onClose={closeDialog}
                />
            )}
        </BottomBar>
    );
};

export default SaleActions;
