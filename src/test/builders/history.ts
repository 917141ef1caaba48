import type { HistoryEntry } from "@/api/types";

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
