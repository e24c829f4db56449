import { View } from "react-native";
import BarChart from "../../Components/BarChart";
import Card from "../../Components/Card";
import Deferred from "../../Components/Deferred";
import { layout } from "../../Components/layoutStyles";
import Note from "../../Components/Note";
import Table from "../../Components/Table";
import Typography from "../../Components/Typography";
import { RADII, SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { createThemedStyles } from "../../Hooks/useTheme";
import { buildSalesDocument } from "../../Reports/salesDocument";

/** The PDF's document, laid out for the width of a phone. */
const PdfPreview = ({ report }) => {
    const styles = useStyles();
    const { title, subtitle, figures, sections } = buildSalesDocument(report, useLocalizer());
    return (
        <Card style={styles.paper}>
            <View style={styles.header}>
                <Typography variant="subtitle">{title}</Typography>
                <Note>{subtitle}</Note>
            </View>
            <View style={styles.figures}>
                {figures.map(({ label, value, note }, index) => (
                    <View key={label} accessible style={index === 0 && styles.headline}>
                        <Note>{label}</Note>
                        <Typography variant={index === 0 ? "amount" : "heading"}>
                            {value}
                        </Typography>
                        {note && <Note variant="micro">{note}</Note>}
                    </View>
                ))}
            </View>
            <Deferred>
                {sections.map(section => (
                    <View key={section.title} style={layout.tightStack}>
                        <Typography role="heading" weight="semiBold">
                            {section.title}
                        </Typography>
                        {section.bars && (
                            <BarChart
                                bars={section.bars}
                                selectedLabel={section.bars.find(bar => bar.isPeak).label}
                            />
                        )}
                        <Table section={section} />
                    </View>
                ))}
            </Deferred>
        </Card>
    );
};

export default PdfPreview;

const useStyles = createThemedStyles(colors => ({
    paper: { borderRadius: RADII.small },
    header: { paddingBottom: SPACING.sm, borderBottomWidth: 2, borderBottomColor: colors.primary },
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        gap: SPACING.sm,
    },
    headline: { width: "100%" },
}));
