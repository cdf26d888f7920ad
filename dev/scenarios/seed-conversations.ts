import { openDatabase } from '../../src/storage/database';
import type {
  Transcript,
  TranscriptEntry,
} from '../../src/features/transcripts/transcript-records';
import { createTranscriptStatements } from '../../src/features/transcripts/transcript-statements';
import { createDefaultTitle } from '../../src/features/transcripts/default-title';
import { isSegment } from '../../src/features/transcripts/entries';
import { findOrCreateSpeaker } from '../../src/features/transcripts/speakers';
import { applyDeviceLocale } from '../../src/i18n';
import type { FakeServices } from '../fakes/fake-services';
import type { SampleConversation, SampleLine } from './sample-conversations';

const START_MINUTE = 10;

function createEntry(
  line: SampleLine,
  timing: { id: string; startMs: number },
  getSpeakerId: (colorIndex: number) => string,
): TranscriptEntry {
  if ('sound' in line) {
    return { ...timing, kind: 'soundTag', type: line.sound };
  }
  const isTyped = 'typed' in line;
  return {
    ...timing,
    kind: 'segment',
    speakerId: isTyped ? null : getSpeakerId(line.speaker),
    text: isTyped ? line.typed : line.text,
    endMs: timing.startMs,
    isTyped,
    isBookmarked: !isTyped && line.isBookmarked === true,
  };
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
  const transcript: Transcript = {
    session: {
      id: sessionId,
      title: '',
      startedAt: start.toISOString(),
      endedAt: new Date(start.getTime() + durationMs).toISOString(),
      language: 'en-US',
      status: 'saved',
      hasVoiceProfile: true,
    },
    speakers: [],
    entries: [],
  };

  function getSpeakerId(colorIndex: number): string {
    const speaker = findOrCreateSpeaker(transcript, colorIndex);
    if (!transcript.speakers.includes(speaker)) {
      speaker.label = sample.names?.[colorIndex] ?? speaker.label;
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
    sample.title ?? createDefaultTitle(transcript.entries.filter(isSegment));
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
  await database.executeBatch(
    samples.flatMap((sample, index) =>
      createTranscriptStatements(
        undefined,
        createTranscript(`session-${index}`, sample, clock.getEpochMs()),
      ),
    ),
  );
}
