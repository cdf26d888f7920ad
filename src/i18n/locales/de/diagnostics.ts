import type { Translation } from '../../translation';

export const diagnostics: Translation<'diagnostics'> = {
  title: 'Diagnose',
  description: 'Hilft bei Fehlern',
  intro:
    'Wenn etwas nicht klappt, hilft dieses Protokoll bei der Suche. Es enthält Codes, Zahlen und Zeiten, aber nie Untertitel, Namen oder Ton. Es verlässt das Telefon nur, wenn Sie es teilen.',
  share: 'Protokoll teilen',
  shareFailed: 'Das Teilen hat nicht geklappt. Versuchen Sie es erneut.',
  errors: 'Fehler',
  measurements: 'Messwerte',
  events: 'Ereignisse',
  empty: 'Bisher keine',
};
