import { readSettings } from '../../../storage/stored-settings';
import { persistSettings } from '../../../store/persist-settings';
import type { AppThunk, FeatureApi } from '../../../store/types';
import { STORED_CUSTOM_SOUNDS } from './custom-sound';
import { customSoundsLoaded } from './custom-sounds-slice';
import { registerEnrollmentCapture } from './enrollment-capture';
import { registerEnrollmentRecording } from './enrollment-recording';
import { registerMatching } from './matching';

export function registerCustomSounds(api: FeatureApi): void {
  persistSettings(
    api,
    STORED_CUSTOM_SOUNDS.key,
    state => state.alerts.customSounds,
  );
  registerEnrollmentCapture(api);
  registerEnrollmentRecording(api);
  registerMatching(api);
}

export function loadCustomSounds(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(
      customSoundsLoaded(await readSettings(context, STORED_CUSTOM_SOUNDS)),
    );
  };
}
