import { clsx } from "clsx";
import type { ReactNode } from "react";

interface Props {
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onClick: () => void;
}

export function Button({ label, isPrimary, isDisabled, onClick }: Props): ReactNode {
  return (
    <button
      type="button"
      className={clsx("panel-button", isPrimary && "primary")}
      disabled={isDisabled}
      onClick={onClick}
    >
      {label}
    </button>
  );
}
