import type { VoiceIdentity } from '../speakers/people/people-slice';
import {
  findSpeaker,
  getDefaultLabel,
  listSpeakersWithSegments,
  resolveVoiceSpeaker,
} from './speakers';
import type { OpenTranscript, Segment, Speaker } from './transcript-records';

/** Adds `speaker`, or replaces the one with its id. */
export function putSpeaker(
  transcript: OpenTranscript,
  speaker: Speaker,
): OpenTranscript {
  const previous = findSpeaker(transcript, speaker.id);
  if (previous === speaker) {
    return transcript;
  }
  const speakers =
    previous === null
      ? [...transcript.speakers, speaker]
      : transcript.speakers.map(other =>
          other === previous ? speaker : other,
        );
  return { ...transcript, speakers };
}

/** Links a voice's speaker to a remembered person, or unlinks it. A name that the user chose stays. */
export function linkPerson(
  transcript: OpenTranscript,
  { voiceId, personId, name }: VoiceIdentity,
): OpenTranscript {
  const speaker = resolveVoiceSpeaker(transcript, voiceId);
  // A voice that was merged into another speaker does not rename that speaker.
  if (speaker.isUser || speaker.voiceIds[0] !== voiceId) {
    return transcript;
  }
  const label = speaker.isNamed
    ? speaker.label
    : name ?? getDefaultLabel(speaker);
  return putSpeaker(transcript, { ...speaker, personId, label });
}

/** A speaker with a voice stays without a segment, so that the name returns with the voice. */
function removeUnusedSpeakers(transcript: OpenTranscript): OpenTranscript {
  const usedSpeakers = listSpeakersWithSegments(transcript);
  const speakers = transcript.speakers.filter(
    speaker => speaker.voiceIds.length > 0 || usedSpeakers.includes(speaker),
  );
  return { ...transcript, speakers };
}

function updateSegments(
  transcript: OpenTranscript,
  segmentIds: string[],
  fields: Partial<Segment>,
): OpenTranscript {
  const ids = new Set(segmentIds);
  const entries = transcript.entries.map(entry =>
    entry.kind === 'segment' && ids.has(entry.id)
      ? { ...entry, ...fields }
      : entry,
  );
  return { ...transcript, entries };
}

export function moveSegment(
  transcript: OpenTranscript,
  segment: Segment,
  target: Speaker,
): OpenTranscript {
  const moved = updateSegments(
    putSpeaker(transcript, findSpeaker(transcript, target.id) ?? target),
    [segment.id],
    { speakerId: target.id, isSpeakerCorrected: true },
  );
  return {
    ...removeUnusedSpeakers(moved),
    lastCorrection: {
      kind: 'move',
      segmentIds: [segment.id],
      previousSpeaker: findSpeaker(transcript, segment.speakerId),
      wasSpeakerCorrected: segment.isSpeakerCorrected,
      targetLabel: target.label,
    },
  };
}

/** Gives the segments and the voices of `source` to `target`, which frees the number of `source`. */
export function mergeSpeakers(
  transcript: OpenTranscript,
  source: Speaker,
  target: Speaker,
): OpenTranscript {
  const segmentIds: string[] = [];
  const entries = transcript.entries.map(entry => {
    if (entry.kind !== 'segment' || entry.speakerId !== source.id) {
      return entry;
    }
    segmentIds.push(entry.id);
    return { ...entry, speakerId: target.id };
  });
  const { speakers } = putSpeaker(transcript, {
    ...target,
    voiceIds: [...target.voiceIds, ...source.voiceIds],
  });
  return {
    ...transcript,
    entries,
    speakers: speakers.filter(({ id }) => id !== source.id),
    lastCorrection: {
      kind: 'merge',
      segmentIds,
      previousSpeaker: source,
      wasSpeakerCorrected: false,
      targetLabel: target.label,
    },
  };
}

/** Adds a removed `speaker` again, and takes its voices back from the speaker it was merged into. */
function restoreSpeaker(
  transcript: OpenTranscript,
  speaker: Speaker | null,
): OpenTranscript {
  if (speaker === null || findSpeaker(transcript, speaker.id) !== null) {
    return transcript;
  }
  const otherSpeakers = transcript.speakers.map(other => ({
    ...other,
    voiceIds: other.voiceIds.filter(id => !speaker.voiceIds.includes(id)),
  }));
  return { ...transcript, speakers: [...otherSpeakers, speaker] };
}

export function undoCorrection(transcript: OpenTranscript): OpenTranscript {
  if (transcript.lastCorrection === null) {
    return transcript;
  }
  const { kind, segmentIds, previousSpeaker, wasSpeakerCorrected } =
    transcript.lastCorrection;
  const restored = updateSegments(
    restoreSpeaker(transcript, previousSpeaker),
    segmentIds,
    {
      speakerId: previousSpeaker?.id ?? null,
      ...(kind === 'move' && { isSpeakerCorrected: wasSpeakerCorrected }),
    },
  );
  return { ...removeUnusedSpeakers(restored), lastCorrection: null };
}
