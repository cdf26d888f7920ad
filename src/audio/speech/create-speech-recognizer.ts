import { createNanoEvents } from 'nanoevents';
import { findBestLanguage } from './language-matching';
import { RecognitionSession } from './recognition-session';
import type {
  SpeechRecognizer,
  SpeechRecognizerEvents,
} from './speech-recognizer';
import type { RecognizerDependencies } from './task-runner';

export function createSpeechRecognizer(
  dependencies: RecognizerDependencies,
): SpeechRecognizer {
  const { platformRecognizer } = dependencies;
  const emitter = createNanoEvents<SpeechRecognizerEvents>();
  let currentSession: RecognitionSession | undefined;
  /** Resolves when every stopped session has emitted its last result. */
  let allStopped: Promise<void> = Promise.resolve();

  /** The platform's spelling of `language`, if it is installed. */
  async function findInstalledTag(
    language: string,
  ): Promise<string | undefined> {
    const languages = await platformRecognizer.getLanguages();
    const match = findBestLanguage([language], languages);
    return match?.status === 'installed' ? match.tag : undefined;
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
    const previousStopped = stopRecognition();
    const session = new RecognitionSession(dependencies, emitter);
    currentSession = session;
    // A new task cancels the previous one, whose last result would be lost.
    await previousStopped;
    let tag: string | undefined;
    try {
      tag = await findInstalledTag(language);
    } catch {
      session.failSession('failure');
      return;
    }
    if (tag === undefined) {
      session.failSession('languageUnavailable');
      return;
    }
    await session.startSession({ language: tag, biasingPhrases });
  }

  return {
    on: (event, listener) => emitter.on(event, listener),
    getLanguages: () => platformRecognizer.getLanguages(),
    requestLanguageDownload: language =>
      platformRecognizer.requestLanguageDownload(language),
    isAvailable: async language =>
      (await findInstalledTag(language)) !== undefined,
    start: startRecognition,
    stop: stopRecognition,
  };
}
