import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/static";
import { useColors } from "../Hooks/useTheme";

/** A decorative icon: the control around it carries the label. `color` is a palette key. */
const Icon = ({ name, size = 20, color = "onSurfaceVariant" }) => {
    const colors = useColors();
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
