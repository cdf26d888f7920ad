import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader says. It contains the visible text. */
  label: string;
}

/** The base of every control: at least 56 pt, labelled, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx(
        'min-h-14 min-w-14 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
