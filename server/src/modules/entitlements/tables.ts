/** One purchase or operator grant. It copies the plan's terms, so a later change of the plan does not affect it. */
export interface EntitlementGrant {
  source: string;
  transactionId: string;
  /** Null after account deletion. The row remains so that its receipt cannot be redeemed again. */
  userId: string | null;
  planId: string;
  /** Set for an area unlock. */
  areaId: string | null;
  /** Set for a membership plan. */
  durationDays: number | null;
  grantedAt: Date;
}

export interface EntitlementTables {
  entitlementGrants: EntitlementGrant;
}
