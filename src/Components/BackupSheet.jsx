import { useExportBackup } from "../Hooks/useFileExports";
import { useLocalizer } from "../Hooks/useLocalizer";
import DeliveryButtons from "./DeliveryButtons";
import Notice from "./Notice";
import Sheet from "./Sheet";
import Typography from "./Typography";

const BackupSheet = ({ onClose }) => {
    const { t } = useLocalizer();
    const exportBackup = useExportBackup();
    return (
        <Sheet
            title={t("backup.title")}
            footer={<DeliveryButtons action={exportBackup} onFinish={onClose} />}
            onClose={onClose}
        >
            <Typography color="onSurfaceVariant">{t("backup.description")}</Typography>
            <Notice tone="tonal" icon="cellphone-lock" message={t("backup.onlyOnDevice")} />
        </Sheet>
    );
};

export default BackupSheet;
