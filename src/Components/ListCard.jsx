import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import Card from "./Card";
import Divider from "./Divider";

/** A card of a few rows with dividers between them. A long list uses ListCardItem instead. */
const ListCard = ({ children }) => (
    <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default ListCard;

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
});
