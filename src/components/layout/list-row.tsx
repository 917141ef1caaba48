import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useFontScale } from "@/hooks/app/useFontScale";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { Touchable, type TouchableProps } from "../form/touchable";
import { AppText } from "./app-text";
import { Icon } from "./icon";

/** At the default text size. With less room, `actions` move under the text. */
const MIN_MAIN_WIDTH = 120;

interface Props extends Pick<TouchableProps, "onPress" | "aria-label" | "aria-checked"> {
  title: string;
  titleColor?: ColorRole;
  /** Opposite the title, or under it when both do not fit. */
  value?: string;
  caption?: string;
  role?: TouchableProps["role"];
  /** Omitted in a narrow layout, unless it is the indicator of a radio row. */
  leading?: ReactNode;
  /** Static content at the end of the pressable part: a badge or a switch's indicator. */
  trailing?: ReactNode;
  /** Separate controls. They are siblings of the pressable part, so screen readers can reach each one. */
  actions?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
}

export function ListRow({
  title,
  titleColor,
  value,
  caption,
  role = "button",
  leading,
  trailing,
  actions,
  hasChevron = false,
  isHighlighted = false,
  ...touchableProps
}: Props): ReactNode {
  const colors = useColors();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const mainStyle = [styles.main, { minWidth: MIN_MAIN_WIDTH * fontScale }, actions ? styles.mainBeforeActions : null];
  const content = (
    <>
      {(!isNarrow || role === "radio") && leading}
      <View style={styles.text}>
        <View style={styles.titleAndValue}>
          <AppText variant="row" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {value ? <AppText variant="caption">{value}</AppText> : null}
        </View>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
      {trailing}
      {hasChevron && !isNarrow && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && { backgroundColor: colors.primaryContainer }]}>
      {touchableProps.onPress ? (
        <Touchable role={role} {...touchableProps} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 52, padding: SPACING.md },
  mainBeforeActions: { paddingRight: SPACING.xs },
  text: { flex: 1, gap: 2 },
  titleAndValue: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  title: { flexGrow: 1, maxWidth: "100%" },
  actions: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
});
