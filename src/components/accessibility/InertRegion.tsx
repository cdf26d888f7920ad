import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

const InertContext = createContext(false);

/** Whether an overlay or another screen covers the calling component. */
export function useIsInert(): boolean {
  return useContext(InertContext);
}

/** `aria-hidden` stops only screen readers: a hardware keyboard would still operate a covered control. */
export function useTabIndex(): 0 | -1 {
  return useIsInert() ? -1 : 0;
}

/** Fills its parent. While `isInert`, screen readers and keyboards skip `children`. */
export function InertRegion({
  isInert,
  children,
}: PropsWithChildren<{ isInert: boolean }>): ReactElement {
  const isParentInert = useIsInert();
  return (
    <InertContext value={isInert || isParentInert}>
      <View
        aria-hidden={isInert}
        testID={isInert ? 'inert-region' : undefined}
        // Fabric would flatten this view while it is not hidden, and move its children on each change.
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
    </InertContext>
  );
}
