import { FakeDeviceInfo } from '../../dev/fakes/fake-device';
import { applyDeviceLocale, t } from '.';
import { formatDate, formatElapsedTime } from './format';
import { de } from './locales/de';
import { en } from './locales/en';

function listPlaceholders(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+/g) ?? []).map(name => `${prefix}${key} ${name}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

function applyLanguageTags(...languageTags: string[]) {
  applyDeviceLocale(Object.assign(new FakeDeviceInfo(), { languageTags }));
}

it('uses the same placeholders in German as in English', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});

it('uses the first preferred language that the app has', () => {
  applyLanguageTags('fr-CH', 'de-CH', 'en-US');

  expect(t('common.cancel')).toBe('Abbrechen');
});

it('falls back to English', () => {
  applyLanguageTags('fr-FR');

  expect(t('common.cancel')).toBe('Cancel');
});

it('formats dates for the interface language', () => {
  applyLanguageTags('de-DE');

  expect(formatDate(new Date(2026, 2, 12).getTime(), 'fullDate')).toBe(
    '12. März 2026',
  );
});

it.each([
  [252_000, '4:12'],
  [3_852_000, '1:04:12'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});
