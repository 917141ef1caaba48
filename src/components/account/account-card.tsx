import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { useColors } from "@/hooks/app/useColors";
import { Button } from "../form/button";
import { AppText } from "../layout/app-text";
import { SignedInCard } from "./signed-in-card";

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const session = useSession();
  const signInAction = useSignInAction();

  if (session.status === "signed-in") {
    return <SignedInCard email={session.email} isAppleAccount={session.isAppleAccount} />;
  }

  return (
    <View style={[styles.prompt, { backgroundColor: colors.secondaryContainer }]}>
      <View style={styles.text}>
        <AppText variant="row">{t(`account.${session.status}Title`)}</AppText>
        <AppText variant="caption">{t(`account.${session.status}Message`)}</AppText>
      </View>
      <Button {...signInAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1, minWidth: "60%", gap: 2 },
});
