import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { TextButton, type Action } from "../form/text-button";
import { AppText } from "./app-text";

interface Props {
  title: string;
  /** A total or a count, shown at the end. */
  value?: string;
  action?: Action;
}

/** Its height includes the space above its content, so place it directly before that content. */
export function SectionHeader({ title, value, action }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="row" color="primary" style={styles.value}>
          {value}
        </AppText>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, maxWidth: "100%", paddingVertical: SPACING.sm },
  value: { paddingVertical: SPACING.sm },
});
