import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const SWITCH_WIDTH_PT = 60;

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
      <RowContent {...content} accessoryWidthPt={SWITCH_WIDTH_PT} />
      <View
        className={clsx(
          'h-9 justify-center rounded-full border-2',
          isOn
            ? 'items-end border-primary bg-primary px-0.5'
            : 'items-start border-control-border bg-control px-1',
        )}
        style={{ width: SWITCH_WIDTH_PT }}
      >
        <View
          className={clsx(
            'rounded-full',
            isOn ? 'h-7 w-7 bg-on-primary' : 'h-6 w-6 bg-control-border',
          )}
        />
      </View>
    </Touchable>
  );
}
