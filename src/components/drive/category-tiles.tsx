import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { DRIVE_TOUCH_SIZE } from "@/constants/player";
import { STORY_CATEGORIES, STORY_CATEGORY_ICONS } from "@/constants/story-categories";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Card } from "../layout/card";
import { Icon } from "../layout/icon";
import { SectionHeader } from "../layout/section-header";

export function CategoryTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t("drive.library")} />
      <View style={styles.tiles}>
        {STORY_CATEGORIES.map((category) => (
          <Touchable
            key={category}
            role="button"
            onPress={() => navigation.navigate("StoryLibrary", { category })}
            style={styles.touchTarget}
          >
            <Card style={styles.tile}>
              <Icon name={STORY_CATEGORY_ICONS[category]} size={26} color="primary" />
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.label}>
                {t(`drive.categories.${category}`)}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.sm },
  tiles: { flexDirection: "row", gap: SPACING.sm },
  touchTarget: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: DRIVE_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 15,
  },
  label: { textAlign: "center" },
});
