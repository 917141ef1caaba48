import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface Props {
  items: { icon: IconName; text: string }[];
}

/** A bulleted list whose bullets are icons. */
export function IconList({ items }: Props): ReactNode {
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size={22} color="tertiary" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
