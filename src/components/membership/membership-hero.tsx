import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Area } from "@/api/types";
import membershipImage from "@/assets/images/membership.jpg";
import { MIN_TOUCH_SIZE, SCREEN_PADDING, SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";

const HEIGHT_TO_WINDOW_RATIO = 0.32;

interface Props {
  area: Area | null;
}

export function MembershipHero({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sizeStyle = {
    minHeight: height * HEIGHT_TO_WINDOW_RATIO,
    paddingTop: insets.top + MIN_TOUCH_SIZE + SPACING.xl,
  };

  return (
    <CoverImage url={area?.coverUrl ?? membershipImage} style={[styles.hero, sizeStyle]}>
      <AppText variant="title" color="onImage" role="heading" maxFontSizeMultiplier={1.4}>
        {area ? t("membership.areaHeading", { areaName: area.name }) : t("membership.heading")}
      </AppText>
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SCREEN_PADDING, padding: SCREEN_PADDING },
});
