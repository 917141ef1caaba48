import type { Entitlement, PlanList, Purchase } from "@/api/membership";
import type { Language } from "@/constants/languages";

/** What the payment provider has sold to this user. Access never depends on it, only on the server's record. */
export type BillingEntitlement = Pick<Entitlement, "kind" | "areaIds" | "expiresAt">;

export const EMPTY_BILLING_ENTITLEMENT: BillingEntitlement = { kind: "none", areaIds: [], expiresAt: null };

export interface Billing {
  getPlans: (language: Language) => Promise<PlanList>;
  /** Resolves to null when the user cancels, and rejects when the payment fails. An area plan needs `areaId`. */
  purchase: (planId: string, areaId?: string) => Promise<Purchase | null>;
  /** `purchases` holds the earlier payments whose receipts the server may lack. */
  restore: () => Promise<{ purchases: Purchase[]; entitlement: BillingEntitlement }>;
  getEntitlement: () => Promise<BillingEntitlement>;
}
