import type { SqlConnection } from "@/adapters/database/sql-connection";
import { createGuest, renewToken, type IssuedToken } from "@/api/auth";
import type { ApiClient } from "@/api/client";
import { sessionAtom } from "@/atoms/session-atom";
import { createDocumentRepository } from "@/db/document-repository";
import { ANONYMOUS_SESSION, type Session } from "@/domain/account/session";
import { getTokenUserId, isTokenRenewalDue } from "@/domain/account/token";
import { createSerialQueue } from "@/utils/serial-queue";
import { createEmitter, type Unsubscribe } from "@/utils/subscription";
import type { ConnectivityService } from "../connectivity/connectivity-service";
import type { ServiceContext } from "../service-context";

const SESSION_KEY = "session";

/** `api` keeps sending the token of `userId`, even if another user signs in while it is in use. */
export interface UserClient {
  userId: string;
  api: ApiClient;
}

type RowUpdate = (transaction: SqlConnection) => Promise<void>;

export interface SessionService {
  /** For a guest with a purchase or a signed-in account. Otherwise null. */
  getUserClient: () => UserClient | null;
  /** For a signed-in account. Otherwise null. */
  getAccountClient: () => UserClient | null;
  getGuestToken: () => Promise<string | undefined>;
  /** Creates a user on the server for a guest who has none. */
  registerGuest: () => Promise<void>;
  /** `updateRows` commits together with the new session. */
  startSession: (issuedToken: IssuedToken, updateRows: RowUpdate) => Promise<void>;
  endSession: (updateRows?: RowUpdate) => Promise<void>;
  /** Calls `listener` when the session changes, on reconnect, and on return to the foreground. */
  subscribeToSync: (listener: () => void) => Unsubscribe;
}

/** The session is in SQLite and only its token is in the secure store, which can be locked when the app starts. */
export async function createSessionService(
  { adapters, api, database, store, reportError }: ServiceContext,
  { connectivity }: { connectivity: ConnectivityService },
): Promise<SessionService> {
  const { clock, tokenStore } = adapters;
  const enqueueTask = createSerialQueue();
  const syncEvents = createEmitter();

  async function saveSession(session: Session, token: string | null, updateRows?: RowUpdate): Promise<void> {
    await (token === null ? tokenStore.deleteToken() : tokenStore.writeToken(token));
    await database.runTransaction(async (transaction) => {
      await updateRows?.(transaction);
      await createDocumentRepository<Session>(transaction, SESSION_KEY).writeDocument(session);
    });
    api.setToken(token);
    store.set(sessionAtom, session);
    syncEvents.emit();
  }

  function expireSession(): Promise<void> {
    const session = store.get(sessionAtom);
    return saveSession(session.status === "guest" ? ANONYMOUS_SESSION : { ...session, status: "expired" }, null);
  }

  /** Rejects, and leaves the session as it is, while the secure store is locked. */
  async function loadToken(): Promise<void> {
    const { status, userId } = store.get(sessionAtom);
    if (userId === null || status === "expired" || api.getToken() !== null) return;

    const token = await tokenStore.readToken();
    if (token !== null && getTokenUserId(token) === userId) api.setToken(token);
    else await expireSession();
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

  api.subscribeToTokenRejection((rejectedToken) => {
    enqueueTask(async () => {
      if (api.getToken() === rejectedToken) await expireSession();
    }).catch(reportError);
  });
  connectivity.subscribeToRetry(() => void resumeSession().catch(reportError));
  renewTokenIfDue().catch(reportError);

  return {
    getUserClient,
    getAccountClient: () => (store.get(sessionAtom).status === "signed-in" ? getUserClient() : null),
    getGuestToken: () =>
      enqueueTask(async () => {
        await loadToken();
        const token = api.getToken();
        return token !== null && store.get(sessionAtom).status === "guest" ? token : undefined;
      }),
    registerGuest: () =>
      enqueueTask(async () => {
        if (store.get(sessionAtom).userId !== null) return;
        const { token, user } = await createGuest(api);
        await saveSession({ status: "guest", userId: user.id }, token);
      }),
    startSession({ token, user }, updateRows) {
      const account = { userId: user.id, email: user.email, isAppleAccount: user.provider === "apple" };
      return enqueueTask(() => saveSession({ status: "signed-in", ...account }, token, updateRows));
    },
    endSession: (updateRows) => enqueueTask(() => saveSession(ANONYMOUS_SESSION, null, updateRows)),
    subscribeToSync: syncEvents.subscribe,
  };
}
