import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useSharedState } from "../Hooks/useSharedState";
import { useColors } from "../Hooks/useTheme";
import CatalogueScreen from "../Screens/catalogue/CatalogueScreen";
import ProductFormScreen from "../Screens/catalogue/ProductFormScreen";
import ReorderScreen from "../Screens/catalogue/ReorderScreen";
import EventsScreen from "../Screens/events/EventsScreen";
import ExportScreen from "../Screens/export/ExportScreen";
import CashCountScreen from "../Screens/reconciliation/CashCountScreen";
import CashMovementsScreen from "../Screens/reconciliation/CashMovementsScreen";
import ConsignmentScreen from "../Screens/reconciliation/ConsignmentScreen";
import EventReconciliationScreen from "../Screens/reconciliation/EventReconciliationScreen";
import ExpensesScreen from "../Screens/reconciliation/ExpensesScreen";
import StockCountScreen from "../Screens/reconciliation/StockCountScreen";
import SaleDetailScreen from "../Screens/sales/SaleDetailScreen";
import SaleListScreen from "../Screens/sales/SaleListScreen";
import AboutScreen from "../Screens/settings/AboutScreen";
import RestoreScreen from "../Screens/settings/RestoreScreen";
import CarryOverScreen from "../Screens/stock/CarryOverScreen";
import LaunchScreen from "./LaunchScreen";
import MainTabs from "./MainTabs";
import StackScreenLayout from "./StackScreenLayout";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderScreenLayout = layoutProps => <StackScreenLayout {...layoutProps} />;

const RootStack = () => {
    const { isSuccess } = useSharedState();
    const { background } = useColors();
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
        [background],
    );

    if (!isSuccess) {
        return <LaunchScreen />;
    }
    return (
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
                <Stack.Screen name="Tabs" component={MainTabs} />
                <Stack.Screen name="Events" component={EventsScreen} />
                <Stack.Screen name="SaleList" component={SaleListScreen} />
                <Stack.Screen name="SaleDetail" component={SaleDetailScreen} />
                <Stack.Screen name="Catalogue" component={CatalogueScreen} />
                <Stack.Screen name="Reorder" component={ReorderScreen} />
                <Stack.Screen name="ProductForm" component={ProductFormScreen} />
                <Stack.Screen name="CarryOver" component={CarryOverScreen} />
                <Stack.Screen name="Export" component={ExportScreen} />
                <Stack.Screen name="EventReconciliation" component={EventReconciliationScreen} />
                <Stack.Screen name="CashCount" component={CashCountScreen} />
                <Stack.Screen name="CashMovements" component={CashMovementsScreen} />
                <Stack.Screen name="StockCount" component={StockCountScreen} />
                <Stack.Screen name="Expenses" component={ExpensesScreen} />
                <Stack.Screen name="Consignment" component={ConsignmentScreen} />
                <Stack.Screen name="Restore" component={RestoreScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default RootStack;
