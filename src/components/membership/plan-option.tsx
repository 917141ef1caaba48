import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Plan } from "@/api/membership";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { Touchable } from "../form/touchable";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";

interface Props {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "primary" : "onSurfaceVariant"}
      />
      <View style={styles.content}>
        <View style={styles.nameAndPrice}>
          <AppText variant="row" style={styles.name}>
            {plan.name}
          </AppText>
          <AppText variant="section">{t("membership.price", { price: plan.price, currency: plan.currency })}</AppText>
        </View>
        <AppText variant="caption">{plan.description}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS,
    borderWidth: 1,
  },
  selected: { borderWidth: 2, padding: SPACING.md - 1 },
  content: { flex: 1 },
  nameAndPrice: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  name: { flex: 1, minWidth: "55%" },
});
