import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "@/hooks/account/useSession";
import { useRestore } from "@/hooks/membership/useRestore";
import { joinCaption } from "@/utils/format";
import { LegalLinks } from "../account/legal-links";
import { TextButton } from "../form/text-button";
import { AppText } from "../layout/app-text";

interface Props {
  isPurchasable: boolean;
}

export function RestoreSection({ isPurchasable }: Props): ReactNode {
  const { t } = useTranslation();
  const isGuest = useSession().status === "guest";
  const { isRestoring, restorePurchases } = useRestore();
  return (
    <View>
      <TextButton
        label={t(isRestoring ? "membership.restoring" : "membership.restore")}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
      {isPurchasable && (
        <AppText variant="caption" style={styles.note}>
          {joinCaption(isGuest && t("membership.noAccountNeeded"), t("membership.noRenewal"))}
        </AppText>
      )}
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: "center" },
});
