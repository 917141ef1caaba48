import type { LinkingOptions } from "@react-navigation/native";
import type { RootStackParamList } from "@/constants/routes";

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["waytale://"],
  config: {
    // Puts the tabs under a linked screen, so that Back works after a cold start.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Drive: "drive", Trips: "trips", Me: "me" } },
      Search: "search",
      AreaList: "areas",
      AreaDetail: "areas/:areaId",
      Route: "areas/:areaId/routes/:routeId",
      GuideMap: "areas/:areaId/map",
      ExhibitList: "areas/:areaId/exhibits",
      Player: "player",
      StoryLibrary: "drive/library/:category(story|food|geography)",
      CityList: "cities",
      City: "cities/:cityId",
      Video: "videos/:videoId",
      Membership: "membership",
      SignIn: "sign-in",
      History: "history",
      About: "about",
      TripEditor: { path: "trips/:tripId", parse: { dayIndex: Number } },
      TripMap: { path: "trips/:tripId/map", parse: { dayIndex: Number } },
      Nearby: "trips/:tripId/stops/:stopId/nearby/:kind(food|hotel)",
      NotFound: "*",
    },
  },
};
