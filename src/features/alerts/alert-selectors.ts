import { createSelector } from '@reduxjs/toolkit';
import type { SoundType } from '../../audio/sounds/sound-classifier';
import { convertToSound } from './custom-sounds/custom-sound';
import { selectCustomSounds } from './custom-sounds/custom-sound-selectors';
import type { Detection } from './detection-repository';
import type { RootState } from '../../store/types';
import { getProblem, type MonitoringProblem } from './monitoring-slice';
import type { Sound, SoundId } from './sound';
import { SOUND_CATALOG } from './sound-catalog';
import { getRule, type SoundRule } from './sound-rules';

const BUILT_IN_SOUNDS: Sound[] = Object.keys(SOUND_CATALOG).map(type => ({
  type: type as SoundType,
}));

export type MonitoringStatus =
  | 'off'
  | 'starting'
  | 'listening'
  | MonitoringProblem;

/** What the settings and the permission ask for, whatever the microphone delivers. */
export function selectMonitoringMode({
  alerts,
  preferences,
  permissions,
}: RootState): 'loading' | 'off' | 'denied' | 'on' {
  if (!alerts.monitoring.areSettingsLoaded) {
    return 'loading';
  }
  if (!preferences.alertsEnabled) {
    return 'off';
  }
  return permissions.microphone === 'granted' ? 'on' : 'denied';
}

function selectProblem({ alerts }: RootState): MonitoringProblem | null {
  return getProblem(alerts.monitoring);
}

/** The problem that the user has not acknowledged yet. */
export function selectWarning(state: RootState): MonitoringProblem | null {
  return state.alerts.monitoring.acknowledgedProblem === null
    ? selectProblem(state)
    : null;
}

/** `listening` only while audio is arriving. */
export function selectMonitoringStatus(state: RootState): MonitoringStatus {
  if (!state.preferences.alertsEnabled) {
    return 'off';
  }
  const { isAudioArriving } = state.alerts.monitoring;
  return selectProblem(state) ?? (isAudioArriving ? 'listening' : 'starting');
}

/** Every sound that has a rule, in display order. */
export const selectSounds = createSelector(
  [selectCustomSounds],
  (customSounds): Sound[] => [
    ...BUILT_IN_SOUNDS,
    ...customSounds.map(convertToSound),
  ],
);

export function selectRule({ alerts }: RootState, type: SoundId): SoundRule {
  return getRule(alerts.settings.rules, type);
}

export function selectEnabledTypeCount(state: RootState): number {
  return selectSounds(state).filter(
    ({ type }) => selectRule(state, type).enabled,
  ).length;
}

export function selectDetections({ alerts }: RootState): Detection[] {
  return alerts.log.detections;
}
