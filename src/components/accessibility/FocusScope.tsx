import {
  createContext,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from '../../store/services-context';
import { useIsInert } from './InertRegion';

/** Outlasts a screen transition, at whose end the platform sets the focus itself. */
export const FOCUS_DELAY_MS = 500;

interface FocusTargets {
  /** A callback ref. */
  setInitialTarget(view: HostInstance | null): void;
  setPressedControl(controlRef: RefObject<HostInstance | null>): void;
}

export const FocusScopeContext = createContext<FocusTargets | null>(null);

/**
 * Wraps a screen or an overlay. Whenever it comes to the front, the screen
 * reader moves to the control last pressed in it, or else to its initial
 * target, which is usually a `ScopeHeading`.
 */
export function FocusScope({ children }: PropsWithChildren): ReactElement {
  const { clock, screenReader } = useServices();
  const isInert = useIsInert();
  const initialTargetRef = useRef<HostInstance>(null);
  // Holds the control's own ref, which React clears when the control unmounts.
  const pressedControlRef = useRef<RefObject<HostInstance | null>>(null);

  useEffect(() => {
    if (isInert) {
      return undefined;
    }
    const openerRef = pressedControlRef.current;
    pressedControlRef.current = null;
    return clock.setTimeout(() => {
      const target = openerRef?.current ?? initialTargetRef.current;
      if (target !== null) {
        screenReader.moveFocus(target);
      }
    }, FOCUS_DELAY_MS);
  }, [clock, screenReader, isInert]);

  const targets = useMemo<FocusTargets>(
    () => ({
      setInitialTarget(view) {
        initialTargetRef.current = view;
      },
      setPressedControl(controlRef) {
        pressedControlRef.current = controlRef;
      },
    }),
    [],
  );
  return <FocusScopeContext value={targets}>{children}</FocusScopeContext>;
}
