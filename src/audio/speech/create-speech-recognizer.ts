import { createNanoEvents } from 'nanoevents';
import { findBestLanguage } from './language-matching';
import type { RecognitionLanguage } from './platform-recognizer';
import { RecognitionSession } from './recognition-session';
import type {
  SpeechRecognizer,
  SpeechRecognizerEvents,
} from './speech-recognizer';
import type { RecognizerDependencies } from './task-runner';

export function createSpeechRecognizer(
  dependencies: RecognizerDependencies,
): SpeechRecognizer {
  const { platformRecognizer, diagnostics } = dependencies;
  const emitter = createNanoEvents<SpeechRecognizerEvents>();
  let currentSession: RecognitionSession | undefined;
  /** Resolves when every stopped session has emitted its last result. */
  let allStopped: Promise<void> = Promise.resolve();
  /** The platform's last answer. A query can take seconds, so Start repeats it only for a missing language. */
  let knownLanguages: RecognitionLanguage[] = [];

  emitter.on('error', ({ reason }) => {
    if (reason === 'languageUnavailable') {
      knownLanguages = [];
    }
  });

  async function getLanguages(): Promise<RecognitionLanguage[]> {
    knownLanguages = await platformRecognizer.getLanguages();
    return knownLanguages;
  }

  /** The platform's spelling of `language`, if it is installed. */
  async function findInstalledTag(
    language: string,
  ): Promise<string | undefined> {
    const findTag = (languages: RecognitionLanguage[]) => {
      const match = findBestLanguage([language], languages);
      return match?.status === 'installed' ? match.tag : undefined;
    };
    return findTag(knownLanguages) ?? findTag(await getLanguages());
  }

  function stopRecognition(): Promise<void> {
    const sessionStopped = currentSession?.stopSession();
    currentSession = undefined;
    allStopped = allStopped.then(() => sessionStopped);
    return allStopped;
  }

  async function startRecognition(
    language: string,
    biasingPhrases: string[] = [],
  ): Promise<void> {
    const previousSession = currentSession;
    const previousStopped = stopRecognition();
    const session = new RecognitionSession(dependencies, emitter);
    currentSession = session;
    // A new task cancels the previous one, whose last result would be lost.
    await previousStopped;
    let tag: string | undefined;
    try {
      tag = await findInstalledTag(language);
    } catch (error) {
      diagnostics.recordError('recognizer.languageQueryFailed', error);
      session.failSession('failure');
      return;
    }
    if (tag === undefined) {
      session.failSession('languageUnavailable');
      return;
    }
    await session.startSession(
      { language: tag, biasingPhrases },
      previousSession?.getResumeIndex(),
    );
  }

  return {
    on: (event, listener) => emitter.on(event, listener),
    getLanguages,
    requestLanguageDownload: language =>
      platformRecognizer.requestLanguageDownload(language),
    isAvailable: async language =>
      (await findInstalledTag(language)) !== undefined,
    start: startRecognition,
    stop: stopRecognition,
  };
}
