import type { Segment } from '../../src/features/transcripts/transcript-records';
import {
  recognizedSegmentsChanged,
  sessionSaved,
  sessionStarted,
} from '../../src/features/transcripts/transcripts-slice';
import type { TestApp } from '../launch-test-app';

export function createSegment(
  id: string,
  fields: Partial<Segment> = {},
): Segment {
  return {
    kind: 'segment',
    id,
    speakerId: null,
    text: id,
    startMs: 0,
    endMs: 0,
    isTyped: false,
    isBookmarked: false,
    note: null,
    isTextCorrected: false,
    isSpeakerCorrected: false,
    ...fields,
  };
}

export function getTranscript({ store }: TestApp, sessionId: string) {
  return store.getState().transcripts[sessionId]!;
}

interface SessionOptions {
  title?: string;
  startedAt?: string;
  hasVoiceProfile?: boolean;
  texts?: string[];
  /** The voice of each text. The default is voice 1. */
  voiceIds?: number[];
}

/** Segment N has the id `<sessionId>-N` and spans minute N. */
export function recordSession(
  app: TestApp,
  sessionId: string,
  options: SessionOptions = {},
) {
  const { store } = app;
  const {
    title = '',
    startedAt = '2026-03-12T10:00:00.000Z',
    hasVoiceProfile = false,
    voiceIds,
    texts = voiceIds?.map(() => 'Hello') ?? ['Hello'],
  } = options;
  store.dispatch(
    sessionStarted({
      id: sessionId,
      title,
      startedAt,
      endedAt: null,
      language: 'en-US',
      status: 'recording',
      hasVoiceProfile,
    }),
  );
  const segments = texts.map((text, index) => ({
    id: `${sessionId}-${index}`,
    text,
    startMs: index * 60_000,
    endMs: (index + 1) * 60_000,
    voiceId: voiceIds?.[index] ?? 1,
  }));
  store.dispatch(recognizedSegmentsChanged({ sessionId, segments }));
}

export async function saveSession(
  app: TestApp,
  sessionId: string,
  options?: SessionOptions,
) {
  recordSession(app, sessionId, options);
  app.store.dispatch(sessionSaved({ sessionId }));
  await app.settlePromises();
}

/** Saves `session-0`, the newest, to `session-<sessionCount - 1>`, a day apart. */
export async function saveSessions(app: TestApp, sessionCount: number) {
  const sessionIds = Array.from(
    { length: sessionCount },
    (_value, index) => `session-${index}`,
  );
  for (const [index, sessionId] of sessionIds.entries()) {
    const startedAt = new Date(Date.UTC(2026, 0, -index)).toISOString();
    await saveSession(app, sessionId, { startedAt });
  }
  return sessionIds;
}
