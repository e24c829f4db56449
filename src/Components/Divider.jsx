import { View } from "react-native";
import { createThemedStyles } from "../Hooks/useTheme";

const Divider = () => <View style={useStyles().divider} />;

export default Divider;

const useStyles = createThemedStyles(colors => ({
    divider: { height: 1, backgroundColor: colors.border },
}));
