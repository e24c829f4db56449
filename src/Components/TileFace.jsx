import { Image, StyleSheet, View } from "react-native";
import { SPACING, TEXT_VARIANTS } from "../Config/theme";
import { layout } from "./layoutStyles";
import { fitTileName } from "./tileName";
import Typography from "./Typography";

/** The height of the two lines of the name under a cover. */
export const TILE_NAME_HEIGHT = 2 * TEXT_VARIANTS.tile.lineHeight;
/** The part of a face without a cover that stays free for one row of flags. */
const FLAG_ROW_HEIGHT = 26;
/** Appended to a hex colour, this is 14% opacity. */
const TINT_ALPHA = "24";

/**
 * The upper `width` × `height` points of a register tile: the cover above the name, or without a
 * cover the name on its colour tag. An `isLarge` tile shows the whole cover.
 */
const TileFace = ({
    name,
    color,
    hasCover,
    coverUri,
    width,
    height,
    fontScale,
    isLarge = false,
    isFaded = false,
}) => {
    if (!hasCover) {
        const nameArea = {
            width: (width - 2 * SPACING.sm) / fontScale,
            height: (height - FLAG_ROW_HEIGHT - SPACING.sm) / fontScale,
        };
        return (
            <View style={[styles.nameArea, { backgroundColor: color }]}>
                {isFaded && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
                <Typography {...fitTileName(name, nameArea)} weight="semiBold" color="onColor">
                    {name}
                </Typography>
            </View>
        );
    }
    return (
        <>
            <View
                style={[
                    isLarge ? styles.wholeCover : styles.croppedCover,
                    { backgroundColor: color + TINT_ALPHA, borderColor: color },
                ]}
            >
                {coverUri && (
                    <Image
                        source={{ uri: coverUri }}
                        resizeMode={isLarge ? "contain" : "cover"}
                        fadeDuration={0}
                        style={[layout.fill, isFaded && styles.faded]}
                    />
                )}
            </View>
            <Typography
                variant={isLarge ? "label" : "tile"}
                numberOfLines={2}
                style={[styles.name, { minHeight: TILE_NAME_HEIGHT * fontScale }]}
            >
                {name}
            </Typography>
        </>
    );
};

export default TileFace;

const styles = StyleSheet.create({
    nameArea: { flex: 1, justifyContent: "flex-end", padding: SPACING.sm, overflow: "hidden" },
    shade: { backgroundColor: "rgba(60, 60, 60, 0.6)" },
    croppedCover: { flex: 1, borderBottomWidth: 3 },
    wholeCover: { flex: 1, padding: SPACING.sm },
    faded: { opacity: 0.4 },
    name: { marginTop: 5, paddingLeft: 7, paddingRight: 4 },
});
