import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PanelTab({ label, isSelected, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      <AppText
        variant="row"
        color={isSelected ? "primary" : "onSurfaceVariant"}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", borderBottomWidth: 2 },
});
