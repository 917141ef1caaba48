import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "@/hooks/app/useRunAction";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { ConfirmDialog } from "../form/confirm-dialog";
import { Icon } from "../layout/icon";
import { ListRow } from "../layout/list-row";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [hasUnsyncedChanges, setHasUnsyncedChanges] = useState(false);

  async function openDialog(): Promise<void> {
    setHasUnsyncedChanges(await auth.hasUnsyncedChanges());
    setIsDialogVisible(true);
  }

  async function signOut(): Promise<void> {
    setIsDialogVisible(false);
    await auth.signOut();
    showSnackbar({ text: t("account.signedOut") });
  }

  return (
    <>
      <ListRow
        title={t("account.signOut")}
        leading={<Icon name="logout" color="primary" />}
        onPress={() => runAction(openDialog())}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("account.signOutTitle")}
        message={t(hasUnsyncedChanges ? "account.signOutUnsyncedMessage" : "account.signOutMessage")}
        confirmLabel={t(hasUnsyncedChanges ? "account.signOutAnyway" : "account.signOutConfirm")}
        onConfirm={() => runAction(signOut())}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
