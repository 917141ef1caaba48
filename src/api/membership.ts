import type { Language } from "@/constants/languages";
import type { ApiClient } from "./client";
import type { Schemas } from "./types";

export type Entitlement = Schemas["Entitlement"];
export type Plan = Schemas["Plan"];
export type PlanList = Schemas["PlanList"];

/** The proof of one payment. `areaId` is the area that an area plan unlocks. */
export interface Purchase {
  receipt: string;
  areaId: string | null;
}

export function fetchPlans(api: ApiClient, language: Language): Promise<PlanList> {
  return api.callOperation((http) => http.GET("/plans", { params: { query: { language } } }));
}

export function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.callOperation((http) => http.GET("/entitlement"));
}

/** Idempotent: the server grants once for each receipt. */
export function recordPurchase(api: ApiClient, { receipt, areaId }: Purchase): Promise<Entitlement> {
  return api.callOperation((http) => http.POST("/purchases", { body: { receipt, areaId: areaId ?? undefined } }));
}
