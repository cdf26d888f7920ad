import { formatDay, formatDuration } from './session-labels';

it.each([
  [0, '1 sec'],
  [45_000, '45 sec'],
  [59_600, '1 min'],
  [3_590_000, '1 h'],
  [4_320_000, '1 h 12 min'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs).replace(/\s/g, ' ')).toBe(expectedText);
});

it.each([
  [new Date(2026, 2, 1, 0, 0), 'Today'],
  [new Date(2026, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2026, 1, 27, 23, 59), 'Friday, February 27'],
  [new Date(2025, 2, 1), 'March 1, 2025'],
])('names %s as %s just after midnight on March 1', (date, expectedText) => {
  const now = new Date(2026, 2, 1, 0, 5);

  expect(formatDay(date.getTime(), now.getTime())).toBe(expectedText);
});
