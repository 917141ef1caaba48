import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { STORY_CATEGORIES, type StoryCategory } from "@/constants/story-categories";
import { Chip } from "../form/chip";
import { ChipRow } from "../form/chip-row";

interface Props {
  /** Undefined selects every category. */
  selectedCategory: StoryCategory | undefined;
  onChange: (category: StoryCategory | undefined) => void;
}

export function CategoryChips({ selectedCategory, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow style={styles.chips}>
      <Chip label={t("drive.allCategories")} isSelected={!selectedCategory} onPress={() => onChange(undefined)} />
      {STORY_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`drive.categories.${category}`)}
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
