import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SPACING } from "@/constants/layout";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

const TYPE_OPTIONS = [
  { type: undefined, icon: undefined },
  { type: "scenic", icon: "image-filter-hdr" },
  { type: "museum", icon: "bank-outline" },
  { type: "city_guide", icon: "city-variant-outline" },
] as const;

interface Props {
  /** Undefined selects every type. */
  selectedType: AreaSummary["type"] | undefined;
  onSelect: (type: AreaSummary["type"] | undefined) => void;
}

export function AreaTypeFilter({ selectedType, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow style={styles.chips}>
      {TYPE_OPTIONS.map(({ type, icon }) => (
        <Chip
          key={type ?? "all"}
          label={t(`area.filters.${type ?? "all"}`)}
          icon={icon}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.sm },
});
