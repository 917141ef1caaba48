import { NavigationContainer, type InitialState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { createNavigationTheme, type AppTheme } from "@/constants/theme";
import { LINKING } from "./linking";
import { RootStack } from "./root-stack";

interface Props {
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: Props): ReactNode {
  const theme = useTheme<AppTheme>();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={LINKING} initialState={initialState}>
      <RootStack />
    </NavigationContainer>
  );
}
