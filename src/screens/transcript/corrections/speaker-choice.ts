import {
  createUnusedSpeakers,
  findSpeaker,
  listSpeakersWithSegments,
} from '../../../features/transcripts/speakers';
import type {
  OpenTranscript,
  Segment,
  Speaker,
} from '../../../features/transcripts/transcript-records';
import {
  segmentMoved,
  selectTranscript,
  speakerRenamed,
  speakersMerged,
  voiceHeard,
} from '../../../features/transcripts/transcripts-slice';
import type { AppThunk } from '../../../store/types';
import { normalizeForSearch } from '../../../text/search-text';

/** An answer to "Who is this?". */
export type SpeakerChoice =
  | { kind: 'name'; name: string }
  | { kind: 'speaker'; speaker: Speaker }
  | { kind: 'someoneNew' };

/** Whether the answer applies to every segment of the speaker, or to one. */
export type ChoiceScope = 'speaker' | 'segment';

/** The speakers that `speakerId` could really be, with the user first, also if the user has not spoken. */
export function listOtherSpeakers(
  transcript: OpenTranscript,
  speakerId: string | null,
): Speaker[] {
  return [
    ...createUnusedSpeakers(transcript).filter(({ isUser }) => isUser),
    ...listSpeakersWithSegments(transcript),
  ]
    .filter(({ id }) => id !== speakerId)
    .sort((first, second) => first.number - second.number);
}

/** Undefined if the session has the maximum number of speakers. */
export function createNewSpeaker(
  transcript: OpenTranscript,
): Speaker | undefined {
  return createUnusedSpeakers(transcript).find(({ isUser }) => !isUser);
}

/** A name that another speaker already has means that speaker. */
function findChosenSpeaker(
  transcript: OpenTranscript,
  segment: Segment,
  choice: SpeakerChoice,
): Speaker | undefined {
  if (choice.kind === 'name') {
    return listOtherSpeakers(transcript, segment.speakerId).find(
      ({ label }) =>
        normalizeForSearch(label) === normalizeForSearch(choice.name),
    );
  }
  return choice.kind === 'speaker' ? choice.speaker : undefined;
}

/** Renames, merges or moves. Returns false, and changes nothing, if a new speaker would exceed the limit. */
export function applySpeakerChoice(
  sessionId: string,
  segment: Segment,
  choice: SpeakerChoice,
  scope: ChoiceScope,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const transcript = selectTranscript(getState(), sessionId)!;
    const source =
      scope === 'speaker' ? findSpeaker(transcript, segment.speakerId) : null;
    const chosen = findChosenSpeaker(transcript, segment, choice);

    if (source !== null && chosen !== undefined) {
      if (findSpeaker(transcript, chosen.id) === null) {
        dispatch(voiceHeard({ sessionId, voiceId: chosen.voiceIds[0] }));
      }
      dispatch(
        speakersMerged({ sessionId, sourceId: source.id, targetId: chosen.id }),
      );
      return true;
    }
    if (source !== null && choice.kind === 'name') {
      dispatch(
        speakerRenamed({ sessionId, speakerId: source.id, label: choice.name }),
      );
      return true;
    }

    const speaker = chosen ?? createNewSpeaker(transcript);
    if (speaker === undefined) {
      return false;
    }
    const target =
      chosen === undefined && choice.kind === 'name'
        ? { ...speaker, label: choice.name, isNamed: true }
        : speaker;
    dispatch(segmentMoved({ sessionId, segmentId: segment.id, target }));
    return true;
  };
}
