import type { QueryClient } from "@tanstack/react-query";
import type { Store } from "jotai";
import type { Adapters } from "@/adapters/adapters";
import type { ApiClient } from "@/api/client";
import type { Database } from "@/db/database";

/** The infrastructure that every service is created from. */
export interface ServiceContext {
  adapters: Adapters;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  store: Store;
  /** Sends an unexpected error to the crash reporter. Network errors and refusals (4xx) are not reported. */
  reportError: (error: unknown) => void;
}
