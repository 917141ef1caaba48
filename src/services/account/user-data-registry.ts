import type { SqlConnection } from "@/adapters/database/sql-connection";

/** A kind of local rows that belong to a user, such as trips. */
interface UserData {
  /** Gives the rows of `GUEST_OWNER_ID` to `userId`. */
  adoptGuestRows: (transaction: SqlConnection, userId: string) => Promise<void>;
  deleteRows: (transaction: SqlConnection, userId: string) => Promise<void>;
  hasUnsyncedRows: (userId: string) => Promise<boolean>;
}

/** Applies each `UserData` method to every registered kind. */
export interface UserDataRegistry extends UserData {
  registerUserData: (userData: UserData) => void;
}

export function createUserDataRegistry(): UserDataRegistry {
  const userDataKinds: UserData[] = [];
  return {
    registerUserData(userData) {
      userDataKinds.push(userData);
    },
    async adoptGuestRows(transaction, userId) {
      for (const userData of userDataKinds) await userData.adoptGuestRows(transaction, userId);
    },
    async deleteRows(transaction, userId) {
      for (const userData of userDataKinds) await userData.deleteRows(transaction, userId);
    },
    async hasUnsyncedRows(userId) {
      const results = await Promise.all(userDataKinds.map((userData) => userData.hasUnsyncedRows(userId)));
      return results.includes(true);
    },
  };
}
