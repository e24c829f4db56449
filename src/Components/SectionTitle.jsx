import { StyleSheet } from "react-native";
import { SPACING } from "../Config/theme";
import Typography from "./Typography";

const SectionTitle = ({ children }) => (
    <Typography
        role="heading"
        variant="caption"
        weight="semiBold"
        color="onSurfaceVariant"
        style={styles.title}
    >
        {children}
    </Typography>
);

export default SectionTitle;

const styles = StyleSheet.create({
    title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: 6 },
});
