import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import RegisterScreen from "../Screens/register/RegisterScreen";
import SettingsScreen from "../Screens/settings/SettingsScreen";
import StatsScreen from "../Screens/stats/StatsScreen";
import StockScreen from "../Screens/stock/StockScreen";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const MainTabs = () => (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tab.Screen name="Register" component={RegisterScreen} />
        <Tab.Screen name="Stock" component={StockScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
);

export default MainTabs;
