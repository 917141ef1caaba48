import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Area = Schemas["Area"];
export type AreaSummary = Schemas["AreaSummary"];
export type AudioTrack = Schemas["AudioTrack"];
export type City = Schemas["City"];
export type CitySummary = Schemas["CitySummary"];
export type Facility = Schemas["Facility"];
export type HistoryEntry = Schemas["HistoryEntry"];
export type PathNetwork = Schemas["PathNetwork"];
export type Route = Schemas["Route"];
export type Spot = Schemas["Spot"];
export type TrackPlayback = Schemas["TrackPlayback"];
export type Video = Schemas["Video"];
export type VideoPlayback = Schemas["VideoPlayback"];
