import { useRoute } from "@react-navigation/native";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import TitleHeader from "../../Components/TitleHeader";
import { useReport } from "../../Hooks/queries";

/** A screen that renders `children(report)` for the event in its route's `eventId`. */
const EventReportScreen = ({ title, children }) => {
    const reportQuery = useReport(useRoute().params.eventId);
    return (
        <Screen header={<TitleHeader title={title} />}>
            <QueryView query={reportQuery}>{children}</QueryView>
        </Screen>
    );
};

export default EventReportScreen;
