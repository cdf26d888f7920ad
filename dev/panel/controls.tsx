import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { Preview } from '../preview';

export interface PanelProps {
  preview: Preview;
}

export function ControlGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface CheckboxProps {
  label: string;
  initialValue?: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  initialValue = false,
  onChange,
}: CheckboxProps): ReactElement {
  const [isChecked, setIsChecked] = useState(initialValue);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => {
          setIsChecked(target.checked);
          onChange(target.checked);
        }}
      />
      {label}
    </label>
  );
}

interface ParameterSelectProps {
  label: string;
  name: string;
  values: string[];
}

/** Reloads the preview with another value of the URL parameter `name`. */
export function ParameterSelect({
  label,
  name,
  values,
}: ParameterSelectProps): ReactElement {
  const parameters = new URLSearchParams(location.search);

  function reloadWithValue(value: string): void {
    parameters.delete(name);
    if (value !== '') {
      parameters.set(name, value);
    }
    location.search = parameters.toString();
  }

  return (
    <label>
      {label}
      <select
        defaultValue={parameters.get(name) ?? ''}
        onChange={({ target }) => reloadWithValue(target.value)}
      >
        <option value="">default</option>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
