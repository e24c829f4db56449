import { useState } from "react";
import { version } from "../../../package.json";
import BackupRow from "../../Components/BackupRow";
import HeaderBar from "../../Components/HeaderBar";
import HeaderTitle from "../../Components/HeaderTitle";
import ListCard from "../../Components/ListCard";
import ListRow from "../../Components/ListRow";
import Screen from "../../Components/Screen";
import ScrollPage from "../../Components/ScrollPage";
import SectionTitle from "../../Components/SectionTitle";
import { formatCount } from "../../Domain/formatting";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useSettingsStore } from "../../Stores/settingsStore";
import CurrencySheet from "./CurrencySheet";
import LanguageSheet, { LANGUAGE_NAMES } from "./LanguageSheet";
import LowThresholdSheet from "./LowThresholdSheet";
import QuickAmountsSheet from "./QuickAmountsSheet";
import SettingSwitch from "./SettingSwitch";

const SettingsScreen = ({ navigation }) => {
    const { t, formatAmount } = useLocalizer();
    const { currency, defaultLowThreshold, language, quickAmounts } = useSettingsStore();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    const header = (
        <HeaderBar>
            <HeaderTitle>{t("settings.title")}</HeaderTitle>
        </HeaderBar>
    );

    return (
        <Screen header={header}>
            <ScrollPage>
                <SectionTitle>{t("register.title")}</SectionTitle>
                <ListCard>
                    <SettingSwitch name="soundOn" icon="volume-high" />
                    <SettingSwitch name="hapticsOn" icon="vibrate" />
                    <SettingSwitch name="keepScreenOn" icon="lightbulb-on-outline" />
                    <SettingSwitch
                        name="cashlessOn"
                        icon="credit-card-outline"
                        description={t("settings.cashlessDescription")}
                    />
                    <SettingSwitch
                        name="startAtExact"
                        icon="lightning-bolt-outline"
                        description={t("settings.startAtExactDescription")}
                    />
                    <ListRow
                        icon="cash-multiple"
                        title={t("settings.quickAmounts")}
                        description={quickAmounts.map(formatAmount).join(" · ")}
                        onPress={() => setOpenSheet("quickAmounts")}
                    />
                </ListCard>

                <SectionTitle>{t("settings.general")}</SectionTitle>
                <ListCard>
                    <ListRow
                        icon="currency-jpy"
                        title={t("settings.currency")}
                        isValueMuted
                        value={currency}
                        onPress={() => setOpenSheet("currency")}
                    />
                    <ListRow
                        icon="alert-outline"
                        title={t("settings.lowThreshold")}
                        isValueMuted
                        value={formatCount(defaultLowThreshold)}
                        onPress={() => setOpenSheet("lowThreshold")}
                    />
                    <ListRow
                        icon="translate"
                        title={t("settings.language")}
                        isValueMuted
                        value={LANGUAGE_NAMES[language]}
                        onPress={() => setOpenSheet("language")}
                    />
                </ListCard>

                <SectionTitle>{t("settings.data")}</SectionTitle>
                <ListCard>
                    <BackupRow />
                    <ListRow
                        icon="backup-restore"
                        title={t("backup.restore")}
                        onPress={() => navigation.navigate("Restore")}
                    />
                </ListCard>

                <SectionTitle>{t("settings.about")}</SectionTitle>
                <ListCard>
                    <ListRow
                        icon="information-outline"
                        title={`${t("common.appName")} ${version}`}
                        description={t("settings.aboutDescription")}
                        onPress={() => navigation.navigate("About")}
                    />
                </ListCard>
            </ScrollPage>
            {openSheet === "quickAmounts" && <QuickAmountsSheet onClose={closeSheet} />}
            {openSheet === "currency" && <CurrencySheet onClose={closeSheet} />}
            {openSheet === "lowThreshold" && <LowThresholdSheet onClose={closeSheet} />}
            {openSheet === "language" && <LanguageSheet onClose={closeSheet} />}
        </Screen>
    );
};

export default SettingsScreen;
