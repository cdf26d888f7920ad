import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SliderTrack, type SliderRange } from './SliderTrack';
import { StepButton, type StepControl } from './StepButton';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps {
  label: string;
  /** In integers: native accessibility values have no fraction. */
  range: SliderRange;
  value: number;
  valueText: string;
  decrement: StepControl;
  increment: StepControl;
  onChange(value: number): void;
  /** Replaces `onChange` for drags. */
  onDrag?(value: number): void;
}

/** A labelled slider between two step buttons. `children` go below it. */
export function SliderRow({
  label,
  range,
  value,
  valueText,
  decrement,
  increment,
  onChange,
  onDrag = onChange,
  children,
}: PropsWithChildren<SliderRowProps>): ReactElement {
  const decrementValue = () => onChange(value - range.step);
  const incrementValue = () => onChange(value + range.step);
  return (
    <View className="gap-1 px-4 py-2.5">
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" color="primaryText">
          {valueText}
        </AppText>
      </View>
      <View className="flex-row items-center gap-3">
        <StepButton
          {...decrement}
          disabled={value <= range.minimum}
          onPress={decrementValue}
        />
        <View
          accessible
          // iOS derives the adjustable trait from this role, but not from role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={range.minimum}
          aria-valuemax={range.maximum}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment'
              ? incrementValue()
              : decrementValue()
          }
          className="flex-1"
        >
          <SliderTrack range={range} value={value} onDrag={onDrag} />
        </View>
        <StepButton
          {...increment}
          disabled={value >= range.maximum}
          onPress={incrementValue}
        />
      </View>
      {children}
    </View>
  );
}
