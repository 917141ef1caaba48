import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { TextButton, type Action } from "../form/text-button";
import { AppText } from "../layout/app-text";
import { Icon, type IconName } from "../layout/icon";

const TONES = {
  info: { background: "secondaryContainer", foreground: "onSecondaryContainer", actionColor: "primary" },
  warning: { background: "tertiaryContainer", foreground: "onTertiaryContainer", actionColor: "onTertiaryContainer" },
  inverse: { background: "inverseSurface", foreground: "inverseOnSurface", actionColor: "inversePrimary" },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole; actionColor: ColorRole }>;

interface Props {
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: Action;
}

export function Banner({ message, icon, tone = "info", action }: Props): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const { background, foreground, actionColor } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && !isNarrow && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="caption" color={foreground} style={[styles.message, isNarrow && styles.fullWidth]}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={actionColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  message: { flex: 1, minWidth: "54%", paddingVertical: SPACING.md },
  fullWidth: { minWidth: "100%" },
});
