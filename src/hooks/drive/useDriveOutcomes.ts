import { useAtomValue } from "jotai";
import { driveSummaryAtom } from "@/atoms/drive-atoms";
import type { DriveStory } from "@/domain/drive/drive-story";
import { useAccess } from "../membership/useAccess";

const PAID_STORY = { isFree: false, areaId: null };

/** The stories of the last drive. Once the user is a member, those skipped as locked count as missed. */
export function useDriveOutcomes(): Record<"played" | "missed" | "locked", DriveStory[]> {
  const { playedStories, missedStories, lockedStories } = useAtomValue(driveSummaryAtom);
  const arePaidStoriesLocked = useAccess(PAID_STORY) === "locked";

  if (arePaidStoriesLocked) return { played: playedStories, missed: missedStories, locked: lockedStories };
  return { played: playedStories, missed: [...missedStories, ...lockedStories], locked: [] };
}
