import { useAtomValue } from "jotai";
import { downloadsAtom, type Download } from "@/atoms/download-atoms";

export function useDownloads(): Download[] {
  return useAtomValue(downloadsAtom);
}
