import { useState } from "react";
import { View } from "react-native";
import EmptyState from "../../Components/EmptyState";
import Icon from "../../Components/Icon";
import NoSearchResults from "../../Components/NoSearchResults";
import ProductRow from "../../Components/ProductRow";
import SearchBox from "../../Components/SearchBox";
import Sheet from "../../Components/Sheet";
import ShowMoreButton from "../../Components/ShowMoreButton";
import { matchesSearchText } from "../../Domain/search";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useRowLimit } from "../../Hooks/useRowLimit";

const ComponentPickerSheet = ({ products, onPick, onClose }) => {
    const { t, formatAmount } = useLocalizer();
    const [searchText, setSearchText] = useState("");
    const rowLimit = useRowLimit(
        products.filter(product => matchesSearchText(product, searchText)),
    );
    const sheetProps = { title: t("catalogue.addComponent"), onClose };

    if (products.length === 0) {
        return (
            <Sheet {...sheetProps}>
                <EmptyState
                    isInline
                    icon="package-variant"
                    title={t("catalogue.noComponentsTitle")}
                    message={t("catalogue.noComponentsMessage")}
                />
            </Sheet>
        );
    }
    return (
        <Sheet {...sheetProps}>
            <SearchBox value={searchText} onChange={setSearchText} />
            <View>
                {rowLimit.visibleRows.map(product => (
                    <ProductRow
                        key={product.id}
                        product={product}
                        value={formatAmount(product.price)}
                        trailing={<Icon name="plus" color="onPrimaryContainer" />}
                        onPress={() => onPick(product)}
                    />
                ))}
                {rowLimit.visibleRows.length === 0 && <NoSearchResults />}
                <ShowMoreButton rowLimit={rowLimit} />
            </View>
        </Sheet>
    );
};

export default ComponentPickerSheet;
