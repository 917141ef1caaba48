import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useColors } from "@/hooks/app/useColors";
import { useIsNarrowLayout } from "@/hooks/app/useIsNarrowLayout";
import { AppText } from "../layout/app-text";
import { IconCircle } from "../layout/icon-circle";

interface Props {
  email: string | null;
  isAppleAccount: boolean;
}

export function SignedInCard({ email, isAppleAccount }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const icon = isAppleAccount ? "apple" : "account";

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
      {!isNarrow && <IconCircle icon={icon} size={48} color="inverseSurface" backgroundColor="inversePrimary" />}
      <View style={styles.text}>
        <AppText variant="label" color="inverseOnSurfaceVariant">
          {t("account.signedIn")}
        </AppText>
        <AppText
          variant="row"
          color="inverseOnSurface"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
        >
          {email ?? t("account.appleAccount")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1, gap: 2 },
});
