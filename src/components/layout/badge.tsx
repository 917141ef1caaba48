import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

const TONES = {
  primary: { background: "primaryContainer", foreground: "primary" },
  accent: { background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  surface: { background: "surface", foreground: "primary" },
  neutral: { background: "surfaceVariant", foreground: "onSurfaceVariant" },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

interface Props {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

export function Badge({ label, icon, tone = "primary" }: Props): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    borderRadius: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
