import DeleteDialog from "../../Components/DeleteDialog";
import Dialog from "../../Components/Dialog";
import Notice from "../../Components/Notice";
import QueryErrorDialog from "../../Components/QueryErrorDialog";
import { useDeleteProduct } from "../../Hooks/mutations";
import { useProductUsage } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";

const DeleteProductDialog = ({ product, onArchive, onDeleted, onClose }) => {
    const { t } = useLocalizer();
    const usageQuery = useProductUsage(product.id);
    const deleteProduct = useDeleteProduct();

    if (!usageQuery.isSuccess) {
        return <QueryErrorDialog query={usageQuery} onClose={onClose} />;
    }
    const { hasSales, hasMovements, containingSets } = usageQuery.data;
    if (hasSales) {
        return (
            <Dialog
                title={t("catalogue.undeletableTitle")}
                message={t(
                    product.archived ? "errors.PRODUCT_HAS_SALES" : "catalogue.archiveInstead",
                )}
                confirmLabel={t("catalogue.archive")}
                onConfirm={product.archived ? undefined : onArchive}
                onClose={onClose}
            />
        );
    }
    return (
        <DeleteDialog
            name={product.name}
            message={hasMovements ? t("catalogue.deleteWithMovements") : undefined}
            action={deleteProduct}
            recordId={product.id}
            onDeleted={onDeleted}
            onClose={onClose}
        >
            {containingSets.map(({ id, name, componentCount }) => (
                <Notice
                    key={id}
                    icon="package-variant"
                    message={t(
                        componentCount === 1
                            ? "catalogue.setWillBeArchived"
                            : "catalogue.removedFromSet",
                        { name },
                    )}
                />
            ))}
        </DeleteDialog>
    );
};

export default DeleteProductDialog;
