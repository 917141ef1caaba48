import { useRef, type ReactNode } from "react";
import { ModalSheet } from "../layout/modal-sheet";
import type { SheetForm } from "./sheet-form";
import { TripForm, type TripFormProps } from "./trip-form";

interface Props extends TripFormProps {
  isVisible: boolean;
  title: string;
}

export function TripFormSheet({ isVisible, title, ...formProps }: Props): ReactNode {
  const formRef = useRef<SheetForm>(null);
  return (
    <ModalSheet isVisible={isVisible} title={title} onDismiss={() => formRef.current?.requestClose()}>
      <TripForm ref={formRef} {...formProps} />
    </ModalSheet>
  );
}
