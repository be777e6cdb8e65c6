import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Portal, ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { toPaperTheme } from "../../assets/theme/libraryThemes";
import ThemeContext from "../../assets/theme/ThemeContext";
import themes from "../../assets/theme/themes";
import useAppFonts from "../../hooks/common/useAppFonts";
import i18n from "../../locales";
import ConfirmProvider from "./ConfirmProvider";
import ToastHost from "./ToastHost";

/** Goes inside the data providers: on a phone, sheets are drawn here and see only the contexts above. */
export default function UiProviders({ children }) {
  const theme = useColorScheme() === "dark" ? themes.dark : themes.light;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  const canDrawText = useAppFonts();
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.page, colorScheme: theme.scheme }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <ThemeProvider theme={paperTheme}>
              <StatusBar style="auto" />
              <Portal.Host>
                <ConfirmProvider>
                  <Portal.Host>{canDrawText ? children : null}</Portal.Host>
                </ConfirmProvider>
              </Portal.Host>
              <ToastHost />
            </ThemeProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
