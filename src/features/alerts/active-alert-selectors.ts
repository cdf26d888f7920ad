import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/types';
import { selectSounds } from './alert-selectors';
import type { SoundId } from './sound';
import { getRule, isUrgentSound } from './sound-rules';

const KEEP_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** The alerts that repeat until acknowledged, alarms first. */
export const selectPersistentAlerts = createSelector(
  [
    ({ alerts }: RootState) => alerts.active.alarms,
    ({ alerts }: RootState) => alerts.active.banners,
  ],
  (alarms, banners) => [
    ...alarms,
    ...banners.filter(({ isPersistent }) => isPersistent),
  ],
  KEEP_EQUAL_RESULT,
);

/** The persistent alerts without the tests. */
export const selectPendingAlerts = createSelector(
  [selectPersistentAlerts],
  alerts => alerts.filter(({ isTest }) => !isTest),
  KEEP_EQUAL_RESULT,
);

/** The sounds that are set to wake a sleeper now. */
export const selectWakingSounds = createSelector(
  [
    (state: RootState) => selectSounds(state),
    ({ alerts }: RootState) => alerts.settings.rules,
    ({ alerts }: RootState) => alerts.active.snoozeEndEpochsMs,
  ],
  (sounds, rules, snoozeEndEpochsMs) =>
    sounds.filter(({ type }) => {
      const rule = getRule(rules, type);
      const isActive = rule.enabled && snoozeEndEpochsMs[type] === undefined;
      return (
        isActive && isUrgentSound(type, rule) && (rule.vibrate || rule.flash)
      );
    }),
);

export function selectSnoozeEndEpochMs(
  { alerts }: RootState,
  type: SoundId,
): number | undefined {
  return alerts.active.snoozeEndEpochsMs[type];
}
