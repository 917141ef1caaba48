import type { User } from "./schemas.ts";

/** The refresh token of a deleted account, kept until Apple confirms its revocation. */
export interface PendingAppleRevocation {
  userId: string;
  encryptedAppleToken: string;
}

export interface AccountTables {
  users: User & {
    /** Unique within `provider`: the email address, Apple's `sub` claim, or a random value for a guest. */
    subject: string;
    encryptedAppleToken: string | null;
    createdAt: Date;
  };
  deletedAccounts: { userId: string };
  pendingAppleRevocations: PendingAppleRevocation;
}
