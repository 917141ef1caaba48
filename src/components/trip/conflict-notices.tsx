import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { tripConflictsAtom } from "@/atoms/trip-atoms";
import { ConflictNotice } from "./conflict-notice";

interface Props {
  /** Undefined shows the conflicts of every trip. */
  tripId?: string;
}

export function ConflictNotices({ tripId }: Props): ReactNode {
  return useAtomValue(tripConflictsAtom)
    .filter((conflict) => tripId === undefined || conflict.tripId === tripId)
    .map((conflict) => <ConflictNotice key={conflict.id} conflict={conflict} />);
}
