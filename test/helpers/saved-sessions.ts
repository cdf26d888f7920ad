import type { Segment } from '../../src/features/transcripts/transcript-records';
import { findOrCreateSpeaker } from '../../src/features/transcripts/speakers';
import {
  entryAdded,
  sessionSaved,
  sessionStarted,
  speakerAssigned,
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
  /** The speaker of each text. By default, all have color index 1. */
  colorIndexes?: number[];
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
    colorIndexes,
    texts = colorIndexes?.map(() => 'Hello') ?? ['Hello'],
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
  texts.forEach((text, index) => {
    const segmentId = `${sessionId}-${index}`;
    const startMs = index * 60_000;
    const entry = createSegment(segmentId, {
      text,
      startMs,
      endMs: startMs + 60_000,
    });
    store.dispatch(entryAdded({ sessionId, entry }));
    const speaker = findOrCreateSpeaker(
      getTranscript(app, sessionId),
      colorIndexes?.[index] ?? 1,
    );
    store.dispatch(speakerAssigned({ sessionId, segmentId, speaker }));
  });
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
