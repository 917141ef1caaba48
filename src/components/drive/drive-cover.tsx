import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import openRoadImage from "@/assets/images/open-road.jpg";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { CoverImage } from "../layout/cover-image";

interface Props extends Pick<ViewProps, "children" | "style"> {
  title: string;
  label?: string;
  /** Shown in the top corner. */
  badge?: ReactNode;
  /** Defaults to the road illustration. */
  imageUrl?: string | null;
}

export function DriveCover({ title, label, badge, imageUrl, children, style }: Props): ReactNode {
  return (
    <CoverImage
      url={imageUrl ?? openRoadImage}
      header={<View style={styles.badge}>{badge}</View>}
      textPadding={SPACING.lg}
      style={[styles.cover, style]}
    >
      {label !== undefined && (
        <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {label}
        </AppText>
      )}
      <AppText variant="title" role="heading" color="onImage" maxFontSizeMultiplier={1.4} numberOfLines={3}>
        {title}
      </AppText>
      {children}
    </CoverImage>
  );
}

const styles = StyleSheet.create({
  cover: { paddingTop: SPACING.lg, borderRadius: BORDER_RADIUS },
  badge: { position: "absolute", zIndex: 1, top: SPACING.lg, left: SPACING.lg },
});
