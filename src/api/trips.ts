import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export function fetchTripChanges(api: ApiClient, cursor: string | undefined): Promise<Schemas["TripPage"]> {
  return api.callOperation((http) => http.GET("/trips", { params: { query: { cursor } } }));
}

export function uploadTripVersion(
  api: ApiClient,
  { id, updatedAt, trip }: Schemas["TripVersion"],
): Promise<Schemas["TripWriteResult"]> {
  const path = { id };
  if (trip) return api.callOperation((http) => http.PUT("/trips/{id}", { params: { path }, body: trip }));
  return api.callOperation((http) => http.DELETE("/trips/{id}", { params: { path, query: { updatedAt } } }));
}
