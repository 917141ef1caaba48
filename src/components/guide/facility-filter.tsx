import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Facility } from "@/api/types";
import { FACILITY_ICONS, FACILITY_KINDS, type FacilityKind } from "@/constants/facilities";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

interface Props {
  facilities: Facility[];
  filter: FacilityKind | null;
  onFilterChange: (filter: FacilityKind | null) => void;
}

/** A chip for each kind of facility that the area has. */
export function FacilityFilter({ facilities, filter, onFilterChange }: Props): ReactNode {
  const { t } = useTranslation();
  const kinds = FACILITY_KINDS.filter((kind) => facilities.some((facility) => facility.kind === kind));
  if (kinds.length === 0) return null;

  return (
    <ChipRow>
      <Chip label={t("guide.filters.all")} isSelected={filter === null} onPress={() => onFilterChange(null)} />
      {kinds.map((kind) => (
        <Chip
          key={kind}
          icon={FACILITY_ICONS[kind]}
          label={t(`guide.filters.${kind}`)}
          isSelected={filter === kind}
          onPress={() => onFilterChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
