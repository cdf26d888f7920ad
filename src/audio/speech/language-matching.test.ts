import { findBestLanguage } from './language-matching';

const LANGUAGES = [
  ['en-AU', 'notInstalled'],
  ['en-US', 'installed'],
  ['en-GB', 'installed'],
  ['cmn-Hans-CN', 'installed'],
  ['cmn-Hant-TW', 'notInstalled'],
  ['iw-IL', 'installed'],
  ['sr-Cyrl-RS', 'installed'],
].map(([tag, status]) => ({ tag, status, displayName: tag, nativeName: tag }));

it.each([
  ['prefers the exact region', ['en-AU'], 'en-AU'],
  ['prefers an installed region otherwise', ['en-NZ'], 'en-US'],
  ['ignores case and underscores', ['EN_gb'], 'en-GB'],
  ['ignores Unicode extensions', ['en-GB-u-hc-h23'], 'en-GB'],
  ['matches Mandarin by its macrolanguage', ['zh-CN'], 'cmn-Hans-CN'],
  ['infers the Chinese script from the region', ['zh-HK'], 'cmn-Hant-TW'],
  ['matches a legacy language code', ['he'], 'iw-IL'],
  ['skips an unlisted language', ['ko-KR', 'en-GB'], 'en-GB'],
  ['rejects another script', ['sr-Latn-RS'], undefined],
  ['rejects an empty tag', [''], undefined],
])('%s', (_name, preferredTags, expectedTag) => {
  expect(findBestLanguage(preferredTags, LANGUAGES)?.tag).toBe(expectedTag);
});
