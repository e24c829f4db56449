import { StyleSheet, View } from "react-native";
import { SPACING } from "../Config/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import { layout } from "./layoutStyles";
import Note from "./Note";
import TouchTarget from "./TouchTarget";
import Typography from "./Typography";

/**
 * From left to right: `icon` or `leading`, `title` above the text `description` and the
 * element `details`, `value`, then `trailing`.
 * With `onPress` the row is a button, and `trailing` defaults to a chevron.
 */
const ListRow = ({
    icon,
    iconTone,
    leading,
    title,
    description,
    details,
    numberOfLines,
    isTitleMuted = false,
    isValueMuted = false,
    value,
    onPress,
    trailing,
    ...touchProps
}) => {
    const content = (
        <>
            {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
            <View style={layout.fill}>
                <Typography
                    variant="label"
                    color={isTitleMuted ? "onSurfaceVariant" : "onSurface"}
                    numberOfLines={numberOfLines}
                >
                    {title}
                </Typography>
                {description && <Note numberOfLines={numberOfLines}>{description}</Note>}
                {details}
            </View>
            {value && (
                <Typography
                    weight={isValueMuted ? "regular" : "semiBold"}
                    color={isValueMuted ? "onSurfaceVariant" : "onSurface"}
                >
                    {value}
                </Typography>
            )}
            {trailing ?? (onPress && <Icon name="chevron-right" />)}
        </>
    );
    const style = [layout.wideRow, styles.row];
    return onPress ? (
        <TouchTarget onPress={onPress} style={style} {...touchProps}>
            {content}
        </TouchTarget>
    ) : (
        <View accessible={!trailing} style={style}>
            {content}
        </View>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    row: { minHeight: 54, paddingVertical: SPACING.sm + 1 },
});
