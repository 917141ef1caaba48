import type { ApiClient } from "./client";
import type { paths } from "./schema";
import type { Schemas } from "./types";

export type DriveStoryQuery = NonNullable<paths["/drive-stories"]["get"]["parameters"]["query"]>;
export type DriveStoryPage = Schemas["DriveStoryPage"];

export function fetchDriveStoryPage(api: ApiClient, query: DriveStoryQuery): Promise<DriveStoryPage> {
  return api.callOperation((http) => http.GET("/drive-stories", { params: { query } }));
}
