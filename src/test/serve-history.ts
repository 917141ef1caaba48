import type { HistoryEntry } from "@/api/types";
import type { serveAccounts } from "./serve-accounts";

const PAGE_SIZE = 200;

/** Entry N is a finished play of "track-N", named "Spot N". */
export function buildHistoryEntry(order: number, overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: `entry-${order}`,
    trackId: `track-${order}`,
    areaId: "le-rocher",
    title: `Spot ${order}`,
    subtitle: "Le Rocher",
    imageUrl: null,
    thumbnailUrl: null,
    durationSec: 60,
    positionSec: 60,
    playedAt: "2027-04-10T09:00:00.000Z",
    heardInVisitId: null,
    isFree: true,
    language: "en",
    updatedAt: "2027-04-10T09:00:00.000Z",
    ...overrides,
  };
}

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
