import { StyleSheet } from "react-native";
import Note from "./Note";

/** A Note between the cards of a page, aligned with the section titles. */
const PageNote = ({ children }) => <Note style={styles.note}>{children}</Note>;

export default PageNote;

const styles = StyleSheet.create({
    note: { paddingHorizontal: 6 },
});
