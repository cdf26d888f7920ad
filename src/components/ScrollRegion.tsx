import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTabIndex } from './accessibility/InertRegion';

/** A scroll view that a hardware keyboard can reach even if it holds only text. */
export function ScrollRegion(scrollViewProps: ScrollViewProps): ReactElement {
  const tabIndex = useTabIndex();
  return (
    <ScrollView
      focusable={tabIndex === 0}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
