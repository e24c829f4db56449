import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../../Components/layoutStyles";
import SearchBox from "../../Components/SearchBox";
import { SPACING } from "../../Config/theme";
import { listCategories } from "../../Domain/products";
import { matchesSearchText } from "../../Domain/search";
import { useLayout } from "../../Hooks/useLayout";
import Cart from "./cart/Cart";
import FilterChips from "./FilterChips";
import { getCartPaneWidth } from "./gridLayout";
import ProductGrid from "./ProductGrid";

const RegisterBody = ({ event, stockLevels, searchText, onSearch }) => {
    const paneWidth = getCartPaneWidth(useLayout());
    const [chosenCategory, setChosenCategory] = useState(null);

    const activeLevels = stockLevels.filter(level => !level.product.archived);
    // Unlike in Stock, a sale does not count as brought: it would move the tiles while selling.
    const broughtLevels = activeLevels.filter(level => level.hasMovements);
    const hasBroughtFilter = broughtLevels.length > 0 && broughtLevels.length < activeLevels.length;
    const offeredLevels = hasBroughtFilter && event.broughtFilterOn ? broughtLevels : activeLevels;
    const categories = listCategories(offeredLevels.map(level => level.product));
    const category = categories.includes(chosenCategory) ? chosenCategory : null;
    // A search covers the whole catalogue, since it replaces the chips.
    const visibleLevels =
        searchText === null
            ? offeredLevels.filter(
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
                    productCount={offeredLevels.length}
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
