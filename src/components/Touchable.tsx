import { clsx } from 'clsx';
import { useContext, useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { FocusScopeContext } from './accessibility/FocusScope';
import { useTabIndex } from './accessibility/InertRegion';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader says. It contains the visible text, which is also its default. */
  label?: string;
}

/** The base of every control: at least 56 pt, labelled, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  className,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const ref = useRef<View>(null);
  const scope = useContext(FocusScopeContext);
  const tabIndex = useTabIndex();
  return (
    <Pressable
      ref={ref}
      role={role}
      tabIndex={disabled ? -1 : tabIndex}
      aria-label={label}
      disabled={disabled}
      className={clsx(
        'min-h-14 min-w-14 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      onPress={event => {
        scope?.setPressedControl(ref);
        onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}
