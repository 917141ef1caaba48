import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useMembership } from "@/hooks/membership/useMembership";
import { MenuRow } from "../settings/menu-row";

export function MembershipRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isMember, expiryDate, areaIds } = useMembership();

  function getSummary(): string {
    if (expiryDate && isMember) return t("membership.summary.until", { date: expiryDate });
    if (areaIds.length > 0) return t("membership.summary.areas", { count: areaIds.length });
    return t(expiryDate ? "membership.summary.ended" : "membership.summary.none");
  }

  return (
    <MenuRow
      icon="ticket-confirmation-outline"
      title={t("membership.title")}
      value={getSummary()}
      onPress={() => navigation.navigate("Membership")}
    />
  );
}
