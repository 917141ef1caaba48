import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { useSettings } from "@/hooks/settings/useSettings";
import { i18n } from "@/i18n/i18n";

interface Props {
  children: ReactNode;
}

export function UiProviders({ children }: Props): ReactNode {
  const { appearance } = useSettings();
  const systemAppearance = useColorScheme();
  const isDark = (appearance === "system" ? systemAppearance : appearance) === "dark";

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
            <StatusBar style={isDark ? "light" : "dark"} />
            {children}
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
