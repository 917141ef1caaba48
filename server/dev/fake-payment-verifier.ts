import type { PaymentVerifier, VerifiedPayment } from "../src/modules/purchases/payment-verifier.ts";

const FAKE_RECEIPT_PATTERN = /^fake:([\w-]{1,100}):([\w-]{1,100})$/;

function parseFakeReceipt(receipt: string): VerifiedPayment | null {
  const [, planId, transactionId] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
  return planId && transactionId ? { source: "fake", planId, transactionId } : null;
}

/** Confirms the receipts of the app's fakeBilling: `fake:<planId>:<transactionId>`. */
export const fakePaymentVerifier: PaymentVerifier = {
  verifyReceipt: (receipt) => Promise.resolve(parseFakeReceipt(receipt)),
};
