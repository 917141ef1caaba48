import type { User } from "./schemas.ts";

export interface AccountTables {
  users: User & {
    /** Unique within `provider`: the email address, Apple's `sub` claim, or a random value for a guest. */
    subject: string;
    encryptedAppleToken: string | null;
    createdAt: Date;
  };
}
