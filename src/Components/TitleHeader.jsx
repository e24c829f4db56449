import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { SIZES } from "../Config/theme";
import { useLocalizer } from "../Hooks/useLocalizer";
import HeaderBar from "./HeaderBar";
import HeaderTitle from "./HeaderTitle";
import IconButton from "./IconButton";

/** The header of a stack screen. */
const TitleHeader = ({ title, backIcon = "arrow-left" }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    return (
        <HeaderBar>
            <IconButton
                tone="header"
                iconSize={24}
                icon={backIcon}
                label={t("common.back")}
                onPress={navigation.goBack}
            />
            <HeaderTitle>{title}</HeaderTitle>
            <View style={styles.spacer} />
        </HeaderBar>
    );
};

export default TitleHeader;

const styles = StyleSheet.create({
    // As wide as the back button, so that the title is centred.
    spacer: { width: SIZES.touchTarget },
});
