import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../Hooks/useTheme";
import { layout } from "./layoutStyles";

/** A `header` above content that stays clear of the keyboard and the side insets. */
const Screen = ({ header, avoidsKeyboard = true, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.screen}>
            {header}
            <KeyboardAvoidingView
                enabled={avoidsKeyboard}
                behavior="padding"
                style={[layout.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
};

export default Screen;

const useStyles = createThemedStyles(colors => ({
    screen: { flex: 1, backgroundColor: colors.background },
}));
