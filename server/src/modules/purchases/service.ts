import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import type { Database } from "../../database/connection.ts";
import { findUser, runUserTransaction } from "../account/repository.ts";
import { resolveGrantTerms } from "../entitlements/grant-terms.ts";
import { insertGrantIfAbsent, updateGrantOwner } from "../entitlements/repository.ts";
import type { Entitlement } from "../entitlements/schemas.ts";
import { getEntitlement } from "../entitlements/service.ts";
import type { EntitlementGrant } from "../entitlements/tables.ts";
import type { PurchaseBody } from "./schemas.ts";

/** A reinstall discards a guest's token, so the receipt is then the buyer's only proof of ownership. */
async function claimGuestGrant(transaction: Database, grant: EntitlementGrant, claimantId: string): Promise<void> {
  const owner = grant.userId === null ? undefined : await findUser(transaction, grant.userId);
  const claimant = await findUser(transaction, claimantId);
  const isGuestToAccount = owner?.provider === "guest" && claimant?.provider !== "guest";
  if (!isGuestToAccount) throw new ApiError("payment_rejected", "Another user has redeemed the receipt");

  await updateGrantOwner(transaction, grant, claimantId);
}

/** A payment yields one grant, with the area and the start time of its first redemption. */
export async function redeemReceipt(
  { database, paymentVerifier }: AppDependencies,
  userId: string,
  { receipt, areaId }: PurchaseBody,
): Promise<Entitlement> {
  if (!paymentVerifier) throw new ApiError("purchases_unavailable", "This server has no payment verifier");

  const payment = await paymentVerifier.verifyReceipt(receipt);
  if (!payment) throw new ApiError("payment_rejected", "The payment provider did not confirm the receipt");

  const terms = await resolveGrantTerms(database, payment.planId, areaId);
  await runUserTransaction(database, userId, async (transaction) => {
    const grant = await insertGrantIfAbsent(transaction, { ...payment, ...terms, userId, grantedAt: new Date() });
    if (grant.userId !== userId) await claimGuestGrant(transaction, grant, userId);
  });

  return getEntitlement(database, userId);
}
