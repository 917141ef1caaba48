import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";

interface Props {
  icon: IconName;
  message: string;
}

export function PanelMessage({ icon, message }: Props): ReactNode {
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      <Icon name={icon} size={32} color="outline" />
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
  message: { textAlign: "center" },
});
