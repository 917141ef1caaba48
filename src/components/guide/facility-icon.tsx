import type { ReactNode } from "react";
import { FACILITY_ICONS, type FacilityKind } from "@/constants/facilities";
import { IconCircle } from "../layout/icon-circle";

interface Props {
  kind: FacilityKind;
}

export function FacilityIcon({ kind }: Props): ReactNode {
  return (
    <IconCircle
      icon={FACILITY_ICONS[kind]}
      size={52}
      color="onSecondaryContainer"
      backgroundColor="secondaryContainer"
    />
  );
}
