import type { SqlConnection } from "@/adapters/database/sql-connection";
import {
  deleteAccount,
  requestAppleNonce,
  requestSignInCode,
  verifyAppleCredential,
  verifySignInCode,
  type CodeRequestResult,
  type IssuedToken,
} from "@/api/auth";
import { ownerIdAtom } from "@/atoms/session-atom";
import { settingsAtom } from "@/atoms/settings-atom";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";
import type { SessionService } from "./session-service";

/** A kind of local rows that belong to a user, such as trips. */
interface UserData {
  /** Gives the rows of `GUEST_OWNER_ID` to `userId`. */
  adoptGuestRows: (transaction: SqlConnection, userId: string) => Promise<void>;
  deleteRows: (transaction: SqlConnection, userId: string) => Promise<void>;
  hasUnsyncedRows: (userId: string) => Promise<boolean>;
}

export interface AuthService {
  registerUserData: (userData: UserData) => void;
  requestCode: (email: string) => Promise<CodeRequestResult>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  /** Resolves to false when the user cancels. */
  signInWithApple: () => Promise<boolean>;
  hasUnsyncedChanges: () => Promise<boolean>;
  /** The account's rows stay on the device, hidden, so that unsynced changes are sent at its next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createAuthService(
  { adapters, api, store, reportError }: ServiceContext,
  { entitlement, session }: { entitlement: EntitlementService; session: SessionService },
): AuthService {
  const userDataKinds: UserData[] = [];

  async function completeSignIn(issuedToken: IssuedToken): Promise<void> {
    await session.startSession(issuedToken, async (transaction) => {
      for (const userData of userDataKinds) await userData.adoptGuestRows(transaction, issuedToken.user.id);
    });
    await entitlement.refreshEntitlement().catch(reportError);
  }

  return {
    registerUserData(userData) {
      userDataKinds.push(userData);
    },
    requestCode: (email) => requestSignInCode(api, email, store.get(settingsAtom).language),
    async signInWithCode(email, code) {
      const guestToken = await session.getGuestToken();
      await completeSignIn(await verifySignInCode(api, { email, code, guestToken }));
    },
    async signInWithApple() {
      if (!adapters.appleSignIn) throw new Error("signInWithApple needs the appleSignIn adapter, which is iOS only");
      const { nonce } = await requestAppleNonce(api);
      const credential = await adapters.appleSignIn.requestCredential(nonce);
      if (!credential) return false;

      const guestToken = await session.getGuestToken();
      await completeSignIn(await verifyAppleCredential(api, { ...credential, guestToken }));
      return true;
    },
    async hasUnsyncedChanges() {
      const userId = store.get(ownerIdAtom);
      const results = await Promise.all(userDataKinds.map((userData) => userData.hasUnsyncedRows(userId)));
      return results.includes(true);
    },
    signOut: () => session.endSession(),
    async deleteAccount() {
      const userId = store.get(ownerIdAtom);
      await deleteAccount(api);
      await session.endSession(async (transaction) => {
        for (const userData of userDataKinds) await userData.deleteRows(transaction, userId);
      });
    },
  };
}
