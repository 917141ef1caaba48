import { useAtomValue } from "jotai";
import { isOnlineAtom } from "@/atoms/connectivity-atom";

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
