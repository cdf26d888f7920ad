import { createSegment } from '../../../test/helpers/saved-sessions';
import { cacheSearchLines, ENTRIES_PER_TASK } from './search-lines';

function createSegments(segmentCount: number) {
  return Array.from({ length: segmentCount }, () => createSegment('Hello'));
}

it('computes the lines of a long transcript in several tasks', async () => {
  const yieldTask = jest.fn();

  await cacheSearchLines(createSegments(3 * ENTRIES_PER_TASK), yieldTask);

  expect(yieldTask).toHaveBeenCalledTimes(3);
});

it('needs no task for lines that are cached', async () => {
  const entries = createSegments(3 * ENTRIES_PER_TASK);
  await cacheSearchLines(entries, jest.fn());
  const yieldTask = jest.fn();

  await cacheSearchLines(entries, yieldTask);

  expect(yieldTask).not.toHaveBeenCalled();
});
