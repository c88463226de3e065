import { NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { ToastHost } from "./components/ToastHost";
import { LocationProvider } from "./context/LocationContext";
import { ServicesContext, useServices } from "./context/ServicesContext";
import { ToastProvider } from "./context/ToastContext";
import { ErrorBoundary } from "./features/recovery/ErrorBoundary";
import { useSetting } from "./hooks/useSettings";
import { createI18n, resolveLanguage } from "./i18n/createI18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { refreshBackup } from "./redux/markerThunks";
import { createAppStore } from "./redux/store";
import { THEMES } from "./theme/themes";

/** Applies the theme and language settings, each of which may follow the system. */
function ThemedApp() {
  const { locale } = useServices();
  const themeSetting = useSetting("theme");
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[themeSetting === "system" ? systemTheme : themeSetting];
  const language = resolveLanguage(useSetting("language"), locale.getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme.paper}>
        <ErrorBoundary>
          <NavigationContainer theme={theme.navigation}>
            <RootNavigator />
          </NavigationContainer>
        </ErrorBoundary>
        <ToastHost />
        <StatusBar style={theme.paper.dark ? "light" : "dark"} />
      </PaperProvider>
    </I18nextProvider>
  );
}

/** `services` holds everything that touches the device; see docs/services.md. */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services.storage));

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") store.dispatch(refreshBackup());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <LocationProvider>
              <ToastProvider>
                <ThemedApp />
              </ToastProvider>
            </LocationProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
