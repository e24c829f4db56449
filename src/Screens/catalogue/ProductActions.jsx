import { useState } from "react";
import DiscardDialog from "../../Components/DiscardDialog";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import { useArchiveProduct, useUnarchiveProduct } from "../../Hooks/mutations";
import { useLocalizer } from "../../Hooks/useLocalizer";
import DeleteProductDialog from "./DeleteProductDialog";

/** Archive, unarchive and delete. Each one leaves the product's `form`. */
const ProductActions = ({ product, form }) => {
    const { t } = useLocalizer();
    const archiveProduct = useArchiveProduct();
    const unarchiveProduct = useUnarchiveProduct();
    const [openDialog, setOpenDialog] = useState(null);
    const closeDialog = () => setOpenDialog(null);

    const toggleArchived = () => {
        closeDialog();
        (product.archived ? unarchiveProduct : archiveProduct).run(product.id, form.finish);
    };
    const requestToggle = form.isDirty ? () => setOpenDialog("discard") : toggleArchived;
    const actionName = product.archived ? "unarchive" : "archive";

    return (
        <>
            <ListCard>
                <ListRow
                    icon={product.archived ? "archive-arrow-up-outline" : "archive-outline"}
                    title={t(`catalogue.${actionName}`)}
                    description={t(`catalogue.${actionName}Description`)}
                    onPress={requestToggle}
                />
                <ListRow
                    icon="trash-can-outline"
                    iconTone="error"
                    title={t("catalogue.deleteProduct")}
                    onPress={() => setOpenDialog("delete")}
                />
            </ListCard>
            {openDialog === "discard" && (
                <DiscardDialog onDiscard={toggleArchived} onClose={closeDialog} />
            )}
            {openDialog === "delete" && (
                <DeleteProductDialog
                    product={product}
                    onArchive={requestToggle}
                    onDeleted={form.finish}
                    onClose={closeDialog}
                />
            )}
        </>
    );
};

export default ProductActions;
