import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../Components/layoutStyles";
import SearchBox from "../../Components/SearchBox";
import { SPACING } from "../../Config/theme";
import { listCategories } from "../../Domain/products";
import { matchesSearchText } from "../../Domain/search";
import { applyBroughtFilter, isBroughtInRegister } from "../../Domain/stockFilters";
import { useLayout } from "../../Hooks/useLayout";
import Cart from "./cart/Cart";
import FilterChips from "./FilterChips";
import { getCartPaneWidth } from "./gridLayout";
import ProductGrid from "./ProductGrid";

const RegisterBody = ({ event, stockLevels, searchText, onSearch }) => {
    const paneWidth = getCartPaneWidth(useLayout());
    const [chosenCategory, setChosenCategory] = useState(null);

    const activeLevels = stockLevels.filter(level => !level.product.archived);
    const { hasBroughtFilter, filteredLevels } = applyBroughtFilter(activeLevels, {
        isBrought: isBroughtInRegister,
        isOn: event.broughtFilterOn,
    });
    const categories = listCategories(filteredLevels.map(level => level.product));
    const category = categories.includes(chosenCategory) ? chosenCategory : null;
    // A search covers the whole catalogue, since it replaces the chips.
    const visibleLevels =
        searchText === null
            ? filteredLevels.filter(
                  ({ product }) => category === null || product.category === category,
              )
            : activeLevels.filter(({ product }) => matchesSearchText(product, searchText));

    return (
        <View style={[layout.fill, paneWidth > 0 && styles.columns]}>
            <View style={layout.fill}>
                {searchText === null ? (
                    <FilterChips
                        event={event}
                        hasBroughtFilter={hasBroughtFilter}
                        categories={categories}
                        category={category}
                        onSelectCategory={setChosenCategory}
                    />
                ) : (
                    <SearchBox
                        autoFocus
                        value={searchText}
                        onChange={onSearch}
                        style={styles.search}
                    />
                )}
                <ProductGrid
                    filterKey={searchText ?? category}
                    event={event}
                    stockLevels={visibleLevels}
                    productCount={filteredLevels.length}
                />
            </View>
            <Cart eventId={event.id} stockLevels={stockLevels} paneWidth={paneWidth} />
        </View>
    );
};

export default RegisterBody;

const styles = StyleSheet.create({
    columns: { flexDirection: "row" },
    search: { marginTop: SPACING.sm, marginHorizontal: SPACING.md },
});
