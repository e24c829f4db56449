import { View } from "react-native";
import Badge from "../../Components/Badge";
import { STOCK_STATUS_TONES } from "../../Components/stockTones";
import TileFace from "../../Components/TileFace";
import Typography from "../../Components/Typography";
import { RADII, SHADOWS } from "../../Config/theme";
import { getStockStatus } from "../../Domain/stockLevels";
import { useCoverDataUri } from "../../Hooks/queries";
import { createThemedStyles } from "../../Hooks/useTheme";
import { PRICE_ROW_HEIGHT } from "./gridLayout";

/** The average width, with padding, of a character of the price and the remaining count. */
const PRICE_ROW_CHARACTER_WIDTH = 8.8;

/** The part of a tile that does not depend on the cart. `text` is the result of getTileText. */
const TileContent = ({ stockLevel, text, gridLayout }) => {
    const styles = useStyles();
    const { product, hasRemainingCount } = stockLevel;
    const { tileWidth, tileHeight, fontScale, isLarge } = gridLayout;
    const coverUri = useCoverDataUri(product.coverId);
    const status = getStockStatus(stockLevel);

    const fitsBesidePrice = ({ length }) =>
        (text.price.length + length) * PRICE_ROW_CHARACTER_WIDTH * fontScale <= tileWidth;
    const remaining = fitsBesidePrice(text.remaining) ? text.remaining : text.shortRemaining;
    const priceRowCount = fitsBesidePrice(remaining) ? 1 : 2;

    return (
        <View style={[styles.tile, { height: tileHeight }]}>
            <TileFace
                name={product.name}
                color={product.color}
                hasCover={product.coverId !== null}
                coverUri={coverUri}
                isLarge={isLarge}
                isFaded={status === "soldOut"}
                width={tileWidth}
                height={tileHeight - priceRowCount * PRICE_ROW_HEIGHT * fontScale}
                fontScale={fontScale}
            />
            <View style={styles.priceRow}>
                <Typography
                    variant={isLarge ? "heading" : "body"}
                    weight="semiBold"
                    maxDisplayWidth={9}
                >
                    {text.price}
                </Typography>
                {hasRemainingCount && (
                    <Badge
                        tone={STOCK_STATUS_TONES[status]}
                        label={remaining}
                        style={styles.remaining}
                    />
                )}
            </View>
            <View style={styles.flags}>
                {text.flags.map(flag => (
                    <Badge key={flag} tone="cover" label={flag} style={styles.flag} />
                ))}
            </View>
        </View>
    );
};

export default TileContent;

const useStyles = createThemedStyles(colors => ({
    tile: {
        borderRadius: RADII.control,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.card,
        overflow: "hidden",
    },
    priceRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        paddingLeft: 7,
        paddingRight: 5,
        paddingTop: 3,
        paddingBottom: 5,
    },
    remaining: { paddingHorizontal: 5 },
    flags: {
        position: "absolute",
        top: 6,
        left: 6,
        right: 2,
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 2,
    },
    flag: { paddingHorizontal: 5, borderRadius: 5 },
}));
