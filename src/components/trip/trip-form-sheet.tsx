import { useRef, type ReactNode } from "react";
import { FormSheet, type SheetForm } from "../form/form-sheet";
import { TripForm, type TripFormProps } from "./trip-form";

interface Props extends TripFormProps {
  isVisible: boolean;
  title: string;
  banner?: ReactNode;
}

export function TripFormSheet({ isVisible, title, banner, ...formProps }: Props): ReactNode {
  const formRef = useRef<SheetForm>(null);
  return (
    <FormSheet isVisible={isVisible} title={title} formRef={formRef}>
      {banner}
      <TripForm ref={formRef} {...formProps} />
    </FormSheet>
  );
}
