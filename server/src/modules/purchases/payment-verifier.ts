export interface VerifiedPayment {
  /** The payment provider's name, at most 64 characters. */
  source: string;
  /** Unique within `source`, and the same each time that one payment is verified. At most 255 characters. */
  transactionId: string;
  planId: string;
}

export interface PaymentVerifier {
  /** Resolves to null when the provider does not confirm `receipt`. Rejects when the provider is unreachable. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPayment | null>;
}
