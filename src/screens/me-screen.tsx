import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AccountCard } from "@/components/account/account-card";
import { DeleteAccountRow } from "@/components/account/delete-account-row";
import { SignOutRow } from "@/components/account/sign-out-row";
import { DownloadsSection } from "@/components/downloads/downloads-section";
import { RowGroup } from "@/components/layout/row-group";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import { SectionHeader } from "@/components/layout/section-header";
import { TabHeader } from "@/components/layout/tab-header";
import { MembershipRow } from "@/components/membership/membership-row";
import { MenuRow } from "@/components/settings/menu-row";
import { SettingsList } from "@/components/settings/settings-list";
import { useSession } from "@/hooks/account/useSession";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = useSession();

  return (
    <Screen header={<TabHeader title={t("common.tabs.Me")} />}>
      <ScrollContent>
        <AccountCard />
        <RowGroup>
          <MembershipRow />
          <MenuRow icon="history" title={t("history.title")} onPress={() => navigation.navigate("History")} />
        </RowGroup>
        <DownloadsSection />
        <View>
          <SectionHeader title={t("settings.title")} />
          <SettingsList />
        </View>
        <RowGroup>
          <MenuRow icon="information-outline" title={t("about.title")} onPress={() => navigation.navigate("About")} />
          {status !== "guest" && <SignOutRow />}
          {status === "signed-in" && <DeleteAccountRow />}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
