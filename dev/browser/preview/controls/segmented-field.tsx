import type { ReactNode } from "react";
import type { Option } from "./option";

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedField<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <div className="panel-field" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="panel-segments">
        {options.map((option) => (
          <label key={option.label}>
            <input type="radio" name={label} checked={option.value === value} onChange={() => onChange(option.value)} />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}
