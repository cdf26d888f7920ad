import { useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '../store/services-context';
import { useAppSelector } from '../store/hooks';

const METER_FLOOR_DBFS = -66;
const METER_CEILING_DBFS = -12;
const SMOOTHING_DURATION_MS = 100;

/** From 0 to 1. */
export function convertToMeterLevel(levelDbfs: number): number {
  const fraction =
    (levelDbfs - METER_FLOOR_DBFS) / (METER_CEILING_DBFS - METER_FLOOR_DBFS);
  return Math.min(1, Math.max(0, fraction));
}

/** The microphone level from 0 to 1, as a shared value: it changes without a render. */
export function useInputLevel(isActive = true): SharedValue<number> {
  const { microphone } = useServices();
  const isForeground = useAppSelector(state => state.app.isForeground);
  const level = useSharedValue(0);

  useEffect(() => {
    level.set(0);
    if (!isActive || !isForeground) {
      return undefined;
    }
    return microphone.on('chunk', ({ levelDbfs }) => {
      level.set(
        withTiming(convertToMeterLevel(levelDbfs), {
          duration: SMOOTHING_DURATION_MS,
        }),
      );
    });
  }, [isActive, isForeground, level, microphone]);

  return level;
}
