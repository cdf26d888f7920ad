import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { FocusScope } from '../components/accessibility/FocusScope';
import { InertRegion } from '../components/accessibility/InertRegion';

function RouteRegion({ children }: PropsWithChildren): ReactElement {
  return <InertRegion isInert={!useIsFocused()}>{children}</InertRegion>;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <RouteRegion>
      <FocusScope>{children}</FocusScope>
    </RouteRegion>
  );
}

/** The `layout` of a nested navigator, whose screens manage the focus themselves. */
export function renderNavigatorLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <RouteRegion>{children}</RouteRegion>;
}
