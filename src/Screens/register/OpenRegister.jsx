import { useState } from "react";
import { StyleSheet } from "react-native";
import EventHeader from "../../Components/EventHeader";
import IconButton from "../../Components/IconButton";
import NoProductsState from "../../Components/NoProductsState";
import QueryView from "../../Components/QueryView";
import Screen from "../../Components/Screen";
import { SPACING } from "../../Config/theme";
import { useStockLevels } from "../../Hooks/queries";
import { useLocalizer } from "../../Hooks/useLocalizer";
import { useWakeLock } from "../../Hooks/useWakeLock";
import { useCartStore } from "../../Stores/cartStore";
import { useSettingsStore } from "../../Stores/settingsStore";
import SaleResult from "./cart/SaleResult";
import RegisterBody from "./RegisterBody";
import SaleListButton from "./SaleListButton";

const OpenRegister = ({ event }) => {
    const { t } = useLocalizer();
    const stockLevelsQuery = useStockLevels(event.id);
    // A failed refetch replaces the cart panel, which would make a saved sale look lost.
    const saleBeforeError = useCartStore(state =>
        stockLevelsQuery.isError ? state.lastSale : null,
    );
    // null while the search box is closed.
    const [searchText, setSearchText] = useState(null);
    const isSearching = searchText !== null;
    useWakeLock(useSettingsStore(settings => settings.keepScreenOn));

    const header = (
        <EventHeader>
            <IconButton
                tone="header"
                iconSize={24}
                icon={isSearching ? "magnify-close" : "magnify"}
                label={t(isSearching ? "register.closeSearch" : "common.search")}
                onPress={() => setSearchText(isSearching ? null : "")}
            />
            <SaleListButton />
        </EventHeader>
    );

    // The keyboard covers the cart panel instead of lifting it over the search results.
    return (
        <Screen header={header} avoidsKeyboard={false}>
            <QueryView query={stockLevelsQuery}>
                {stockLevels =>
                    stockLevels.every(level => level.product.archived) ? (
                        <NoProductsState />
                    ) : (
                        <RegisterBody
                            event={event}
                            stockLevels={stockLevels}
                            searchText={searchText}
                            onSearch={setSearchText}
                        />
                    )
                }
            </QueryView>
            {saleBeforeError && <SaleResult sale={saleBeforeError} style={styles.saleResult} />}
        </Screen>
    );
};

export default OpenRegister;

const styles = StyleSheet.create({
    saleResult: { margin: SPACING.md },
});
