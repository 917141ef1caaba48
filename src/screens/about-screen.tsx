import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { LegalLinks } from "@/components/account/legal-links";
import { AppText } from "@/components/layout/app-text";
import { Icon } from "@/components/layout/icon";
import { ListRow } from "@/components/layout/list-row";
import { Logo } from "@/components/layout/logo";
import { RowGroup } from "@/components/layout/row-group";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { ScrollContent } from "@/components/layout/scroll-content";
import { SectionHeader } from "@/components/layout/section-header";
import { SPACING } from "@/constants/layout";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";

const OSM_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";
const CREDIT_KEYS = ["narration", "baseMap", "routing", "typeface", "icons"] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().adapters.appInfo;
  const runAction = useRunAction();

  return (
    <Screen header={<ScreenHeader title={t("about.title")} />}>
      <ScrollContent>
        <View style={styles.brand}>
          <Logo size={88} />
          <AppText variant="title" style={styles.name}>
            {t("common.appName")}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.tagline}>
            {t("about.tagline")}
          </AppText>
          {version !== null && <AppText variant="label">{t("about.version", { version })}</AppText>}
        </View>
        <View>
          <SectionHeader title={t("about.creditsTitle")} />
          <RowGroup>
            <ListRow
              role="link"
              title={t("about.credits.mapData.title")}
              caption={t("about.credits.mapData.caption")}
              trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
              onPress={() => runAction(Linking.openURL(OSM_COPYRIGHT_URL))}
            />
            {CREDIT_KEYS.map((key) => (
              <ListRow key={key} title={t(`about.credits.${key}.title`)} caption={t(`about.credits.${key}.caption`)} />
            ))}
          </RowGroup>
        </View>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.lg },
  name: { marginTop: SPACING.sm },
  tagline: { textAlign: "center" },
});
