import { useLocalizer } from "../../Hooks/useLocalizer";
import CashCountForm from "./CashCountForm";
import EventReportScreen from "./EventReportScreen";

const CashCountScreen = ({ navigation }) => {
    const { t } = useLocalizer();
    return (
        <EventReportScreen title={t("reconciliation.cashCount")}>
            {({ event, cashBalance }) => (
                <CashCountForm
                    eventId={event.id}
                    cashBalance={cashBalance}
                    onFinish={navigation.goBack}
                />
            )}
        </EventReportScreen>
    );
};

export default CashCountScreen;
