import type { RecognitionLanguage } from '../../../audio/speech/platform-recognizer';
import { normalizeForSearch } from '../../../text/search-text';

export interface LanguageGroup {
  name: 'recent' | 'installed' | 'notInstalled';
  languages: RecognitionLanguage[];
}

/** The picker's non-empty groups: `recentTags` in their order, then the rest by name. */
export function groupLanguages(
  languages: RecognitionLanguage[],
  recentTags: string[],
  query: string,
): LanguageGroup[] {
  const normalizedQuery = normalizeForSearch(query);
  const matches = languages.filter(({ displayName, nativeName }) =>
    normalizeForSearch(`${displayName} ${nativeName}`).includes(
      normalizedQuery,
    ),
  );
  const others = matches
    .filter(({ tag }) => !recentTags.includes(tag))
    .sort((first, second) =>
      first.displayName.localeCompare(second.displayName),
    );

  const groups: LanguageGroup[] = [
    {
      name: 'recent',
      languages: [...new Set(recentTags)].flatMap(recentTag =>
        matches.filter(({ tag }) => tag === recentTag),
      ),
    },
    {
      name: 'installed',
      languages: others.filter(({ status }) => status === 'installed'),
    },
    {
      name: 'notInstalled',
      languages: others.filter(({ status }) => status !== 'installed'),
    },
  ];
  return groups.filter(group => group.languages.length > 0);
}

/** Shortens "English (United States)" to "English (US)". */
export function getShortLanguageName({
  tag,
  displayName,
}: RecognitionLanguage): string {
  const [name, qualifier] = displayName.split(/\s*[(（]/);
  const region = /[-_]([A-Z]{2})$/.exec(tag)?.[1];
  return qualifier === undefined || region === undefined
    ? name
    : `${name} (${region})`;
}
