import { useId, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useServices } from '../../store/services-context';
import { useIsInert } from '../accessibility/InertRegion';
import type { Tap } from './input-guard';
import { useInputGuard } from './InputGuardProvider';

interface GuardedPressOptions {
  /** Changes when the control's action changes. */
  actionKey?: string;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

interface GuardedPress {
  /** Call it when a finger goes down. */
  beginPress(event: GestureResponderEvent): void;
  /** Returns whether the control should act. A press that no finger began always acts. */
  endPress(): boolean;
}

/** Applies the input guard to one control. `Touchable` uses it. */
export function useGuardedPress({
  actionKey,
  isDisabled = false,
  isRepeatable = false,
}: GuardedPressOptions): GuardedPress {
  const guard = useInputGuard();
  const { clock, screenReader } = useServices();
  const controlId = useId();
  const isInert = useIsInert();
  const changedMsRef = useRef(0);
  const pressRef = useRef<{ tap: Tap; isIgnored: boolean; actionKey?: string }>(
    null,
  );

  // A stepper's label and its limits change with each step.
  const stateKey = isRepeatable ? null : `${isDisabled} ${actionKey}`;
  useLayoutEffect(() => {
    changedMsRef.current = clock.getMonotonicMs();
  }, [clock, isInert, stateKey]);

  return {
    beginPress({ nativeEvent: { pageX, pageY } }) {
      const tap = { controlId, isRepeatable, pageX, pageY };
      const isIgnored = guard.shouldIgnoreTap(tap, changedMsRef.current);
      pressRef.current = { tap, isIgnored, actionKey };
    },
    endPress() {
      const press = pressRef.current;
      pressRef.current = null;
      // VoiceOver activates a control with a synthesized touch.
      if (press === null || screenReader.isEnabled()) {
        return true;
      }
      if (press.isIgnored || (!isRepeatable && press.actionKey !== actionKey)) {
        return false;
      }
      guard.recordTap(press.tap);
      return true;
    },
  };
}
