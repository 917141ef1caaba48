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
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flexGrow: 1, maxWidth: "100%" },
});
