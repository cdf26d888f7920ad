import { createRecognitionLanguages } from '../../../../dev/fakes/recognition-languages';
import { getShortLanguageName, groupLanguages } from './language-groups';

const languages = createRecognitionLanguages('en-US');

function listTags(recentTags: string[], query: string) {
  return groupLanguages(languages, recentTags, query).flatMap(group =>
    group.languages.map(({ tag }) => tag),
  );
}

it('lists recently used languages first, in their order', () => {
  expect(listTags(['es-ES', 'de-DE'], '').slice(0, 2)).toEqual([
    'es-ES',
    'de-DE',
  ]);
});

it('lists every language once', () => {
  expect(listTags(['es-ES', 'es-ES', 'xx-XX'], '')).toHaveLength(
    languages.length,
  );
});

it('finds a language by its own name, ignoring case, accents and spaces', () => {
  expect(listTags([], ' FRANCAIS ')).toEqual(['fr-FR']);
});

it('shortens a region to its code', () => {
  expect(getShortLanguageName(languages[0])).toBe('English (US)');
});
