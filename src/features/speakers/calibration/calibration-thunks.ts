import uuid from 'react-native-uuid';
import { ensurePermission } from '../../../permissions/permission-thunks';
import {
  CALIBRATION_SAMPLE_COUNT,
  computeVoiceProfile,
  isWeakCalibration,
} from './calibration-rules';
import {
  eraseVoiceProfile,
  readVoiceProfile,
  writeVoiceProfile,
  type VoiceProfile,
} from '../voice-profile-repository';
import type { AppThunk } from '../../../store/types';
import {
  calibrationCompleted,
  calibrationRejected,
  recordingRequested,
  sentenceAccepted,
  voiceProfileChanged,
  voiceProfileReadFailed,
} from './calibration-slice';

const WRITE_SCOPE = 'voiceProfile';

/** Applies `voiceProfile` at once. Storage keeps the previous one until the write succeeds. */
function replaceVoiceProfile(voiceProfile: VoiceProfile | null): AppThunk {
  return (dispatch, _getState, context) => {
    dispatch(voiceProfileChanged(voiceProfile));
    context.writeQueue.cancelWrites(WRITE_SCOPE);
    context.writeQueue.enqueueWrite(WRITE_SCOPE, () =>
      voiceProfile === null
        ? eraseVoiceProfile(context)
        : writeVoiceProfile(context, voiceProfile),
    );
  };
}

/** An unreadable profile only disables the "You" label, so this never rejects. */
export function loadVoiceProfile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      dispatch(voiceProfileChanged(await readVoiceProfile(context)));
    } catch (error) {
      context.diagnostics.recordError('calibration.profileUnreadable', error);
      dispatch(voiceProfileReadFailed());
    }
  };
}

export function deleteVoiceProfile(): AppThunk {
  return replaceVoiceProfile(null);
}

/** Starts to record the current sentence, if the microphone is permitted. */
export function requestRecording(): AppThunk<Promise<void>> {
  return async dispatch => {
    // Android's prompt sends the app to the background, which would interrupt a recording.
    if (await dispatch(ensurePermission('microphone'))) {
      dispatch(recordingRequested());
    }
  };
}

/** Moves to the next sentence. After the last one, saves the profile unless it is weak. */
export function acceptSentence(embedding: number[]): AppThunk {
  return (dispatch, getState, { clock, speakerEmbedder }) => {
    const embeddings = [...getState().calibration.embeddings, embedding];
    if (embeddings.length < CALIBRATION_SAMPLE_COUNT) {
      dispatch(sentenceAccepted(embedding));
      return;
    }
    const result = computeVoiceProfile(speakerEmbedder, embeddings);
    if (isWeakCalibration(result.quality)) {
      dispatch(calibrationRejected());
      return;
    }
    dispatch(
      replaceVoiceProfile({
        ...result,
        id: uuid.v4(),
        createdAt: new Date(clock.getEpochMs()).toISOString(),
        sampleCount: embeddings.length,
      }),
    );
    dispatch(calibrationCompleted());
  };
}
