import { useAtomValue } from "jotai";
import { tripRecordsAtom } from "@/atoms/trip-atoms";
import { getSyncStatus, type SyncStatus } from "@/domain/trip/trip-versions";
import { useSession } from "../account/useSession";

export function useSyncStatus(tripId: string): SyncStatus {
  const session = useSession();
  const record = useAtomValue(tripRecordsAtom)?.find(({ id }) => id === tripId);
  return record ? getSyncStatus(record, session) : "local";
}
