import type { ReactNode } from "react";
import { View } from "react-native";
import { useHeading } from "@/hooks/location/useHeading";

interface Props {
  bearingDeg: number;
  /** Something that points up. */
  children: ReactNode;
}

/** Turns its children toward a bearing. Without a compass, north is up, as on the map. */
export function BearingPointer({ bearingDeg, children }: Props): ReactNode {
  const headingDeg = useHeading() ?? 0;
  return <View style={{ transform: [{ rotate: `${bearingDeg - headingDeg}deg` }] }}>{children}</View>;
}
