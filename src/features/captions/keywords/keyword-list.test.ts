import { launchTestApp } from '../../../../test/launch-test-app';
import { addKeyword, MAX_KEYWORD_COUNT } from './keyword-list';

it('refuses a word that differs only in case and accents', async () => {
  const { store } = await launchTestApp({
    preferences: { keywords: ['José'] },
  });

  expect(store.dispatch(addKeyword('JOSE'))).toBe('duplicate');
});

it('refuses a word past the limit', async () => {
  const keywords = Array.from(
    { length: MAX_KEYWORD_COUNT },
    (_value, index) => `word${index}`,
  );
  const { store } = await launchTestApp({ preferences: { keywords } });

  expect(store.dispatch(addKeyword('Ann'))).toBe('listFull');
});

it('keeps an added word after a relaunch', async () => {
  const { store, storage, settlePromises } = await launchTestApp();
  store.dispatch(addKeyword('Ann'));
  await settlePromises();

  const relaunched = await launchTestApp({ storage });

  expect(relaunched.store.getState().preferences.keywords).toEqual(['Ann']);
});
