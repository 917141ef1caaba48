import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";

interface Props {
  title: string;
  caption?: string;
  action?: ReactNode;
}

export function ListHeading({ title, caption, action }: Props): ReactNode {
  return (
    <View style={styles.heading}>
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
    marginHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1 },
});
