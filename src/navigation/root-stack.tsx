import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SheetHost } from "@/components/layout/sheet-host";
import type { RootStackParamList } from "@/constants/routes";
import { AboutScreen } from "@/screens/about-screen";
import { AreaDetailScreen } from "@/screens/area-detail-screen";
import { AreaListScreen } from "@/screens/area-list-screen";
import { CityListScreen } from "@/screens/city-list-screen";
import { CityScreen } from "@/screens/city-screen";
import { ExhibitListScreen } from "@/screens/exhibit-list-screen";
import { GuideMapScreen } from "@/screens/guide-map-screen";
import { HistoryScreen } from "@/screens/history-screen";
import { MembershipScreen } from "@/screens/membership-screen";
import { NearbyScreen } from "@/screens/nearby-screen";
import { NotFoundScreen } from "@/screens/not-found-screen";
import { PlayerScreen } from "@/screens/player-screen";
import { RouteScreen } from "@/screens/route-screen";
import { SearchScreen } from "@/screens/search-screen";
import { SignInScreen } from "@/screens/sign-in-screen";
import { StoryLibraryScreen } from "@/screens/story-library-screen";
import { TripEditorScreen } from "@/screens/trip-editor-screen";
import { TripMapScreen } from "@/screens/trip-map-screen";
import { VideoScreen } from "@/screens/video-screen";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A host in each screen gives its sheets that screen's navigation, and keeps them above a native modal.
      screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
      <Stack.Screen name="AreaList" component={AreaListScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="GuideMap" component={GuideMapScreen} />
      <Stack.Screen name="ExhibitList" component={ExhibitListScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        // The back swipe of iOS would compete with a drag on the seek bar.
        options={{ animation: "slide_from_bottom", gestureEnabled: false }}
      />
      <Stack.Screen name="StoryLibrary" component={StoryLibraryScreen} />
      <Stack.Screen name="CityList" component={CityListScreen} />
      <Stack.Screen name="City" component={CityScreen} />
      <Stack.Screen
        name="Video"
        component={VideoScreen}
        getId={({ params }) => params.videoId}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="Membership" component={MembershipScreen} options={{ animation: "slide_from_bottom" }} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} />
      <Stack.Screen name="TripMap" component={TripMapScreen} />
      <Stack.Screen name="Nearby" component={NearbyScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
