import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { destinationDistanceMAtom } from "@/atoms/drive-atoms";
import { useFormatters } from "@/hooks/app/useFormatters";

/** Place it inside a text component. */
export function DestinationDistance(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distanceM = useAtomValue(destinationDistanceMAtom);
  return distanceM === null ? t("drive.drivingTo") : t("drive.distanceTo", { distance: formatDistance(distanceM) });
}
