import { StyleSheet } from "react-native";
import { SIZES } from "../../../Config/theme";

export const keyStyles = StyleSheet.create({
    row: { flexDirection: "row", gap: SIZES.keyGap },
    key: { flex: 1, minHeight: SIZES.key + 2, paddingHorizontal: 0 },
    shortKey: { minHeight: SIZES.touchTarget },
});
