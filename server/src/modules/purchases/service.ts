import { ApiError } from "../../api-error.ts";
import type { AppDependencies } from "../../app-types.ts";
import { runUserTransaction } from "../account/repository.ts";
import { resolveGrantTerms } from "../entitlements/grant-terms.ts";
import { insertGrantIfAbsent } from "../entitlements/repository.ts";
import type { Entitlement } from "../entitlements/schemas.ts";
import { getEntitlement } from "../entitlements/service.ts";
import type { PurchaseBody } from "./schemas.ts";

/** A payment yields one grant, for the user and the area of its first redemption. */
export async function redeemReceipt(
  { database, paymentVerifier }: AppDependencies,
  userId: string,
  { receipt, areaId }: PurchaseBody,
): Promise<Entitlement> {
  if (!paymentVerifier) throw new ApiError("purchases_unavailable", "This server has no payment verifier");

  const payment = await paymentVerifier.verifyReceipt(receipt);
  if (!payment) throw new ApiError("payment_rejected", "The payment provider did not confirm the receipt");

  const terms = await resolveGrantTerms(database, payment.planId, areaId);
  const storedGrant = await runUserTransaction(database, userId, (transaction) =>
    insertGrantIfAbsent(transaction, { ...payment, ...terms, userId, grantedAt: new Date() }),
  );
  if (storedGrant.userId !== userId) throw new ApiError("payment_rejected", "Another user has redeemed the receipt");

  return getEntitlement(database, userId);
}
