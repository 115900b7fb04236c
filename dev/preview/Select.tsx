import type { ReactElement } from 'react';

export interface SelectOption<Value> {
  label: string;
  value: Value;
}

interface SelectProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled drop-down list over any JSON values. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const json = JSON.stringify(value);
  const isListed = options.some(
    option => JSON.stringify(option.value) === json,
  );
  return (
    <label className="control">
      {label}
      <select
        value={json}
        onChange={({ target }) => onChange(JSON.parse(target.value) as Value)}
      >
        {!isListed && <option>{json}</option>}
        {options.map(option => (
          <option key={option.label} value={JSON.stringify(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
