import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode, RefObject } from "react";
import { ModalSheet } from "../layout/modal-sheet";

export interface SheetForm {
  /** Saves the input, or asks before discarding it. */
  requestClose: () => void;
}

interface Props {
  isVisible: boolean;
  title: string;
  formRef: RefObject<SheetForm | null>;
  children: ReactNode;
}

/** Passes every dismissal to the form inside it, the back swipe of iOS included, so that no input is lost. */
export function FormSheet({ isVisible, title, formRef, children }: Props): ReactNode {
  const requestClose = (): void => formRef.current?.requestClose();
  usePreventRemove(isVisible, requestClose);
  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={requestClose}>
      {children}
    </ModalSheet>
  );
}
