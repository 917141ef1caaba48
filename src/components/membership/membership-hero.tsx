import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Area } from "@/api/types";
import membershipImage from "@/assets/images/membership.jpg";
import { SCREEN_PADDING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";

/** The height of the image above the scrim, as a fraction of the window's height. */
const TOP_PADDING_RATIO = 0.15;

interface Props {
  area: Area | null;
}

export function MembershipHero({ area }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <CoverImage
      url={area?.coverUrl ?? membershipImage}
      textPadding={SCREEN_PADDING}
      style={[styles.hero, { paddingTop: height * TOP_PADDING_RATIO }]}
    >
      <AppText variant="title" color="onImage" role="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
        {area ? t("membership.areaHeading", { areaName: area.name }) : t("membership.heading")}
      </AppText>
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SCREEN_PADDING },
});
