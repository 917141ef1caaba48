import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import type { TabParamList } from "@/constants/routes";
import { MeScreen } from "@/screens/me-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={NotFoundScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
