import {
  deleteAccount,
  requestAppleNonce,
  requestSignInCode,
  verifyAppleCredential,
  verifySignInCode,
  type CodeRequestResult,
} from "@/api/auth";
import { hasErrorCode } from "@/api/errors";
import { ownerIdAtom } from "@/atoms/session-atom";
import { languageAtom } from "@/atoms/settings-atom";
import type { EntitlementService } from "../membership/entitlement-service";
import type { ServiceContext } from "../service-context";
import type { SessionService, SignInRequest } from "./session-service";
import type { UserDataRegistry } from "./user-data-registry";

export interface AuthService extends Pick<UserDataRegistry, "registerUserData"> {
  requestCode: (email: string) => Promise<CodeRequestResult>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  /** Resolves to false when the user cancels. */
  signInWithApple: () => Promise<boolean>;
  hasUnsyncedChanges: () => Promise<boolean>;
  /** The account's rows stay on the device, hidden, so that unsynced changes are sent at its next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

interface Dependencies {
  entitlement: EntitlementService;
  session: SessionService;
  userData: UserDataRegistry;
}

export function createAuthService(
  { adapters, api, store, reportError }: ServiceContext,
  { entitlement, session, userData }: Dependencies,
): AuthService {
  async function signIn(sendRequest: SignInRequest): Promise<void> {
    await session.startSession(sendRequest);
    await entitlement.refreshEntitlement().catch(reportError);
  }

  return {
    registerUserData: userData.registerUserData,
    requestCode: (email) => requestSignInCode(api, email, store.get(languageAtom)),
    signInWithCode: (email, code) => signIn((guestToken) => verifySignInCode(api, { email, code, guestToken })),
    async signInWithApple() {
      if (!adapters.appleSignIn) throw new Error("signInWithApple needs the appleSignIn adapter, which is iOS only");
      const { nonce } = await requestAppleNonce(api);
      const credential = await adapters.appleSignIn.requestCredential(nonce);
      if (!credential) return false;

      await signIn((guestToken) => verifyAppleCredential(api, { ...credential, guestToken }));
      return true;
    },
    hasUnsyncedChanges: () => userData.hasUnsyncedRows(store.get(ownerIdAtom)),
    signOut: session.endSession,
    async deleteAccount() {
      const userId = store.get(ownerIdAtom);
      try {
        await deleteAccount(api);
      } catch (error) {
        // The response to an earlier attempt may have been lost.
        if (!hasErrorCode(error, "account_deleted")) throw error;
      }
      await session.deleteLocalAccount(userId);
    },
  };
}
