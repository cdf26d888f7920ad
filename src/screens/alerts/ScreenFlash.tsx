import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useLayoutShift } from '../../components/input-guard/InputGuardProvider';
import {
  FLASH_DURATION_MS,
  FLASH_PHASE_MS,
  selectIsScreenFlashing,
} from '../../features/alerts/screen-flash';
import { useAppSelector } from '../../store/hooks';

function FlashSequence(): ReactElement {
  // The flash is the alert itself, so Reduce Motion makes it one slow flash instead of none.
  const phaseCount = useReducedMotion()
    ? 2
    : FLASH_DURATION_MS / FLASH_PHASE_MS;
  useLayoutShift();
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(
      withTiming(phaseCount, {
        duration: FLASH_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [phase, phaseCount]);
  const blackLayerStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.floor(phase.get()), phaseCount - 1) % 2,
  }));

  return (
    <View
      aria-hidden
      testID="screen-flash"
      // A tap must not reach a control that the flash hides.
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 bg-white"
    >
      <Animated.View style={[StyleSheet.absoluteFill, blackLayerStyle]}>
        <View className="flex-1 bg-black" />
      </Animated.View>
    </View>
  );
}

export function ScreenFlash(): ReactElement | null {
  const isFlashing = useAppSelector(selectIsScreenFlashing);
  return isFlashing ? <FlashSequence /> : null;
}
