import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/constants/layout";
import { MediaImage } from "./media-image";
import { TextScrim } from "./text-scrim";

interface Props extends Pick<ViewProps, "children" | "style"> {
  url: string | number;
  /** Above the scrim. */
  header?: ReactNode;
  /** Beside and below `children`. */
  textPadding?: number;
}

/** An image with its children at the bottom, over a `TextScrim`. */
export function CoverImage({ url, header, textPadding = SPACING.md, style, children }: Props): ReactNode {
  return (
    <View style={[styles.cover, style]}>
      <MediaImage url={url} style={StyleSheet.absoluteFill} />
      {header}
      <TextScrim style={[styles.text, { paddingHorizontal: textPadding, paddingBottom: textPadding }]}>
        {children}
      </TextScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-end", overflow: "hidden" },
  text: { gap: 2 },
});
