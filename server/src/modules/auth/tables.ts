export interface SignInCodeRow {
  emailHash: string;
  /** Null before the first code is sent, and after a code is used. */
  codeHash: string | null;
  expiresAt: Date;
  failedAttemptCount: number;
  requestCount: number;
  requestWindowEndsAt: Date;
}

export interface AuthTables {
  signInCodes: SignInCodeRow;
  appleNonces: { nonce: string; expiresAt: Date };
}
