import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/app/useAnnouncement";
import { useFontScale } from "@/hooks/app/useFontScale";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { joinCaption } from "@/utils/format";
import { AppText } from "../layout/app-text";
import type { IconName } from "../layout/icon";
import { IconCircle } from "../layout/icon-circle";

/** At the default text size. With less room, `action` moves under the text. */
const MIN_TEXT_WIDTH = 120;
const MIN_WIDTH_WITH_ICON = 340;
const WARNING_COLORS = { color: "onTertiaryContainer", backgroundColor: "tertiaryContainer" } as const;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** What screen readers hear when the row appears. Needed when `message` changes as the user moves. */
  announcement?: string;
  isWarning?: boolean;
  action?: ReactNode;
}

export function StatusRow({ icon, title, message, announcement, isWarning = false, action }: Props): ReactNode {
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_WITH_ICON);
  useAnnouncement(announcement ?? joinCaption(title, message));
  return (
    <View style={styles.row}>
      {!isNarrow && <IconCircle icon={icon} size={44} {...(isWarning && WARNING_COLORS)} />}
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    minHeight: 52,
  },
  text: { flex: 1, gap: 2 },
});
