import type { ReactNode } from "react";
import type { Option } from "./option";

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Shown while `value` is not one of `options`. */
  placeholder?: string;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ label, options, value, placeholder, onChange }: Props<Value>): ReactNode {
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <label className="panel-field">
      <span>{label}</span>
      <select value={selectedIndex} onChange={(event) => selectOption(Number(event.target.value))}>
        {selectedIndex === -1 && <option value={-1}>{placeholder}</option>}
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
