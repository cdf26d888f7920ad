import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useOutline } from '../theme/use-outline';

export function Card({
  className,
  ...viewProps
}: Omit<ViewProps, 'style'>): ReactElement {
  const outline = useOutline();
  return (
    <View
      className={clsx('overflow-hidden rounded-card bg-card', className)}
      style={outline}
      {...viewProps}
    />
  );
}
