import type { SqlConnection } from "@/adapters/database/sql-connection";
import { createGuest, renewToken, type IssuedToken } from "@/api/auth";
import type { ApiClient, TokenRejection } from "@/api/client";
import { sessionAtom } from "@/atoms/session-atom";
import { snackbarAtom } from "@/atoms/snackbar-atom";
import { createDocumentRepository } from "@/db/document-repository";
import { ANONYMOUS_SESSION, type Session } from "@/domain/account/session";
import { getTokenUserId, isTokenRenewalDue } from "@/domain/account/token";
import { i18n } from "@/i18n/i18n";
import { createSerialQueue } from "@/utils/serial-queue";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import type { ServiceContext } from "../service-context";
import type { UserDataRegistry } from "./user-data-registry";

const SESSION_KEY = "session";

/** `api` keeps sending the token of `userId`, even if another user signs in while it is in use. */
export interface UserClient {
  userId: string;
  api: ApiClient;
}

/** Exchanges a credential for an account's token. The server moves the purchases of `guestToken` to that account. */
export type SignInRequest = (guestToken: string | undefined) => Promise<IssuedToken>;

type RowUpdate = (transaction: SqlConnection) => Promise<void>;

export interface SessionService {
  /** For a guest with a purchase or a signed-in account. Otherwise null. */
  getUserClient: () => UserClient | null;
  /** For a signed-in account. Otherwise null. */
  getAccountClient: () => UserClient | null;
  /** Creates a user on the server for a guest who has none. */
  registerGuest: () => Promise<void>;
  /** The session cannot change during `sendRequest`: a guest registered meanwhile would lose its purchases. */
  startSession: (sendRequest: SignInRequest) => Promise<void>;
  endSession: () => Promise<void>;
  /** Ends the session of an account that the server has deleted, and deletes its local rows. */
  deleteLocalAccount: (userId: string) => Promise<void>;
  /** Calls `listener` when an account signs out, is deleted, or is replaced by another. */
  subscribeToSignOut: (listener: () => void) => Unsubscribe;
  /** Calls `listener` when the session changes, on reconnect, and on return to the foreground. */
  subscribeToSync: (listener: () => void) => Unsubscribe;
}

/** The session is in SQLite and only its token is in the secure store, which can be locked when the app starts. */
export async function createSessionService(
  { adapters, api, database, store, reportError }: ServiceContext,
  { connectivity, userData }: { connectivity: ConnectivityService; userData: UserDataRegistry },
): Promise<SessionService> {
  const { clock, tokenStore } = adapters;
  const enqueueTask = createSerialQueue();
  const signOutEvents = createEmitter();
  const syncEvents = createEmitter();

  async function saveSession(session: Session, token: string | null, updateRows?: RowUpdate): Promise<void> {
    const previousSession = store.get(sessionAtom);
    await (token === null ? tokenStore.deleteToken() : tokenStore.writeToken(token));
    await database.runTransaction(async (transaction) => {
      await updateRows?.(transaction);
      await createDocumentRepository<Session>(transaction, SESSION_KEY).writeDocument(session);
    });
    api.setToken(token);
    store.set(sessionAtom, session);
    if (previousSession.status !== "guest" && previousSession.userId !== session.userId) signOutEvents.emit();
    syncEvents.emit();
  }

  function expireSession(): Promise<void> {
    const session = store.get(sessionAtom);
    return saveSession(session.status === "guest" ? ANONYMOUS_SESSION : { ...session, status: "expired" }, null);
  }

  async function deleteLocalAccount(userId: string): Promise<void> {
    if (store.get(sessionAtom).userId !== userId) return;
    await saveSession(ANONYMOUS_SESSION, null, (transaction) => userData.deleteRows(transaction, userId));
    store.set(snackbarAtom, { text: i18n.t("account.deletion.succeeded") });
  }

  async function handleTokenRejection({ token, isAccountDeleted }: TokenRejection): Promise<void> {
    if (token !== api.getToken()) return;
    await (isAccountDeleted ? deleteLocalAccount(getTokenUserId(token)) : expireSession());
  }

  /** Rejects, and leaves the session as it is, while the secure store is locked. */
  async function loadToken(): Promise<void> {
    const { status, userId } = store.get(sessionAtom);
    if (userId === null || status === "expired" || api.getToken() !== null) return;

    const token = await tokenStore.readToken();
    if (token !== null && getTokenUserId(token) === userId) api.setToken(token);
    else await expireSession();
  }

  async function startSession(sendRequest: SignInRequest): Promise<void> {
    await loadToken();
    const guestToken = store.get(sessionAtom).status === "guest" ? api.getToken() : null;
    const { token, user } = await sendRequest(guestToken ?? undefined);

    const isAppleAccount = user.provider === "apple";
    const session: Session = { status: "signed-in", userId: user.id, email: user.email, isAppleAccount };
    await saveSession(session, token, (transaction) => userData.adoptGuestRows(transaction, user.id));
  }

  async function renewTokenIfDue(): Promise<void> {
    const oldToken = api.getToken();
    if (oldToken === null || !isTokenRenewalDue(oldToken, clock.getNowMs())) return;

    const { token } = await renewToken(api.bindToken());
    await enqueueTask(async () => {
      if (api.getToken() !== oldToken) return;
      await tokenStore.writeToken(token);
      api.setToken(token);
    });
  }

  async function resumeSession(): Promise<void> {
    await enqueueTask(loadToken);
    syncEvents.emit();
    await renewTokenIfDue();
  }

  function getUserClient(): UserClient | null {
    const { userId } = store.get(sessionAtom);
    return userId !== null && api.getToken() !== null ? { userId, api: api.bindToken() } : null;
  }

  const storedSession = await createDocumentRepository<Session>(database, SESSION_KEY).readDocument();
  store.set(sessionAtom, storedSession ?? ANONYMOUS_SESSION);
  // The iOS keychain survives a reinstall, so a token without a session belongs to an earlier install.
  await (storedSession ? loadToken() : tokenStore.deleteToken()).catch(reportError);

  api.subscribeToTokenRejection((rejection) => {
    enqueueTask(() => handleTokenRejection(rejection)).catch(reportError);
  });
  connectivity.subscribeToRetry(() => void resumeSession().catch(reportError));
  renewTokenIfDue().catch(reportError);

  return {
    getUserClient,
    getAccountClient: () => (store.get(sessionAtom).status === "signed-in" ? getUserClient() : null),
    registerGuest: () =>
      enqueueTask(async () => {
        if (store.get(sessionAtom).userId !== null) return;
        const { token, user } = await createGuest(api);
        await saveSession({ status: "guest", userId: user.id }, token);
      }),
    startSession: (sendRequest) => enqueueTask(() => startSession(sendRequest)),
    endSession: () => enqueueTask(() => saveSession(ANONYMOUS_SESSION, null)),
    deleteLocalAccount: (userId) => enqueueTask(() => deleteLocalAccount(userId)),
    subscribeToSignOut: signOutEvents.subscribe,
    subscribeToSync: syncEvents.subscribe,
  };
}
