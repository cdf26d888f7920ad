import { openDatabase } from '../../src/storage/database';
import type {
  OpenTranscript,
  Transcript,
  TranscriptEntry,
} from '../../src/features/transcripts/transcript-records';
import { writeTranscript } from '../../src/features/transcripts/storage/write-transcript';
import { createDefaultTitle } from '../../src/features/transcripts/default-title';
import { createSegment } from '../../src/features/transcripts/entries';
import { resolveVoiceSpeaker } from '../../src/features/transcripts/speakers';
import { applyDeviceLocale } from '../../src/i18n';
import type { FakeServices } from '../fakes/fake-services';
import type { SampleConversation, SampleLine } from './sample-conversations';

const START_MINUTE = 10;

function createEntry(
  line: SampleLine,
  timing: { id: string; startMs: number },
  getSpeakerId: (voiceId: number) => string,
): TranscriptEntry {
  if ('sound' in line) {
    return { ...timing, kind: 'soundTag', type: line.sound };
  }
  const isTyped = 'typed' in line;
  return createSegment({
    ...timing,
    speakerId: isTyped ? null : getSpeakerId(line.speaker),
    text: isTyped ? line.typed : line.text,
    endMs: timing.startMs,
    isTyped,
    isBookmarked: !isTyped && line.isBookmarked === true,
    note: isTyped ? null : line.note ?? null,
  });
}

function createTranscript(
  sessionId: string,
  sample: SampleConversation,
  nowEpochMs: number,
): Transcript {
  const start = new Date(nowEpochMs);
  start.setDate(start.getDate() - sample.daysAgo);
  start.setHours(sample.startHour, START_MINUTE, 0, 0);
  const durationMs = sample.durationMinutes * 60_000;
  const transcript: OpenTranscript = {
    session: {
      id: sessionId,
      title: '',
      startedAt: start.toISOString(),
      endedAt: new Date(start.getTime() + durationMs).toISOString(),
      language: 'en-US',
      status: 'saved',
      hasVoiceProfile: true,
      isRenamed: sample.title !== undefined,
      isCutOff: false,
    },
    speakers: [],
    entries: [],
    lastCorrection: null,
  };

  function getSpeakerId(voiceId: number): string {
    const speaker = resolveVoiceSpeaker(transcript, voiceId);
    if (!transcript.speakers.includes(speaker)) {
      speaker.label = sample.names?.[voiceId] ?? speaker.label;
      speaker.isNamed = sample.names?.[voiceId] !== undefined;
      transcript.speakers.push(speaker);
    }
    return speaker.id;
  }

  transcript.entries = sample.lines.map((line, index) => {
    const startMs = Math.round((index * durationMs) / sample.lines.length);
    const id = `${sessionId}-entry-${index}`;
    return createEntry(line, { id, startMs }, getSpeakerId);
  });
  transcript.session.title =
    sample.title ?? createDefaultTitle(transcript.entries);
  return transcript;
}

/** Stores `samples` as the saved sessions `session-0`, `session-1` and so on. Call it before the launch. */
export async function seedConversations(
  { database, clock, deviceInfo }: FakeServices,
  samples: SampleConversation[],
): Promise<void> {
  // Default speaker labels are stored in the phone's language.
  applyDeviceLocale(deviceInfo);
  await openDatabase(database);
  for (const [index, sample] of samples.entries()) {
    const current = createTranscript(
      `session-${index}`,
      sample,
      clock.getEpochMs(),
    );
    await writeTranscript(database, { stored: undefined, current });
  }
}
