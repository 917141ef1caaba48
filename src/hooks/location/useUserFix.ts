import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { latestFixAtom } from "@/atoms/location-atoms";
import type { LocationFix } from "@/domain/location/fix";
import { useServices } from "../app/useServices";

/** Keeps GPS on while the component is mounted, and renders it for every fix. */
export function useUserFix(): LocationFix | null {
  const { location } = useServices();
  useEffect(() => location.watchFixes(), [location]);
  return useAtomValue(latestFixAtom);
}
