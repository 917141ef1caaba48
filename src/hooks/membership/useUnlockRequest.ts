import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { unlockRequestAtom } from "@/atoms/purchase-atoms";
import { useAppNavigation } from "../app/useAppNavigation";
import { usePaidAccess } from "./useAccess";

/** Closes Membership and resumes what opened it, once a purchase, a restore or a sign-in has unlocked that content. */
export function useUnlockRequest(areaId: string | null): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const access = usePaidAccess(areaId);
  const [unlockRequest, setUnlockRequest] = useAtom(unlockRequestAtom);

  useEffect(() => {
    if (!unlockRequest || !isFocused || access !== "granted") return;
    setUnlockRequest(null);
    navigation.goBack();
    unlockRequest.onUnlocked?.();
  }, [access, isFocused, navigation, setUnlockRequest, unlockRequest]);

  useEffect(() => () => setUnlockRequest(null), [setUnlockRequest]);
}
