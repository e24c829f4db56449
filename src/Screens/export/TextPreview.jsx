import { Platform, StyleSheet } from "react-native";
import Typography from "../../Components/Typography";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildSalesDocument } from "../../Reports/salesDocument";
import { renderText } from "../../Reports/text";
import WidePreviewCard from "./WidePreviewCard";

const TextPreview = ({ report }) => {
    const text = renderText(buildSalesDocument(report, useLocalizer()));
    return (
        <WidePreviewCard>
            <Typography variant="micro" weight="regular" style={styles.text}>
                {text}
            </Typography>
        </WidePreviewCard>
    );
};

export default TextPreview;

const styles = StyleSheet.create({
    text: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
});
