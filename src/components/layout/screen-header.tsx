import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { BackButton } from "./back-button";

interface Props {
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="section" role="heading" numberOfLines={2} maxFontSizeMultiplier={actions ? 1.1 : 1.4}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  title: { flex: 1, paddingRight: SPACING.md },
});
