import { useState } from "react";
import BottomBar from "../../Components/BottomBar";
import DeliveryButtons from "../../Components/DeliveryButtons";
import NoEventSalesState from "../../Components/NoEventSalesState";
import QueryView from "../../Components/QueryView";
import ScopeControl from "../../Components/ScopeControl";
import Screen from "../../Components/Screen";
import ScrollPage from "../../Components/ScrollPage";
import SectionTitle from "../../Components/SectionTitle";
import SegmentedControl from "../../Components/SegmentedControl";
import TitleHeader from "../../Components/TitleHeader";
import { useReport } from "../../Hooks/queries";
import { useExportReport } from "../../Hooks/useFileExports";
import { useLocalizer } from "../../Hooks/useLocalizer";
import CsvPreview from "./CsvPreview";
import PdfPreview from "./PdfPreview";
import TextPreview from "./TextPreview";

const PREVIEWS = { csv: CsvPreview, text: TextPreview, pdf: PdfPreview };

const ExportScreen = ({ route }) => {
    const localizer = useLocalizer();
    const { t } = localizer;
    const [format, setFormat] = useState("pdf");
    const [scope, setScope] = useState(route.params.scope);
    const event = scope === "all" ? null : route.params.event;
    const reportQuery = useReport(event?.id ?? null);
    const exportReport = useExportReport();
    const Preview = PREVIEWS[format];
    const formatOptions = Object.keys(PREVIEWS).map(value => ({
        value,
        label: t(`export.formats.${value}`),
    }));

    return (
        <Screen header={<TitleHeader title={t("export.title")} />}>
            <ScrollPage>
                <SegmentedControl
                    label={t("export.format")}
                    options={formatOptions}
                    value={format}
                    onChange={setFormat}
                />
                <ScopeControl value={scope} onChange={setScope} />
                <QueryView isInline query={reportQuery}>
                    {report =>
                        report.hasSales ? (
                            <>
                                <SectionTitle>{t("export.preview")}</SectionTitle>
                                <Preview report={report} />
                            </>
                        ) : (
                            <NoEventSalesState onShowAllEvents={() => setScope("all")} />
                        )
                    }
                </QueryView>
            </ScrollPage>
            <BottomBar>
                <DeliveryButtons
                    action={exportReport}
                    parameters={{ format, event, localizer }}
                    isDisabled={reportQuery.data?.hasSales === false}
                />
            </BottomBar>
        </Screen>
    );
};

export default ExportScreen;
