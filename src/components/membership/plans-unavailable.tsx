import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/hooks/account/useSession";
import { useSignInAction } from "@/hooks/account/useSignInAction";
import { TextButton } from "../form/text-button";
import { IconCircle } from "../layout/icon-circle";
import { ListRow } from "../layout/list-row";
import { RowGroup } from "../layout/row-group";

export function PlansUnavailable(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signInAction = useSignInAction();
  return (
    <RowGroup>
      <ListRow
        title={t("membership.unavailableTitle")}
        caption={t("membership.unavailableMessage")}
        leading={<IconCircle icon="store-clock-outline" size={48} />}
      />
      {session.status !== "signed-in" && <TextButton {...signInAction} label={t("membership.signInToRestore")} />}
    </RowGroup>
  );
}
