import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { destinationDistanceMAtom } from "@/atoms/drive-atoms";
import { useFormatters } from "@/hooks/app/useFormatters";
import { AppText } from "../layout/app-text";

export function DestinationDistance(): ReactNode {
  const { formatDistance } = useFormatters();
  const distanceM = useAtomValue(destinationDistanceMAtom);
  if (distanceM === null) return null;
  return (
    <AppText variant="section" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
      {formatDistance(distanceM)}
    </AppText>
  );
}
