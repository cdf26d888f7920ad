import { setFormatLocale } from '../../i18n/format';
import { formatLogEntry } from './alert-texts';

function createLocalEpochMs(day, hour, minute) {
  return new Date(2026, 2, day, hour, minute).getTime();
}

it.each([
  [[12, 9, 15], [12, 9, 15], 1, '9:15 AM · 90%'],
  [[12, 2, 8], [12, 2, 10], 13, '2:08–2:10 AM · 90%'],
  [[12, 11, 50], [12, 12, 2], 14, '11:50 AM–12:02 PM · 14 times · 90%'],
  [[11, 23, 40], [11, 23, 40], 1, 'Yesterday, 11:40 PM · 90%'],
  [[10, 23, 40], [10, 23, 40], 1, 'Mar 10, 11:40 PM · 90%'],
])(
  'formats the episode from %j to %j with count %i',
  (start, end, count, expectedText) => {
    setFormatLocale('en-US', false);
    const episode = {
      detectedAt: new Date(createLocalEpochMs(...start)).toISOString(),
      lastDetectedAt: new Date(createLocalEpochMs(...end)).toISOString(),
      count,
      confidence: 0.9,
    };

    const text = formatLogEntry(episode, createLocalEpochMs(12, 13, 0));

    expect(text.replace(/\s/g, ' ')).toBe(expectedText);
  },
);
