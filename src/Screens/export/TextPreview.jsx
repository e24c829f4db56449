import clamp from "lodash/clamp";
import { Platform, StyleSheet } from "react-native";
import Typography from "../../Components/Typography";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { buildSalesDocument } from "../../Reports/salesDocument";
import { LINE_WIDTH, renderText } from "../../Reports/text";
import WidePreviewCard from "./WidePreviewCard";

/** The width of a monospaced character, in em. */
const CHARACTER_WIDTH = 0.6;

const TextPreview = ({ report }) => {
    const text = renderText(buildSalesDocument(report, useLocalizer()));
    const { cardContentWidth } = useLayout();
    const fontSize = clamp(cardContentWidth / (LINE_WIDTH * CHARACTER_WIDTH), 8, 13);
    return (
        <WidePreviewCard>
            <Typography style={[styles.text, { fontSize, lineHeight: fontSize * 1.5 }]}>
                {text}
            </Typography>
        </WidePreviewCard>
    );
};

export default TextPreview;

const styles = StyleSheet.create({
    text: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
});
