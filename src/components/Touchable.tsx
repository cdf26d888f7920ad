import { clsx } from 'clsx';
import { useContext, useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { FocusScopeContext } from './accessibility/FocusScope';
import { useTabIndex } from './accessibility/InertRegion';
import { useGuardedPress } from './input-guard/use-guarded-press';

export interface TouchableProps extends Omit<PressableProps, 'aria-label'> {
  /** What a screen reader says. It contains the visible text, which is also its default. */
  label?: string;
  /** Identifies the action for the input guard, if `label` also changes for other reasons. */
  actionKey?: string;
  /** A stepper, which acts on every one of several quick taps. */
  isRepeatable?: boolean;
}

/** The base of every control: at least 56 pt, labelled, dimmed while pressed, and guarded against stray taps. */
export function Touchable({
  label,
  actionKey = label,
  isRepeatable,
  role = 'button',
  disabled,
  className,
  onPress,
  onPressIn,
  ...pressableProps
}: TouchableProps): ReactElement {
  const ref = useRef<View>(null);
  const scope = useContext(FocusScopeContext);
  const tabIndex = useTabIndex();
  const { beginPress, endPress } = useGuardedPress({
    actionKey,
    isDisabled: disabled === true,
    isRepeatable,
  });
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
      onPressIn={event => {
        beginPress(event);
        onPressIn?.(event);
      }}
      onPress={event => {
        if (endPress()) {
          scope?.setPressedControl(ref);
          onPress?.(event);
        }
      }}
      {...pressableProps}
    />
  );
}
