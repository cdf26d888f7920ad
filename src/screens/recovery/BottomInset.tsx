import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a screen outside the navigator clear of the home indicator. */
export function BottomInset({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      {children}
    </View>
  );
}
