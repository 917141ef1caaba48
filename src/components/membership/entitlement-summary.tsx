import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "@/hooks/membership/useMembership";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";
import { UnlockedAreaRow } from "./unlocked-area-row";

export function EntitlementSummary(): ReactNode {
  const { t } = useTranslation();
  const { isMember, expiryDate, areaIds } = useMembership();
  if (!expiryDate && areaIds.length === 0) return null;

  return (
    <RowGroup>
      {expiryDate && isMember && (
        <ListRow
          title={t("membership.memberTitle")}
          caption={t("membership.memberUntil", { date: expiryDate })}
          leading={<IconCircle icon="check-decagram" color="onPrimary" backgroundColor="primary" />}
        />
      )}
      {expiryDate && !isMember && (
        <ListRow
          title={t("membership.endedTitle")}
          caption={t("membership.endedOn", { date: expiryDate })}
          leading={<IconCircle icon="timer-sand-complete" color="onSurfaceVariant" backgroundColor="surfaceVariant" />}
        />
      )}
      {areaIds.map((areaId) => (
        <UnlockedAreaRow key={areaId} areaId={areaId} />
      ))}
    </RowGroup>
  );
}
