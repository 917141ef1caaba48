import type { ApiClient } from "./client";
import type { HistoryEntry, Schemas } from "./types";

export const MAX_HISTORY_BATCH_SIZE = 200;

export async function uploadHistory(api: ApiClient, entries: HistoryEntry[]): Promise<void> {
  await api.callOperation((http) => http.POST("/history", { body: { entries } }));
}

export function fetchHistoryChanges(api: ApiClient, cursor: string | undefined): Promise<Schemas["HistoryPage"]> {
  return api.callOperation((http) => http.GET("/history", { params: { query: { cursor } } }));
}
