import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../Components/FloatingButton";
import { layout } from "../../Components/layoutStyles";
import ListCardItem from "../../Components/ListCardItem";
import ListPage from "../../Components/ListPage";
import NoSearchResults from "../../Components/NoSearchResults";
import SearchBox from "../../Components/SearchBox";
import SectionTitle from "../../Components/SectionTitle";
import { SPACING } from "../../Config/theme";
import { matchesSearchText } from "../../Domain/search";
import { useLocalizer } from "../../Hooks/useLocalizer";
import CatalogueRow from "./CatalogueRow";

/** Returns the active products, then the archived ones, each with its position in its own card. */
const listRows = products =>
    partition(products, product => !product.archived).flatMap(group =>
        group.map((product, index) => ({ product, index, count: group.length })),
    );

const CatalogueList = ({ products }) => {
    const { t } = useLocalizer();
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState("");
    const canReorder = products.filter(product => !product.archived).length > 1;

    const renderRow = ({ product, index, count }) => (
        <>
            {product.archived && index === 0 && (
                <View style={styles.sectionTitle}>
                    <SectionTitle>{t("catalogue.archived")}</SectionTitle>
                </View>
            )}
            <ListCardItem index={index} count={count}>
                <CatalogueRow
                    product={product}
                    onPress={() => navigation.navigate("ProductForm", { product })}
                />
            </ListCardItem>
        </>
    );

    const header = (
        <View style={layout.row}>
            <SearchBox value={searchText} onChange={setSearchText} style={layout.fill} />
            {canReorder && (
                <Button
                    size="small"
                    tone="plain"
                    icon="swap-vertical"
                    label={t("catalogue.reorder")}
                    onPress={() => navigation.navigate("Reorder")}
                    style={styles.reorder}
                />
            )}
        </View>
    );

    return (
        <>
            <ListPage
                items={listRows(products.filter(product => matchesSearchText(product, searchText)))}
                getKey={row => row.product.id}
                renderItem={renderRow}
                header={header}
                empty={NoSearchResults}
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
            />
            <FloatingButton
                label={t("catalogue.addProduct")}
                onPress={() => navigation.navigate("ProductForm")}
            />
        </>
    );
};

export default CatalogueList;

const styles = StyleSheet.create({
    sectionTitle: { paddingVertical: SPACING.md },
    reorder: { gap: 2, paddingHorizontal: SPACING.xs },
});
