import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { Platform } from "react-native";

import { EditorScreen } from "../features/editor/EditorScreen";
import { ImportScreen } from "../features/import/ImportScreen";
import { ImportSourceProvider, useImportSource } from "../features/import/ImportSourceContext";
import { IntroScreen } from "../features/onboarding/IntroScreen";
import { StakeoutScreen } from "../features/stakeout/StakeoutScreen";
import { useSetting } from "../hooks/useSettings";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const MODAL_OPTIONS = {
  // Android: a transparent modal keeps the map attached, which would otherwise lose its overlays.
  // iOS: a native modal would cover the dialogs and toasts, which render at the root.
  presentation: Platform.OS === "ios" ? "card" : "transparentModal",
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

function MainNavigator() {
  const navigation = useNavigation();
  const { source } = useImportSource();

  useEffect(() => {
    if (source) navigation.navigate("Import", undefined, { pop: true });
  }, [navigation, source]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Stakeout" component={StakeoutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** A file that arrives during the intro waits in the provider until the navigator exists. */
export function RootNavigator() {
  const hasCompletedIntro = useSetting("hasCompletedIntro");
  return (
    <ImportSourceProvider>
      {hasCompletedIntro ? <MainNavigator /> : <IntroScreen />}
    </ImportSourceProvider>
  );
}
