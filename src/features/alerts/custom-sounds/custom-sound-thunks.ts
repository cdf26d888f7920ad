import uuid from 'react-native-uuid';
import { ensurePermission } from '../../../permissions/permission-thunks';
import type { AppThunk } from '../../../store/types';
import { withdrawAlert } from '../alert-delivery';
import { customRuleRemoved } from '../alert-settings-slice';
import type { CustomSoundId } from '../sound';
import type { CustomSound } from './custom-sound';
import { customSoundDeleted, customSoundSaved } from './custom-sounds-slice';
import {
  enrollmentOpened,
  listeningStarted,
  type EnrollmentPurpose,
} from './enrollment-slice';

export function openEnrollment(
  purpose: EnrollmentPurpose,
  soundId: CustomSoundId = `custom:${uuid.v4()}`,
): AppThunk {
  return dispatch => {
    dispatch(enrollmentOpened({ purpose, soundId }));
  };
}

export function startEnrollmentListening(): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(ensurePermission('microphone'))) {
      dispatch(listeningStarted());
    }
  };
}

/** Does nothing unless the recordings are complete. */
export function saveEnrolledSound({
  name,
  icon,
}: Pick<CustomSound, 'name' | 'icon'>): AppThunk {
  return (dispatch, getState) => {
    const { enrollment } = getState().alerts;
    if (enrollment?.step.name === 'naming') {
      dispatch(
        customSoundSaved({
          id: enrollment.soundId,
          name,
          icon,
          ...enrollment.step.enrolledSound,
        }),
      );
    }
  };
}

/** Log entries and caption tags keep their own copy of the name and icon. */
export function deleteCustomSound(id: CustomSoundId): AppThunk {
  return dispatch => {
    dispatch(withdrawAlert({ type: id, isTest: false }));
    dispatch(customSoundDeleted(id));
    dispatch(customRuleRemoved(id));
  };
}
