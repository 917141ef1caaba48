import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export function fetchTripChanges(api: ApiClient, cursor: string | undefined): Promise<Schemas["TripPage"]> {
  return api.callOperation((http) => http.GET("/trips", { params: { query: { cursor } } }));
}

/** Rejects with `trip_changed` if the upload would replace a version stored after `cursor`. */
export function uploadTripVersion(
  api: ApiClient,
  { id, updatedAt, trip }: Schemas["TripVersion"],
  cursor: string,
): Promise<Schemas["TripWriteResult"]> {
  const path = { id };
  if (trip) {
    return api.callOperation((http) => http.PUT("/trips/{id}", { params: { path, query: { cursor } }, body: trip }));
  }
  return api.callOperation((http) => http.DELETE("/trips/{id}", { params: { path, query: { updatedAt, cursor } } }));
}
