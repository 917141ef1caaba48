import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorRole } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable, type TouchableProps } from "../form/touchable";
import { AppText } from "./app-text";
import { Icon } from "./icon";

interface Props extends Pick<TouchableProps, "onPress" | "aria-label" | "aria-checked"> {
  title: string;
  titleColor?: ColorRole;
  /** Opposite the title, or under it when both do not fit. */
  value?: string;
  caption?: string;
  role?: TouchableProps["role"];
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
  const mainStyle = [styles.main, actions ? styles.mainBeforeActions : null];
  const content = (
    <>
      {leading}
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
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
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
  row: { flexDirection: "row", alignItems: "center" },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: 52, padding: SPACING.md },
  mainBeforeActions: { paddingRight: SPACING.xs },
  text: { flex: 1, gap: 2 },
  titleAndValue: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  title: { flexGrow: 1, maxWidth: "100%" },
  actions: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.sm },
});
