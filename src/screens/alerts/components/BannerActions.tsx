import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useViewport } from '../../../components/use-viewport';

const MAX_NARROW_WIDTH_PT = 600;

/** Puts a banner's buttons below its text on a narrow window, where they would squeeze it. */
export function BannerActions({ children }: PropsWithChildren): ReactElement {
  const isNarrow = useViewport().width <= MAX_NARROW_WIDTH_PT;
  return (
    <View className={clsx('flex-row flex-wrap gap-2', isNarrow && 'w-full')}>
      {children}
    </View>
  );
}
