import { View } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Note from "../../Components/Note";
import TileFace from "../../Components/TileFace";
import { COVER_SIZE_PIXELS } from "../../Config/limits";
import { RADII, SPACING } from "../../Config/theme";
import { assertCoverDataUri } from "../../Domain/products";
import { useCoverDataUri } from "../../Hooks/queries";
import { useAction } from "../../Hooks/useAction";
import { useLayout } from "../../Hooks/useLayout";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useServices } from "../../Hooks/useServices";
import { createThemedStyles } from "../../Hooks/useTheme";

const TILE_SIZE = { width: 118, height: 120 };

/** Resolves to a data URI that can be stored as a cover, or to null when cancelled. */
const pickCover = async imagePicker => {
    const dataUri = await imagePicker.pickImage({ maxSize: COVER_SIZE_PIXELS });
    if (dataUri !== null) {
        assertCoverDataUri(dataUri);
    }
    return dataUri;
};

/** `value` is undefined to keep the stored cover, null to remove it, or a new data URI. */
const CoverCard = ({ name, color, storedCoverId, value, onChange }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const { isNarrow, fontScale } = useLayout();
    const { imagePicker } = useServices();
    const storedCoverUri = useCoverDataUri(storedCoverId);
    const pickImage = useAction({ mutationFn: pickCover, fallbackErrorCode: "IMAGE_UNUSABLE" });
    const hasCover = value === undefined ? storedCoverId !== null : value !== null;

    const handlePicked = dataUri => {
        if (dataUri !== null) {
            onChange(dataUri);
        }
    };

    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.tile}>
                <TileFace
                    name={name.trim() || t("catalogue.name")}
                    color={color}
                    hasCover={hasCover}
                    coverUri={value ?? storedCoverUri}
                    {...TILE_SIZE}
                    fontScale={fontScale}
                />
            </View>
            <View style={styles.controls}>
                <Note>{t("catalogue.tilePreview")}</Note>
                <Button
                    size="small"
                    tone="tonal"
                    icon={isNarrow ? undefined : "image-outline"}
                    label={t(hasCover ? "catalogue.changeCover" : "catalogue.chooseCover")}
                    isBusy={pickImage.isPending}
                    onPress={() => pickImage.run(imagePicker, handlePicked)}
                />
                {hasCover && (
                    <Button
                        size="small"
                        tone="plainError"
                        label={t("catalogue.removeCover")}
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
        </Card>
    );
};

export default CoverCard;

const useStyles = createThemedStyles(colors => ({
    card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
    tile: {
        ...TILE_SIZE,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADII.control,
        overflow: "hidden",
    },
    controls: { flex: 1, gap: SPACING.xs },
}));
