import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useTranslation } from "react-i18next";
import { Icon, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapScreen } from "../features/map/MapScreen";
import { MarkersScreen } from "../features/markers/MarkersScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon source={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      // A detached Android map restores its circles and polygons with their first geometry.
      detachInactiveScreens={false}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...fonts.labelSmall, letterSpacing: 0 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t("tabs.map"), "map")}
      />
      <Tab.Screen
        name="Markers"
        component={MarkersScreen}
        options={createTabOptions(t("tabs.markers"), "map-marker-multiple")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t("tabs.settings"), "cog")}
      />
    </Tab.Navigator>
  );
}
