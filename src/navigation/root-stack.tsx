import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";
import type { RootStackParamList } from "@/constants/routes";
import { MembershipScreen } from "@/screens/membership-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { SignInScreen } from "@/screens/sign-in-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A host in each screen gives its dialogs that screen's navigation, and keeps them above a native modal.
      screenLayout={({ children }) => <Portal.Host>{children}</Portal.Host>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Membership" component={MembershipScreen} options={{ animation: "slide_from_bottom" }} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
