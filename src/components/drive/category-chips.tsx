import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { STORY_CATEGORIES, type StoryCategory } from "@/constants/story-categories";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

const OPTIONS = [undefined, ...STORY_CATEGORIES];

interface Props {
  /** Undefined selects every category. */
  selectedCategory: StoryCategory | undefined;
  onChange: (category: StoryCategory | undefined) => void;
}

export function CategoryChips({ selectedCategory, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow selectedIndex={OPTIONS.indexOf(selectedCategory)} style={styles.chips}>
      {OPTIONS.map((category) => (
        <Chip
          key={category ?? "all"}
          label={t(category ? `drive.categories.${category}` : "drive.allCategories")}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SCREEN_PADDING, marginVertical: -SPACING.xs },
});
