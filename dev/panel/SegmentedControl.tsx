import type { ReactElement } from 'react';

type Props<Value> = {
  label: string;
  options: { value: NoInfer<Value>; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <div role="radiogroup" aria-label={label} className="dev-field">
      <span>{label}</span>
      <div className="dev-segments">
        {options.map((option) => (
          <label key={option.value}>
            <input
              type="radio"
              className="dev-overlay-input"
              name={label}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </div>
  );
}
