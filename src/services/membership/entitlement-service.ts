import { fetchEntitlement } from "@/api/membership";
import { entitlementAtom } from "@/atoms/entitlement-atom";
import { sessionAtom } from "@/atoms/session-atom";
import { createDocumentRepository } from "@/db/document-repository";
import { getAccess, type Access, type CachedEntitlement, type Content } from "@/domain/access/access";
import { createSerialQueue } from "@/utils/serial-queue";
import type { SessionService } from "../account/session-service";
import type { ServiceContext } from "../service-context";

export interface EntitlementService {
  /** Reads only the cached entitlement. */
  getAccess: (content: Content) => Access;
  /** Like `getAccess`, but tries the server before it answers `needs-connection`. */
  verifyAccess: (content: Content) => Promise<Access>;
  refreshEntitlement: () => Promise<void>;
}

export async function createEntitlementService(
  { adapters, database, store, reportError }: ServiceContext,
  { session }: { session: SessionService },
): Promise<EntitlementService> {
  const repository = createDocumentRepository<CachedEntitlement>(database, "entitlement");
  // Serial, so that a slow response from before a purchase cannot replace a later one.
  const enqueueTask = createSerialQueue();
  let previousStatus = store.get(sessionAtom).status;

  function isCurrentUser(userId: string): boolean {
    const currentSession = store.get(sessionAtom);
    return currentSession.userId === userId && currentSession.status !== "expired";
  }

  function saveEntitlement(entitlement: CachedEntitlement): Promise<void> {
    store.set(entitlementAtom, entitlement);
    return repository.writeDocument(entitlement);
  }

  function refreshEntitlement(): Promise<void> {
    return enqueueTask(async () => {
      const client = session.getUserClient();
      if (!client) return;

      const { userId, areaIds, expiresAt, checkedAt } = await fetchEntitlement(client.api);
      if (!isCurrentUser(userId)) return;

      await saveEntitlement({ userId, areaIds, expiresAt, checkedAt, receivedAtMs: adapters.clock.getNowMs() });
    });
  }

  function getCurrentAccess(content: Content): Access {
    return getAccess(content, store.get(entitlementAtom), adapters.clock.getNowMs());
  }

  function discardForeignEntitlement(): void {
    const entitlement = store.get(entitlementAtom);
    if (!entitlement || isCurrentUser(entitlement.userId)) return;
    store.set(entitlementAtom, null);
    repository.deleteDocument().catch(reportError);
  }

  /** The server moves a guest's purchases at sign-in, so they stay unlocked even if the next check fails. */
  function adoptGuestEntitlement(userId: string): void {
    const guestEntitlement = store.get(entitlementAtom);
    if (guestEntitlement) saveEntitlement({ ...guestEntitlement, userId }).catch(reportError);
  }

  function handleSessionChange(): void {
    const newSession = store.get(sessionAtom);
    if (previousStatus === "guest" && newSession.status === "signed-in") adoptGuestEntitlement(newSession.userId);
    else discardForeignEntitlement();
    previousStatus = newSession.status;
  }

  store.set(entitlementAtom, await repository.readDocument());
  discardForeignEntitlement();
  store.sub(sessionAtom, handleSessionChange);
  session.subscribeToSync(() => void refreshEntitlement().catch(reportError));
  refreshEntitlement().catch(reportError);

  return {
    getAccess: getCurrentAccess,
    async verifyAccess(content) {
      if (getCurrentAccess(content) === "needs-connection") await refreshEntitlement().catch(reportError);
      return getCurrentAccess(content);
    },
    refreshEntitlement,
  };
}
