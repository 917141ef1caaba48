import { useRef, type ReactNode } from "react";
import { FormSheet, type SheetForm } from "../form/form-sheet";
import { TripForm, type TripFormProps } from "./trip-form";

interface Props extends TripFormProps {
  isVisible: boolean;
  title: string;
}

export function TripFormSheet({ isVisible, title, ...formProps }: Props): ReactNode {
  const formRef = useRef<SheetForm>(null);
  return (
    <FormSheet isVisible={isVisible} title={title} formRef={formRef}>
      <TripForm ref={formRef} {...formProps} />
    </FormSheet>
  );
}
