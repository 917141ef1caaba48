import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DriveDestination } from "@/domain/drive/drive-session";
import { ModalSheet } from "../layout/modal-sheet";
import { DestinationPicker } from "./destination-picker";

interface Props {
  isVisible: boolean;
  hasDestination: boolean;
  onChange: (destination: DriveDestination | null) => void;
  onDismiss: () => void;
}

export function DestinationSheet({ isVisible, hasDestination, onChange, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();

  function changeDestination(destination: DriveDestination | null): void {
    onChange(destination);
    onDismiss();
  }

  return (
    <ModalSheet isVisible={isVisible} title={t("drive.destination.title")} onDismiss={onDismiss}>
      <DestinationPicker hasDestination={hasDestination} onChange={changeDestination} />
    </ModalSheet>
  );
}
