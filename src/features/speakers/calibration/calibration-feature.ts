import type { Feature, RootState } from '../../../store/types';
import { calibrationClosed, isCalibrationBusy } from './calibration-slice';
import { loadVoiceProfile } from './calibration-thunks';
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

  loadRecords: loadVoiceProfile(),

  async shutDown(dispatch) {
    dispatch(calibrationClosed());
  },
};
