import uuid from "react-native-uuid";
import type { ApiClient } from "@/api/client";
import { hasErrorCode, NetworkError } from "@/api/errors";
import { fetchEntitlement, fetchPlans, recordPurchase } from "@/api/membership";
import { EMPTY_BILLING_ENTITLEMENT, type Billing, type BillingEntitlement } from "./billing";

/** Billing without an app store: the server lists the plans, and its `PaymentVerifier` decides on each order. */
export function createServerBilling(api: ApiClient): Billing {
  async function getEntitlement(): Promise<BillingEntitlement> {
    try {
      return await fetchEntitlement(api);
    } catch (error) {
      // A guest has no token before the first purchase.
      if (hasErrorCode(error, "unauthorized")) return EMPTY_BILLING_ENTITLEMENT;
      throw error;
    }
  }

  return {
    getPlans: (language) => fetchPlans(api, language),
    async purchase(planId, areaId) {
      const purchase = { receipt: `order:${planId}:${uuid.v4()}`, areaId: areaId ?? null };
      try {
        await recordPurchase(api, purchase);
      } catch (error) {
        // The server may have accepted the order, so it is stored and resent. A new order could be charged again.
        if (!(error instanceof NetworkError)) throw error;
      }
      return purchase;
    },
    restore: async () => ({ purchases: [], entitlement: await getEntitlement() }),
    getEntitlement,
  };
}
