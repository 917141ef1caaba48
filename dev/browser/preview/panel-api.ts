import { nativeNetwork } from "@/adapters/network/native-network";
import { fetchAreaPage } from "@/api/areas";
import { createApiClient } from "@/api/client";
import { fetchSearchResults } from "@/api/search";
import type { AreaSummary } from "@/api/types";
import { getBrowserApiUrl } from "../browser-api-url";

/** The panel has its own client, so a journey can start while the simulated phone is offline. */
export const panelApi = createApiClient({
  apiUrl: getBrowserApiUrl(),
  network: nativeNetwork,
  onReachabilityChange: () => undefined,
});

/** An empty `searchText` gives the most popular areas. */
export async function findAreas(searchText: string): Promise<AreaSummary[]> {
  const { areas } = await (searchText === ""
    ? fetchAreaPage(panelApi, { position: null, language: "en" })
    : fetchSearchResults(panelApi, searchText, "en"));
  return areas;
}
