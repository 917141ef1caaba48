import type { Store } from "jotai";
import { bytesDoneByAreaIdAtom } from "@/atoms/download-atoms";

/** The network delivers hundreds of chunks a second, and each update of the atom renders. */
const PROGRESS_STEP_COUNT = 200;

export function getBytesDone(store: Store, areaId: string): number {
  return store.get(bytesDoneByAreaIdAtom)[areaId] ?? 0;
}

export function setBytesDone(store: Store, areaId: string, bytesDone: number): void {
  store.set(bytesDoneByAreaIdAtom, (bytesDoneByAreaId) => ({ ...bytesDoneByAreaId, [areaId]: bytesDone }));
}

/** Files that were already stored count as done. A change too small to see is skipped. */
export function reportProgress(
  store: Store,
  { areaId, packageBytes }: { areaId: string; packageBytes: number },
  remainingBytes: number,
): void {
  const bytesDone = packageBytes - remainingBytes;
  const isVisibleChange = Math.abs(bytesDone - getBytesDone(store, areaId)) >= packageBytes / PROGRESS_STEP_COUNT;
  if (isVisibleChange || remainingBytes === 0) setBytesDone(store, areaId, bytesDone);
}
