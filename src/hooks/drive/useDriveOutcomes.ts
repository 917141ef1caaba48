import { useAtomValue } from "jotai";
import { driveSummaryAtom } from "@/atoms/drive-atoms";
import type { DriveStory } from "@/domain/drive/drive-story";
import { usePaidAccess } from "../membership/useAccess";

/** The stories of the last drive. Once the user is a member, those skipped as locked count as missed. */
export function useDriveOutcomes(): Record<"played" | "missed" | "locked", DriveStory[]> {
  const { playedStories, missedStories, lockedStories } = useAtomValue(driveSummaryAtom);
  const arePaidStoriesLocked = usePaidAccess(null) === "locked";

  if (arePaidStoriesLocked) return { played: playedStories, missed: missedStories, locked: lockedStories };
  return { played: playedStories, missed: [...missedStories, ...lockedStories], locked: [] };
}
