import type { RecognitionLanguage } from '../../src/audio/speech/platform-recognizer';

const INSTALLED_TAGS = ['en-US', 'de-DE', 'es-ES', 'ar-SA', 'zh-CN'];
const MISSING_TAGS = ['en-GB', 'fr-FR', 'it-IT', 'ja-JP', 'pt-BR', 'tr-TR'];

export function createRecognitionLanguages(
  interfaceLanguage: string,
): RecognitionLanguage[] {
  const getName = (tag: string, locale: string) =>
    new Intl.DisplayNames(locale, {
      type: 'language',
      languageDisplay: 'standard',
    }).of(tag) ?? tag;
  return [...INSTALLED_TAGS, ...MISSING_TAGS].map(tag => ({
    tag,
    displayName: getName(tag, interfaceLanguage),
    nativeName: getName(tag, tag),
    status: INSTALLED_TAGS.includes(tag) ? 'installed' : 'notInstalled',
  }));
}
