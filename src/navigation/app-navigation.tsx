import { getStateFromPath, NavigationContainer, type InitialState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useTheme } from "react-native-paper";
import { SheetHost } from "@/components/layout/sheet-host";
import { LocationDisclosureDialog } from "@/components/location/location-disclosure-dialog";
import { createNavigationTheme, type AppTheme } from "@/constants/theme";
import { useSnackbarTimeout } from "@/hooks/app/useSnackbarTimeout";
import { normalizeLinkPath } from "./link-path";
import { LINKING } from "./linking";
import { RootStack } from "./root-stack";

const LINKING_OPTIONS: typeof LINKING = {
  ...LINKING,
  // The default gives up after 150 ms, which loses the link during a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath: (path, config) => getStateFromPath(normalizeLinkPath(path), config),
};

interface Props {
  initialState?: InitialState;
}

export function AppNavigation({ initialState }: Props): ReactNode {
  const theme = useTheme<AppTheme>();
  useSnackbarTimeout();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={LINKING_OPTIONS} initialState={initialState}>
      <SheetHost>
        <RootStack />
        <LocationDisclosureDialog />
      </SheetHost>
    </NavigationContainer>
  );
}
