import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { AppText } from "../layout/app-text";
import { ModalSheet } from "../layout/modal-sheet";
import { Button } from "./button";
import { ButtonRow } from "./button-row";

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** For an action that is itself a cancellation, where "Cancel" would be ambiguous. */
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={onCancel}>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <Button variant="outlined" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
