import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import type { TabParamList } from "@/constants/routes";
import { DriveScreen } from "@/screens/drive-screen";
import { HomeScreen } from "@/screens/home-screen";
import { MeScreen } from "@/screens/me-screen";
import { TripsScreen } from "@/screens/trips-screen";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Drive" component={DriveScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
