import { createSegment } from '../../../test/helpers/saved-sessions';
import { parseSearchQuery } from '../../text/search-query';
import { findInTranscript } from './find-in-transcript';

function findInTexts(texts: string[], query: string, yieldTask = jest.fn()) {
  const entries = texts.map(text => createSegment(text));
  return findInTranscript(entries, parseSearchQuery(query), yieldTask);
}

it('omits segments with only some of the words if one has them all', async () => {
  const { segmentIds } = await findInTexts(
    ['The end', 'The doctor'],
    'the doctor',
  );

  expect(segmentIds).toEqual(['The doctor']);
});

it('lists segments with any of the words if none has them all', async () => {
  const { segmentIds } = await findInTexts(['One', 'No', 'Dose'], 'one dose');

  expect(segmentIds).toEqual(['One', 'Dose']);
});

it('starts at the phrase', async () => {
  const { bestIndex } = await findInTexts(
    ['Dose first', 'First dose'],
    'first dose',
  );

  expect(bestIndex).toBe(1);
});

it('yields between the parts of a long transcript', async () => {
  const yieldTask = jest.fn();

  await findInTexts(Array(1_000).fill('Hello'), 'hello', yieldTask);

  expect(yieldTask).toHaveBeenCalled();
});
