import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/api/errors";
import { getErrorText } from "@/hooks/app/error-text";
import { useServices } from "@/hooks/app/useServices";
import { useSnackbar } from "@/hooks/app/useSnackbar";
import { Button } from "../form/button";
import { ButtonRow } from "../form/button-row";
import { ErrorText } from "../form/error-text";
import { AppText } from "../layout/app-text";
import { Icon } from "../layout/icon";
import { IconList } from "../layout/icon-list";
import { ListRow } from "../layout/list-row";
import { ModalSheet } from "../layout/modal-sheet";
import { Banner } from "../status/banner";

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: auth.deleteAccount,
    onError(error) {
      // An expired session removes this row with its sheet, which must not look like a success.
      if (hasErrorCode(error, "unauthorized")) showSnackbar({ text: t("account.deletion.needsSignIn") });
    },
  });

  function openSheet(): void {
    deletion.reset();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    if (!deletion.isPending) setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        title={t("account.deletion.action")}
        titleColor="error"
        leading={<Icon name="account-remove-outline" color="error" />}
        onPress={openSheet}
      />
      <ModalSheet isVisible={isSheetVisible} title={t("account.deletion.title")} onDismiss={closeSheet}>
        <AppText color="onSurfaceVariant">{t("account.deletion.message")}</AppText>
        <IconList
          items={[
            { icon: "bag-suitcase-outline", text: t("account.deletion.trips") },
            { icon: "history", text: t("account.deletion.history") },
            { icon: "ticket-confirmation-outline", text: t("account.deletion.access") },
          ]}
        />
        <Banner tone="warning" icon="alert-outline" message={t("account.deletion.noRefund")} />
        {deletion.error && <ErrorText message={getErrorText(t, deletion.error)} />}
        <ButtonRow>
          <Button variant="outlined" label={t("common.cancel")} isDisabled={deletion.isPending} onPress={closeSheet} />
          <Button
            variant="destructive"
            label={t("account.deletion.confirm")}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </ButtonRow>
      </ModalSheet>
    </>
  );
}
