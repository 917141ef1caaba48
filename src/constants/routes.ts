import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { NearbyKind } from "./stop-kinds";
import type { StoryCategory } from "./story-categories";

export type TabParamList = {
  Home: undefined;
  Drive: undefined;
  Trips: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  AreaList: { cityId?: string } | undefined;
  AreaDetail: { areaId: string };
  Route: { areaId: string; routeId: string };
  GuideMap: { areaId: string; routeId?: string; spotId?: string };
  ExhibitList: { areaId: string; routeId?: string };
  Player: undefined;
  StoryLibrary: { category: StoryCategory };
  CityList: undefined;
  City: { cityId: string };
  Video: { videoId: string; areaId?: string };
  Membership: { areaId?: string } | undefined;
  SignIn: undefined;
  History: undefined;
  About: undefined;
  TripEditor: { tripId: string; dayIndex?: number };
  TripMap: { tripId: string; dayIndex?: number };
  Nearby: { tripId: string; stopId: string; kind: NearbyKind };
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
