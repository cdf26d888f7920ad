import { createSelector } from '@reduxjs/toolkit';
import {
  SoundMatcher,
  type SoundMatch,
} from '../../../audio/custom-sounds/sound-matcher';
import type { Unsubscribe } from '../../../services/events';
import { listenForChange } from '../../../store/listen-for-change';
import type { AppThunk, FeatureApi, RootState } from '../../../store/types';
import { selectMonitoringMode, selectRule } from '../alert-selectors';
import { testAlert } from '../alert-thunks';
import type { CustomSoundId } from '../sound';
import { customSoundMatched } from '../sound-events';
import { getRule } from '../sound-rules';
import { convertToSound } from './custom-sound';
import {
  selectCustomSound,
  selectCustomSounds,
  selectIsRecording,
  selectTrialSoundId,
} from './custom-sound-selectors';
import { trialMatched } from './enrollment-slice';

function selectIsMonitoring(state: RootState): boolean {
  return selectMonitoringMode(state) === 'on' && !selectIsRecording(state);
}

/** Excludes disabled sounds, so that their scores cannot suppress the match of an enabled one. */
const selectMatcherSounds = createSelector(
  [
    selectCustomSounds,
    (state: RootState) => state.alerts.settings.rules,
    selectIsMonitoring,
    selectTrialSoundId,
  ],
  (sounds, rules, isMonitoring, trialSoundId) =>
    sounds
      .filter(
        ({ id }) =>
          id === trialSoundId || (isMonitoring && getRule(rules, id).enabled),
      )
      .map(({ id, template }) => ({
        id,
        template,
        minConfidence: getRule(rules, id).minConfidence,
      })),
);

/** A trial raises the real alert, or a test alert if the sound cannot alert now. */
function reportMatch({
  id,
  confidence,
  audioAgeMs,
}: SoundMatch<CustomSoundId>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const customSound = selectCustomSound(state, id);
    if (customSound === undefined) {
      return;
    }
    const sound = convertToSound(customSound);
    const isTrial = id === selectTrialSoundId(state);
    if (isTrial) {
      dispatch(trialMatched());
    }
    if (selectIsMonitoring(state) && selectRule(state, id).enabled) {
      dispatch(
        customSoundMatched({ ...sound, type: id, confidence, audioAgeMs }),
      );
    } else if (isTrial) {
      dispatch(testAlert(sound));
    }
  };
}

/** Runs the matcher on the shared capture while there is a sound to match. */
export function registerMatching(api: FeatureApi): void {
  const { dispatch, getState, context } = api;
  let stopMatcher: Unsubscribe | undefined;

  function startMatcher(): Unsubscribe {
    const matcher = new SoundMatcher<CustomSoundId>();
    return context.microphone.on('chunk', chunk => {
      const match = matcher.matchChunk(chunk, selectMatcherSounds(getState()));
      if (match !== null) {
        dispatch(reportMatch(match));
      }
    });
  }

  listenForChange(
    api,
    state => selectMatcherSounds(state).length > 0,
    hasSounds => {
      stopMatcher?.();
      stopMatcher = hasSounds ? startMatcher() : undefined;
    },
  );
}
