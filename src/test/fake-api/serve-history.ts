import type { HistoryEntry } from "@/api/types";
import type { serveAccounts } from "./serve-accounts";

const PAGE_SIZE = 200;

/** Makes the fake API keep a change log for each user. Returns a function that gives a user's log. */
export function serveHistory(server: ReturnType<typeof serveAccounts>) {
  const logsByUserId: Record<string, HistoryEntry[]> = {};
  const getServerEntries = (userId: string) => (logsByUserId[userId] ??= []);

  server.addPrivateRoute("POST", "/history", async (user, request) => {
    const { entries } = await request.json();
    getServerEntries(user.id).push(...entries);
    return new Response(null, { status: 204 });
  });
  server.addPrivateRoute("GET", "/history", (user, request) => {
    const startIndex = Number(new URL(request.url).searchParams.get("cursor"));
    const entries = getServerEntries(user.id).slice(startIndex, startIndex + PAGE_SIZE);
    return { entries, nextCursor: String(startIndex + entries.length), hasMore: entries.length === PAGE_SIZE };
  });
  return getServerEntries;
}
