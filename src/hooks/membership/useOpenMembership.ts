import { useSetAtom } from "jotai";
import { unlockRequestAtom } from "@/atoms/purchase-atoms";
import { useAppNavigation } from "../app/useAppNavigation";

/** Opens Membership for locked content. Once that content is unlocked, Membership closes and calls `onUnlocked`. */
export function useOpenMembership(): (areaId: string | null, onUnlocked?: () => void) => void {
  const navigation = useAppNavigation();
  const setUnlockRequest = useSetAtom(unlockRequestAtom);

  return (areaId, onUnlocked) => {
    setUnlockRequest({ onUnlocked });
    navigation.navigate("Membership", areaId === null ? undefined : { areaId });
  };
}
