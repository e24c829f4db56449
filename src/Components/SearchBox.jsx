import { useState } from "react";
import { useLayout } from "../Hooks/useLayout";
import { useLocalizer } from "../Hooks/useLocalizer";
import { createThemedStyles } from "../Hooks/useTheme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox from "./TextBox";

const SearchBox = ({ value, onChange, autoFocus, style }) => {
    const styles = useStyles();
    const { t } = useLocalizer();
    const { isNarrow } = useLayout();
    const [clearCount, setClearCount] = useState(0);

    const clearText = () => {
        setClearCount(clearCount + 1);
        onChange("");
    };

    return (
        <TextBox
            key={clearCount}
            role="searchbox"
            label={t("common.searchProducts")}
            placeholder={t(isNarrow ? "common.search" : "common.searchProducts")}
            enterKeyHint="search"
            autoCapitalize="none"
            autoFocus={autoFocus}
            // Inside a sheet, `value` is still the old text when clearing remounts the box.
            value={clearCount === 0 ? value : ""}
            onChange={onChange}
            leading={<Icon name="magnify" />}
            trailing={
                value !== "" && (
                    <IconButton
                        icon="close-circle"
                        iconSize={18}
                        label={t("common.clearSearch")}
                        onPress={clearText}
                    />
                )
            }
            style={[styles.box, style]}
        />
    );
};

export default SearchBox;

const useStyles = createThemedStyles(colors => ({
    box: { paddingRight: 0, borderColor: colors.border },
}));
