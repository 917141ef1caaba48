import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { BORDER_RADIUS, FLOATING_SHADOW, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { MediaImage } from "../layout/media-image";

interface Props {
  url: string | number;
  /** Must set the width and the height. */
  style: ViewProps["style"];
}

export function Postcard({ url, style }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.postcard, { backgroundColor: colors.onImage }, style]}>
      <MediaImage url={url} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  postcard: { padding: SPACING.xs, borderRadius: BORDER_RADIUS, boxShadow: FLOATING_SHADOW },
  image: { flex: 1, borderRadius: BORDER_RADIUS - SPACING.xs },
});
