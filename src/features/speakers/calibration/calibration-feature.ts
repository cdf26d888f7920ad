import { readVoiceProfile } from '../voice-profile-repository';
import type { Feature, RootState } from '../../../store/types';
import {
  calibrationClosed,
  isCalibrationBusy,
  voiceProfileChanged,
} from './calibration-slice';
import { recordSentence } from './record-sentence';

function selectIsBusy(state: RootState): boolean {
  return isCalibrationBusy(state.calibration.status);
}

export const calibrationFeature: Feature = {
  registerListeners({ startListening, context: { microphone } }) {
    // Any action that ends the busy state also cancels the recording and releases the microphone.
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsBusy(state) !== selectIsBusy(previousState),
      effect: (_action, api) => {
        api.cancelActiveListeners();
        return selectIsBusy(api.getState())
          ? recordSentence(api)
          : microphone.releaseCapture('calibration');
      },
    });
  },

  async loadRecords(dispatch, _getState, context) {
    // An unreadable profile only disables the "You" label, so it must not fail the launch.
    const voiceProfile = await readVoiceProfile(context).catch(() => null);
    dispatch(voiceProfileChanged(voiceProfile));
  },

  async shutDown(dispatch) {
    dispatch(calibrationClosed());
  },
};
