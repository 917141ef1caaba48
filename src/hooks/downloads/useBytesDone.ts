import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { bytesDoneByAreaIdAtom } from "@/atoms/download-atoms";

/** Changes many times a second during the area's download, so call it only in a small component. */
export function useBytesDone(areaId: string): number {
  const bytesDoneAtom = useMemo(() => atom((get) => get(bytesDoneByAreaIdAtom)[areaId] ?? 0), [areaId]);
  return useAtomValue(bytesDoneAtom);
}
