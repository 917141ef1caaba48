import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "../layout/app-text";

interface Props {
  title: string;
  caption?: string;
  action?: ReactNode;
}

export function ListHeading({ title, caption, action }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.heading, { borderColor: colors.outlineVariant }]}>
      <View style={styles.text}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.md,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
