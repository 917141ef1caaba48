import type { ReactNode } from "react";

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchField({ label, isChecked, onChange }: Props): ReactNode {
  return (
    <label className="panel-switch">
      <input type="checkbox" role="switch" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
