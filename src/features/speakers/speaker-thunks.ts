import type { AppThunk } from '../../store/types';
import { createSpeakerTimeline } from './timeline/create-speaker-timeline';
import type { SpeakerTimeline } from './timeline/speaker-timeline';

/** Creates the timeline of a new session. */
export function openSpeakerTimeline(
  _sessionId: string,
): AppThunk<SpeakerTimeline> {
  return (_dispatch, getState, { speakerEmbedder, clock }) => {
    const { voiceProfile } = getState().calibration;
    return createSpeakerTimeline({
      speakerEmbedder,
      clock,
      profileVector:
        voiceProfile &&
        speakerEmbedder.projectEmbedding(voiceProfile.embedding),
      getPeople: () => [],
    });
  };
}
