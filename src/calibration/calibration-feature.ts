import { readVoiceProfile } from '../storage/voice-profile-repository';
import type { Feature } from '../store/types';
import { voiceProfileChanged } from './calibration-slice';

export const calibrationFeature: Feature = {
  async loadRecords(dispatch, _getState, context) {
    // An unreadable profile only disables the "You" label, so it must not fail the launch.
    const voiceProfile = await readVoiceProfile(context).catch(() => null);
    dispatch(voiceProfileChanged(voiceProfile));
  },
};
