import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { Area } from "@/api/types";
import { useServices } from "../app/useServices";

/**
 * While the screen has focus, lets auto-play start for `area`, makes its visit resumable,
 * and keeps `autoPlayStatusAtom` on that area.
 */
export function useAutoPlay(area: Area, routeId: string | null): void {
  const { autoPlay } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? autoPlay.openArea(area, routeId) : undefined), [autoPlay, area, routeId, isFocused]);
}
