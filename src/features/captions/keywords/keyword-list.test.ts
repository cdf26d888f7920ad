import { launchTestApp } from '../../../../test/launch-test-app';
import {
  addKeywords,
  MAX_KEYWORD_COUNT,
  removeKeyword,
  selectListedWords,
  setKeywordVibration,
} from './keyword-list';

async function launchWithKeywords(keywords: string[] = []) {
  const app = await launchTestApp({ preferences: { keywords } });
  return {
    ...app,
    addText: (text: string, shouldVibrate = true) =>
      app.store.dispatch(addKeywords(text, { shouldVibrate })),
    getKeywords: () => app.store.getState().preferences.keywords,
    getListedWords: () => selectListedWords(app.store.getState()),
  };
}

function createKeywords(count: number): string[] {
  return Array.from({ length: count }, (_value, index) => `word${index}`);
}

it.each([
  ['Tom, Tommy', ['Tom', 'Tommy']],
  ['Tom;Ann\r\nDr. Okafor\n\n', ['Tom', 'Ann', 'Dr. Okafor']],
  [
    '1. Ramipril\n2) Aspirin\n- Knee\n• Hip',
    ['Ramipril', 'Aspirin', 'Knee', 'Hip'],
  ],
  ['小明、小红，图书馆', ['小明', '小红', '图书馆']],
  ['Margaret.', ['Margaret']],
  ['  "Mrs   Smith" ', ['Mrs Smith']],
  ['1,200 mg', ['1,200 mg']],
  ['Tom, TOM', ['Tom']],
])('adds %j as %j', async (text, expectedKeywords) => {
  const { addText, getKeywords } = await launchWithKeywords();

  expect(addText(text)).toMatchObject({ error: null, remainingText: '' });
  expect(getKeywords()).toEqual(expectedKeywords);
});

it.each([
  ['JOSE', 'duplicate'],
  ['?', 'noLetters'],
  [' , ', 'empty'],
  ['x'.repeat(41), 'tooLong'],
])('refuses %j as %s, and keeps it to be corrected', async (text, error) => {
  const { addText } = await launchWithKeywords(['José']);

  expect(addText(text)).toEqual({ addedCount: 0, error, remainingText: text });
});

it('refuses a pasted document whole', async () => {
  const { addText } = await launchWithKeywords();

  expect(addText('word, '.repeat(10_000))).toMatchObject({
    addedCount: 0,
    error: 'tooLong',
  });
});

it('returns the entries of a list that exceed the limit', async () => {
  const { addText } = await launchWithKeywords(
    createKeywords(MAX_KEYWORD_COUNT - 1),
  );

  expect(addText('Ann, Ben, Carl')).toEqual({
    addedCount: 1,
    error: 'listFull',
    remainingText: 'Ben, Carl',
  });
});

it('vibrates for an entry that was stored without a vibration choice', async () => {
  const { getListedWords } = await launchWithKeywords(['Ann']);

  expect(getListedWords()).toEqual([{ text: 'Ann', shouldVibrate: true }]);
});

it('changes the vibration of one entry', async () => {
  const { store, getListedWords } = await launchWithKeywords(['Ann', 'Ben']);

  store.dispatch(setKeywordVibration('Ben', false));

  expect(getListedWords().map(word => word.shouldVibrate)).toEqual([
    true,
    false,
  ]);
});

it('forgets the vibration choice of a removed entry', async () => {
  const { store, addText, getListedWords } = await launchWithKeywords();
  addText('Ann', false);

  store.dispatch(removeKeyword('Ann'));
  addText('Ann');

  expect(getListedWords()).toEqual([{ text: 'Ann', shouldVibrate: true }]);
});

it('keeps an entry and its vibration choice after a relaunch', async () => {
  const { addText, storage, settlePromises } = await launchWithKeywords();
  addText('Ramipril', false);
  await settlePromises();

  const { store } = await launchTestApp({ storage });

  expect(selectListedWords(store.getState())).toEqual([
    { text: 'Ramipril', shouldVibrate: false },
  ]);
});
