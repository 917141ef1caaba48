import type { ApiClient } from "./client";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export type NearbyPlace = Schemas["Place"];
type NearbyQuery = paths["/nearby"]["get"]["parameters"]["query"];

export async function fetchNearbyPlaces(api: ApiClient, query: NearbyQuery): Promise<NearbyPlace[]> {
  const { places } = await api.callOperation((http) => http.GET("/nearby", { params: { query } }));
  return places;
}
