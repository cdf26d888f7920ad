import { selectLiveTranscript } from '../../src/features/captions/caption-selectors';
import { startCaptions } from '../../src/features/captions/caption-thunks';
import { readTranscript } from '../../src/features/transcripts/transcript-repository';
import { isSegment } from '../../src/features/transcripts/entries';
import {
  launchTestApp,
  type TestApp,
  type TestAppOptions,
} from '../launch-test-app';

/** A launched app whose captions have been started. */
export async function startCaptioning(options?: TestAppOptions) {
  const app = await launchTestApp(options);
  await app.store.dispatch(startCaptions());
  await app.settlePromises();

  return {
    ...app,
    getCaptions: () => app.store.getState().captions,
    /** Emits a final result and waits for its speaker. Voice 0 is the calibrated user. */
    async speakText(text: string, voice?: number, durationMs?: number) {
      app.speechRecognizer.emitFinal(text, voice, durationMs);
      await app.settlePromises();
    },
    getLiveLabels() {
      const { entries, speakers } = selectLiveTranscript(app.store.getState())!;
      return entries
        .filter(isSegment)
        .map(
          ({ speakerId }) => speakers.find(({ id }) => id === speakerId)?.label,
        );
    },
  };
}

/** What SQLite holds once pending writes have run, oldest session first. */
export async function readStoredSessions({
  database,
  settlePromises,
}: Pick<TestApp, 'database' | 'settlePromises'>) {
  await settlePromises();
  const rows = await database.execute('SELECT id FROM sessions ORDER BY rowid');
  return Promise.all(
    rows.map(async ({ id }) => {
      const { session, entries } = (await readTranscript(
        database,
        String(id),
      ))!;
      const texts = entries.filter(isSegment).map(({ text }) => text);
      return { status: session.status, texts };
    }),
  );
}
