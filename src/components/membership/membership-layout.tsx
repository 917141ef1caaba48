import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACING } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { IconButton } from "../form/icon-button";
import { Screen } from "../layout/screen";
import { ScrollContent } from "../layout/scroll-content";

interface Props {
  children: ReactNode;
  footer?: ReactNode;
}

export function MembershipLayout({ children, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen isFullBleed hasMiniPlayer={false} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
      <View style={[styles.closeButton, { top: insets.top + SPACING.xs }]}>
        <IconButton variant="floating" icon="close" label={t("common.close")} onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: "absolute", right: SCREEN_PADDING },
});
