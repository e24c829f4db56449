import { useState } from "react";
import { View } from "react-native";
import RowRemovalGuard from "../../../Components/RowRemovalGuard";
import CartLineRow from "./CartLineRow";
import PriceOverrideSheet from "./PriceOverrideSheet";

const CartLines = ({ lines }) => {
    const [repricedLine, setRepricedLine] = useState(null);
    return (
        <View>
            {lines.map(line => (
                <CartLineRow
                    key={`${line.productId} ${line.isFree}`}
                    line={line}
                    onEditPrice={() => setRepricedLine(line)}
                />
            ))}
            <RowRemovalGuard rowCount={lines.length} />
            {repricedLine && (
                <PriceOverrideSheet line={repricedLine} onClose={() => setRepricedLine(null)} />
            )}
        </View>
    );
};

export default CartLines;
