import type { ReactElement } from 'react';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

interface ToggleRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function ToggleRow({
  isOn,
  onChange,
  disabled,
  ...content
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={content.label}
      accessibilityHint={content.description}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      <Switch isOn={isOn} />
    </Touchable>
  );
}
