import type { RecognitionLanguage } from './platform-recognizer';

interface ParsedTag {
  language: string;
  script?: string;
  region?: string;
}

/** Android's recognizer and `java.util.Locale` use these codes. */
const LANGUAGE_ALIASES = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];

const TAG_PATTERN = /^([a-z]*)(?:-([a-z]{4})\b)?(?:-([a-z]{2}|\d{3})\b)?/;

function parseTag(tag: string): ParsedTag {
  const normalizedTag = tag.trim().toLowerCase().replace(/_/g, '-');
  const [, code = '', script, region] = TAG_PATTERN.exec(normalizedTag) ?? [];
  const language = LANGUAGE_ALIASES.get(code) ?? code;
  if (language === 'zh' && !script) {
    const isTraditional = TRADITIONAL_CHINESE_REGIONS.includes(region);
    return { language, script: isTraditional ? 'hant' : 'hans', region };
  }
  return { language, script, region };
}

function hasSameLanguageAndScript(
  first: ParsedTag,
  second: ParsedTag,
): boolean {
  return (
    first.language === second.language &&
    (!first.script || !second.script || first.script === second.script)
  );
}

/** Whether two tags name the same language, script and region, however they are spelled. */
function isSameLocale(firstTag: string, secondTag: string): boolean {
  const first = parseTag(firstTag);
  const second = parseTag(secondTag);
  return (
    hasSameLanguageAndScript(first, second) && first.region === second.region
  );
}

/**
 * Matches the first of `preferredTags` whose language and script are listed:
 * its exact region, else an installed region, else any.
 */
export function findBestLanguage<
  Language extends { tag: string; status?: RecognitionLanguage['status'] },
>(preferredTags: string[], languages: Language[]): Language | undefined {
  for (const preferredTag of preferredTags) {
    const matches = languages.filter(({ tag }) =>
      hasSameLanguageAndScript(parseTag(preferredTag), parseTag(tag)),
    );
    if (matches.length > 0) {
      return (
        matches.find(({ tag }) => isSameLocale(preferredTag, tag)) ??
        matches.find(({ status }) => status === 'installed') ??
        matches[0]
      );
    }
  }
  return undefined;
}
