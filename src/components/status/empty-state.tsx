import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { Button } from "../form/button";
import type { Action } from "../form/text-button";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { StateIllustration } from "./state-illustration";

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: Action & { icon?: IconName };
}

export function EmptyState({ title, message, icon, illustration, action }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {icon && <StateIllustration icon={icon} />}
      {illustration}
      <View style={styles.text}>
        <AppText variant="section" role="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { alignSelf: "stretch", gap: SPACING.sm },
  centered: { textAlign: "center" },
  action: { paddingHorizontal: SPACING.xl },
});
