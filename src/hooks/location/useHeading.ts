import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { headingDegAtom } from "@/atoms/location-atoms";
import { useServices } from "../app/useServices";

/** The compass heading in degrees, clockwise from north. */
export function useHeading(): number | null {
  const { location } = useServices();
  useEffect(() => location.watchHeading(), [location]);
  return useAtomValue(headingDegAtom);
}
