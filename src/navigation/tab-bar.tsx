import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/form/touchable";
import { AppText } from "@/components/layout/app-text";
import { Icon, type IconName } from "@/components/layout/icon";
import { TabList } from "@/components/layout/tab-list";
import { SPACING } from "@/constants/layout";
import type { TabParamList } from "@/constants/routes";
import { useColors } from "@/hooks/app/useColors";

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: "home-variant", unselected: "home-variant-outline" },
  Drive: { selected: "steering", unselected: "steering" },
  Trips: { selected: "bag-suitcase", unselected: "bag-suitcase-outline" },
  Me: { selected: "account-circle", unselected: "account-circle-outline" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };

  return (
    <TabList style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "onSurfaceVariant";

        function selectTab(): void {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}
            >
              <Icon name={TAB_ICONS[name][isSelected ? "selected" : "unselected"]} color={color} />
            </View>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: { width: 60, height: 30, borderRadius: 15, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 11, lineHeight: 16 },
});
