import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/layout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { TextButton } from "../form/text-button";

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices().adapters.appInfo;
  const runAction = useRunAction();
  if (!termsUrl && !privacyUrl) return null;

  function renderLink(label: string, url: string | undefined): ReactNode {
    if (!url) return null;
    return <TextButton label={label} color="onSurfaceVariant" onPress={() => runAction(Linking.openURL(url))} />;
  }

  return (
    <View style={styles.links}>
      {renderLink(t("about.terms"), termsUrl)}
      {renderLink(t("about.privacy"), privacyUrl)}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.xl },
});
