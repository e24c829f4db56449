import { Image, StyleSheet, View } from "react-native";
import { RADII } from "../Config/theme";
import { useCoverDataUri } from "../Hooks/queries";
import Typography from "./Typography";

/** The product's cover, or its first character on its colour tag. */
const ProductThumbnail = ({ product }) => {
    const coverUri = useCoverDataUri(product.coverId);
    return (
        <View
            aria-hidden
            style={[
                styles.thumbnail,
                { backgroundColor: product.color },
                product.archived && styles.archived,
            ]}
        >
            {coverUri && <Image source={{ uri: coverUri }} style={StyleSheet.absoluteFill} />}
            {product.coverId === null && (
                <Typography variant="heading" color="onColor">
                    {Array.from(product.name)[0]}
                </Typography>
            )}
        </View>
    );
};

export default ProductThumbnail;

const styles = StyleSheet.create({
    thumbnail: {
        width: 40,
        height: 40,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.small,
        overflow: "hidden",
    },
    archived: { opacity: 0.5 },
});
