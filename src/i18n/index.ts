// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { DeviceInfo } from '../services/device';
import { setFormatLocale } from './format';
import { de } from './locales/de';
import { en } from './locales/en';

const resources = { en: { translation: en }, de: { translation: de } };

i18next.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates outside components; inside them, use `useTranslation`. */
export const t = i18next.t;

/** Applies the phone's first preferred language that the app has, with its region's formats. */
export function applyDeviceLocale(deviceInfo: DeviceInfo): void {
  const languageTag =
    deviceInfo.getLanguageTags().find(tag => tag.split('-')[0] in resources) ??
    'en';
  setFormatLocale(languageTag, deviceInfo.uses24HourClock());
  if (i18next.language !== languageTag) {
    i18next.changeLanguage(languageTag);
  }
}
