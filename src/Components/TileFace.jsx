import { memo } from "react";
import { Image, StyleSheet, View } from "react-native";
import getDisplayWidth from "string-width";
import { SPACING } from "../Config/theme";
import { layout } from "./layoutStyles";
import Typography from "./Typography";

/** Appended to a hex colour, this is 14% opacity. */
const TINT_ALPHA = "24";
const MAX_SHORT_NAME_WIDTH = 20;

const getNameVariant = (name, isLarge) => {
    if (getDisplayWidth(name) <= MAX_SHORT_NAME_WIDTH) {
        return isLarge ? "title" : "heading";
    }
    return isLarge ? "heading" : "tile";
};

/**
 * The upper part of a register tile: the cover above the name, or without a cover the name on its
 * colour tag. An `isLarge` tile shows the whole cover.
 */
const TileFace = ({
    name,
    color,
    hasCover,
    coverUri,
    isLarge = false,
    isFaded = false,
    nameHeight,
}) => {
    if (!hasCover) {
        return (
            <View style={[styles.nameArea, { backgroundColor: color }]}>
                {isFaded && <View style={[StyleSheet.absoluteFill, styles.shade]} />}
                <Typography
                    variant={getNameVariant(name, isLarge)}
                    weight="semiBold"
                    color="onColor"
                    numberOfLines={4}
                >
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
                style={[styles.name, { minHeight: nameHeight }]}
            >
                {name}
            </Typography>
        </>
    );
};

export default memo(TileFace);

const styles = StyleSheet.create({
    nameArea: { flex: 1, justifyContent: "flex-end", padding: SPACING.sm, overflow: "hidden" },
    shade: { backgroundColor: "rgba(60, 60, 60, 0.6)" },
    croppedCover: { flex: 1, borderBottomWidth: 3 },
    wholeCover: { flex: 1, padding: SPACING.sm },
    faded: { opacity: 0.4 },
    name: { marginTop: 5, paddingHorizontal: 7 },
});
