import Slider from '@react-native-community/slider';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type GestureResponderEvent,
} from 'react-native';
import { useGuardedPress } from '../../../components/input-guard/use-guarded-press';
import { useOutline } from '../../../theme/use-outline';

const THUMB_DIAMETER_PT = 32;
const TOUCH_HEIGHT_PT = 56;
const NATIVE_HEIGHT_PT = 40;

export interface SliderRange {
  minimum: number;
  maximum: number;
  step: number;
}

interface SliderTrackProps {
  range: SliderRange;
  value: number;
  onDrag(value: number): void;
}

const styles = StyleSheet.create({
  // The library fixes the native view's height on iOS, so only a transform enlarges its touch area.
  // On Android the row direction stretches the native view to this height.
  nativeSlider: {
    flexDirection: 'row',
    height: NATIVE_HEIGHT_PT,
    transform: [{ scaleY: TOUCH_HEIGHT_PT / NATIVE_HEIGHT_PT }],
  },
});

/**
 * A transparent native slider handles the touches. The track is drawn beneath
 * it, because the native one has a fixed height and cannot fill from its center.
 */
export function SliderTrack({
  range: { minimum, maximum, step },
  value,
  onDrag,
}: SliderTrackProps): ReactElement {
  const outline = useOutline();
  const { beginPress, endPress } = useGuardedPress({ isRepeatable: true });
  const isTouchIgnoredRef = useRef(false);
  const [gestureCount, setGestureCount] = useState(0);

  /** Returns false, which leaves the touch to the native slider. */
  function applyInputGuard(event: GestureResponderEvent): boolean {
    beginPress(event);
    isTouchIgnoredRef.current = !endPress();
    return false;
  }

  function handleValueChange(newValue: number): void {
    if (!isTouchIgnoredRef.current) {
      onDrag(newValue);
    }
  }

  const convertToPercent = (distance: number): DimensionValue =>
    `${(100 * distance) / (maximum - minimum)}%`;

  return (
    <View
      aria-hidden
      className="h-14 justify-center"
      onStartShouldSetResponderCapture={applyInputGuard}
    >
      <View
        className="absolute inset-x-0 h-2.5 rounded-full bg-control"
        style={outline}
      />
      <View className="absolute inset-x-4 h-14 justify-center">
        <View
          className={clsx(
            'absolute h-2.5 rounded-full bg-primary',
            minimum === 0 && '-ml-4',
          )}
          style={{
            left: convertToPercent(Math.min(value, 0) - minimum),
            right: convertToPercent(maximum - Math.max(value, 0)),
          }}
        />
        <View
          className="absolute -ml-4 h-8 w-8 rounded-full border-[3px] border-primary bg-white"
          style={{ left: convertToPercent(value - minimum) }}
        />
      </View>
      <Slider
        // The native thumb stays where the finger left it, even if `value` did not follow.
        key={gestureCount}
        style={styles.nativeSlider}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        value={value}
        onValueChange={handleValueChange}
        onSlidingComplete={() => setGestureCount(count => count + 1)}
        thumbSize={THUMB_DIAMETER_PT}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
      />
    </View>
  );
}
