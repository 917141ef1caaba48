import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { TextButton } from "../form/text-button";
import { RowGroup } from "../layout/row-group";
import { EmptyState } from "../status/empty-state";

export function PlansUnavailable(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signInAction = useSignInAction();
  return (
    <RowGroup>
      <EmptyState
        icon="store-clock-outline"
        title={t("membership.unavailableTitle")}
        message={t("membership.unavailableMessage")}
      />
      {session.status !== "signed-in" && <TextButton {...signInAction} label={t("membership.signInToRestore")} />}
    </RowGroup>
  );
}
