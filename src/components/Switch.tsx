import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const APPEARANCES = {
  off: {
    track: 'items-start border-control-border bg-control px-1',
    thumb: 'h-6 w-6 bg-control-border',
  },
  on: {
    track: 'items-end border-primary bg-primary px-0.5',
    thumb: 'h-7 w-7 bg-on-primary',
  },
  onPrimary: {
    track: 'items-end border-on-primary bg-primary px-0.5',
    thumb: 'h-7 w-7 bg-on-primary',
  },
  inactive: {
    track: 'items-end border-control-border bg-control-border px-0.5',
    thumb: 'h-7 w-7 bg-card',
  },
};

interface SwitchProps {
  isOn: boolean;
  /** How it looks while on: `onPrimary` on a card of the accent color, `inactive` while it has no effect. */
  variant?: 'on' | 'onPrimary' | 'inactive';
}

/** The drawing of a switch. The surrounding `Touchable` has the role and the state. */
export function Switch({ isOn, variant = 'on' }: SwitchProps): ReactElement {
  const { track, thumb } = APPEARANCES[isOn ? variant : 'off'];
  return (
    <View
      className={clsx(
        'h-9 w-[60px] justify-center rounded-full border-2',
        track,
      )}
    >
      <View className={clsx('rounded-full', thumb)} />
    </View>
  );
}
