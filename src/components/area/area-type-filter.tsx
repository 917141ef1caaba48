import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { AreaSummary } from "@/api/types";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { Chip } from "../form/chip";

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
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {TYPE_OPTIONS.map(({ type, icon }) => (
        <Chip
          key={type ?? "all"}
          label={t(`area.filters.${type ?? "all"}`)}
          icon={icon}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
