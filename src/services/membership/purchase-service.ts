import { hasErrorCode } from "@/api/errors";
import { recordPurchase, type PlanList, type Purchase } from "@/api/membership";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { hasPendingReceiptAtom, isPurchasingAtom } from "@/atoms/purchase-atoms";
import { ownerIdAtom } from "@/atoms/session-atom";
import type { Language } from "@/constants/languages";
import { createReceiptRepository } from "@/db/receipt-repository";
import { isMember } from "@/domain/access/access";
import { GUEST_OWNER_ID } from "@/domain/account/session";
import { createSerialQueue } from "@/utils/serial-queue";
import type { AuthService } from "../account/auth-service";
import type { SessionService } from "../account/session-service";
import type { ServiceContext } from "../service-context";
import type { EntitlementService } from "./entitlement-service";

const FINAL_REFUSAL_CODES = ["payment_rejected", "not_found", "invalid_request"] as const;

/** `pending`: the user has paid, and the receipt is stored until the server can record it. */
export type PurchaseOutcome = "completed" | "cancelled" | "pending" | "rejected";

/** `other-account`: the payment provider has purchases that the server holds for another user. */
export type RestoreOutcome = "restored" | "nothing" | "other-account";

export interface PurchaseService {
  getPlans: (language: Language) => Promise<PlanList>;
  /** Rejects when the payment fails. A call during a purchase joins it instead of starting another. */
  purchasePlan: (planId: string, areaId?: string) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
}

interface Dependencies {
  auth: AuthService;
  entitlement: EntitlementService;
  session: SessionService;
}

export function createPurchaseService(
  { adapters, api, database, store, reportError }: ServiceContext,
  { auth, entitlement, session }: Dependencies,
): PurchaseService {
  const billing = adapters.createBilling(api);
  const repository = createReceiptRepository(database);
  const enqueueTask = createSerialQueue();
  let currentPurchase: Promise<PurchaseOutcome> | null = null;

  async function hasPendingReceipt(ownerId: string): Promise<boolean> {
    return (await repository.listPurchases(ownerId)).length > 0;
  }

  /** Returns the receipt's owner id. A guest who signed in during the payment has become that account. */
  function storeReceipt(initialOwnerId: string, purchase: Purchase): Promise<string> {
    // The owner is read inside the transaction, because a sign-in queued before it moves the guest's rows.
    return database.runTransaction(async (transaction) => {
      const ownerId = initialOwnerId === GUEST_OWNER_ID ? store.get(ownerIdAtom) : initialOwnerId;
      await createReceiptRepository(transaction).insertPurchase(ownerId, purchase);
      return ownerId;
    });
  }

  /** The receipt is deleted only once the cached entitlement includes it, or after one of `FINAL_REFUSAL_CODES`. */
  async function sendReceipt(ownerId: string, purchase: Purchase): Promise<PurchaseOutcome> {
    if (store.get(ownerIdAtom) === GUEST_OWNER_ID && ownerId === GUEST_OWNER_ID) await session.registerGuest();
    const client = session.getUserClient();
    if (!client || store.get(ownerIdAtom) !== ownerId) return "pending";

    try {
      await recordPurchase(client.api, purchase);
    } catch (error) {
      if (!hasErrorCode(error, ...FINAL_REFUSAL_CODES)) throw error;
      await repository.deletePurchase(purchase);
      return "rejected";
    }
    await entitlement.refreshEntitlement();
    await repository.deletePurchase(purchase);
    return "completed";
  }

  function updateReceipts<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      try {
        return await task();
      } finally {
        store.set(hasPendingReceiptAtom, await hasPendingReceipt(store.get(ownerIdAtom)));
      }
    });
  }

  function sendStoredReceipts(): Promise<void> {
    return updateReceipts(async () => {
      const ownerId = store.get(ownerIdAtom);
      const purchases = await repository.listPurchases(ownerId);
      store.set(hasPendingReceiptAtom, purchases.length > 0);
      for (const purchase of purchases) await sendReceipt(ownerId, purchase);
    });
  }

  async function runPurchase(planId: string, areaId?: string): Promise<PurchaseOutcome> {
    const ownerId = store.get(ownerIdAtom);
    // A payment provider may work while the API does not. sendReceipt tries the registration again.
    await session.registerGuest().catch(reportError);
    const purchase = await billing.purchase(planId, areaId);
    if (!purchase) return "cancelled";

    const buyerId = await storeReceipt(ownerId, purchase);
    try {
      return await updateReceipts(() => sendReceipt(buyerId, purchase));
    } catch (error) {
      reportError(error);
      return "pending";
    }
  }

  auth.registerUserData({
    adoptGuestRows: (transaction, userId) => createReceiptRepository(transaction).changeOwner(GUEST_OWNER_ID, userId),
    deleteRows: (transaction, userId) => createReceiptRepository(transaction).deleteOwnerPurchases(userId),
    hasUnsyncedRows: hasPendingReceipt,
  });
  session.subscribeToSync(() => void sendStoredReceipts().catch(reportError));
  sendStoredReceipts().catch(reportError);

  return {
    getPlans: billing.getPlans,
    purchasePlan(planId, areaId) {
      store.set(isPurchasingAtom, true);
      currentPurchase ??= runPurchase(planId, areaId).finally(() => {
        currentPurchase = null;
        store.set(isPurchasingAtom, false);
      });
      return currentPurchase;
    },
    async restorePurchases() {
      const ownerId = store.get(ownerIdAtom);
      const restored = await billing.restore();
      for (const purchase of restored.purchases) await storeReceipt(ownerId, purchase);
      await sendStoredReceipts();
      await entitlement.refreshEntitlement();

      const cachedEntitlement = store.get(entitlementAtom);
      const hasAreaUnlock = cachedEntitlement !== null && cachedEntitlement.areaIds.length > 0;
      if (hasAreaUnlock || isMember(cachedEntitlement, adapters.clock.getNowMs())) return "restored";
      return restored.entitlement.kind === "none" ? "nothing" : "other-account";
    },
  };
}
