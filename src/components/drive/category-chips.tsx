import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { STORY_CATEGORIES, type StoryCategory } from "@/constants/story-categories";
import { Chip } from "../form/chip";

interface Props {
  /** Undefined selects every category. */
  selectedCategory: StoryCategory | undefined;
  onChange: (category: StoryCategory | undefined) => void;
}

export function CategoryChips({ selectedCategory, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.chips}>
      <Chip label={t("drive.allCategories")} isSelected={!selectedCategory} onPress={() => onChange(undefined)} />
      {STORY_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`drive.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginVertical: -SPACING.xs },
});
