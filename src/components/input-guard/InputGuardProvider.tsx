import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useServices } from '../../store/services-context';
import { InputGuard } from './input-guard';

const InputGuardContext = createContext<InputGuard | null>(null);

export function InputGuardProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [guard] = useState(() => new InputGuard(clock));
  return <InputGuardContext value={guard}>{children}</InputGuardContext>;
}

export function useInputGuard(): InputGuard {
  const guard = useContext(InputGuardContext);
  if (guard === null) {
    throw new Error('useInputGuard requires an InputGuardProvider');
  }
  return guard;
}

/** For a component that moves other controls when it mounts, unmounts or changes `layoutKey`. */
export function useLayoutShift(layoutKey?: unknown): void {
  const guard = useInputGuard();
  useLayoutEffect(() => {
    guard.reportLayoutShift();
    return () => guard.reportLayoutShift();
  }, [guard, layoutKey]);
}
