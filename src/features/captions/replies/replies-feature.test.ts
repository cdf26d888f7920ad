import { launchTestApp, type TestApp } from '../../../../test/launch-test-app';
import { savePhrase, selectPhrases } from './phrases';
import {
  builtInPhrasesRestored,
  phraseMoved,
  phraseRemoved,
} from './replies-slice';
import { BUILT_IN_PHRASE_KEYS, MAX_PHRASE_COUNT } from './reply-settings';
import { speakReply } from './speak-reply';

const REPLY = { text: 'Thank you', languageTag: 'en-US' };

function listTexts({ store }: TestApp): string[] {
  return selectPhrases(store.getState()).map(({ text }) => text);
}

describe('phrases', () => {
  it('keeps a saved phrase and its position after a relaunch', async () => {
    const app = await launchTestApp();
    app.store.dispatch(savePhrase('A coffee, please'));
    const [{ id }] = selectPhrases(app.store.getState());
    app.store.dispatch(phraseMoved({ phraseId: id, offset: 1 }));
    await app.settlePromises();

    const relaunchedApp = await launchTestApp({ storage: app.storage });

    expect(listTexts(relaunchedApp)[1]).toBe('A coffee, please');
  });

  it.each([
    ['key:repeat', -1],
    ['key:thanks', 1],
    ['text:removed', 1],
  ] as const)('ignores a move of %s by %d', async (phraseId, offset) => {
    const app = await launchTestApp();
    const expectedTexts = listTexts(app);

    app.store.dispatch(phraseMoved({ phraseId, offset }));

    expect(listTexts(app)).toEqual(expectedTexts);
  });

  it('translates built-in phrases into the caption language', async () => {
    const app = await launchTestApp({ preferences: { language: 'de-DE' } });

    expect(selectPhrases(app.store.getState()).at(-1)).toMatchObject({
      text: 'Danke',
      languageTag: 'de-DE',
      translation: 'Thank you',
    });
  });

  it('uses the text and voice of the app language for an untranslated caption language', async () => {
    const app = await launchTestApp({ preferences: { language: 'ar-SA' } });

    expect(selectPhrases(app.store.getState()).at(-1)).toMatchObject(REPLY);
  });

  it('rejects a duplicate in another letter case', async () => {
    const { store } = await launchTestApp();

    expect(store.dispatch(savePhrase('THANK YOU'))).toBe('duplicate');
  });

  it('rejects a phrase past the limit', async () => {
    const { store } = await launchTestApp();
    for (
      let count = BUILT_IN_PHRASE_KEYS.length;
      count < MAX_PHRASE_COUNT;
      count += 1
    ) {
      store.dispatch(savePhrase(`Phrase ${count}`));
    }

    expect(store.dispatch(savePhrase('One more'))).toBe('listFull');
  });

  it('restores only the built-in phrases that were removed', async () => {
    const app = await launchTestApp();
    const expectedTexts = listTexts(app);
    app.store.dispatch(phraseRemoved('key:thanks'));

    app.store.dispatch(builtInPhrasesRestored());

    expect(listTexts(app)).toEqual(expectedTexts);
  });

  it('skips an invalid stored phrase and loads the others', async () => {
    const app = await launchTestApp({
      beforeLaunch: ({ keyValueStore }) =>
        keyValueStore.setItem(
          'replySettings',
          JSON.stringify({ phrases: [{ key: 'unknown' }, { text: 'Yes' }] }),
        ),
    });

    expect(listTexts(app)).toEqual(['Yes']);
  });
});

describe('speakReply', () => {
  it('reports own noise for each chunk of the utterance, and for none after it', async () => {
    const app = await launchTestApp({ preferences: { alertsEnabled: true } });
    const { ownNoiseDurationsMs } = app.soundClassifier;

    app.store.dispatch(speakReply(REPLY));
    await app.clock.advanceMsAsync(app.platformSynthesizer.utteranceDurationMs);
    const reportCount = ownNoiseDurationsMs.length;
    await app.clock.advanceMsAsync(1_000);

    expect(reportCount).toBeGreaterThanOrEqual(20);
    expect(ownNoiseDurationsMs).toHaveLength(reportCount);
  });

  it('resolves to failed when the platform rejects', async () => {
    const app = await launchTestApp();
    app.platformSynthesizer.shouldFail = true;

    expect(await app.store.dispatch(speakReply(REPLY))).toBe('failed');
  });
});
