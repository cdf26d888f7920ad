import type { Translation } from '../../translation';

export const people: Translation<'people'> = {
  title: 'Personen',
  none: 'Keine gemerkten Stimmen',
  count_one: '{{count}} gemerkte Stimme',
  count_other: '{{count}} gemerkte Stimmen',
  intro:
    'Die Untertitel nennen diese Personen beim Namen. Ihre Stimmmuster bleiben im sicheren Speicher dieses Telefons; Aufnahmen gibt es nicht.',
  listTitle: 'Gemerkt · {{personCount}} von {{maxCount}}',
  since: 'Seit {{date}}',
  rename: 'Ändern',
  renameLabel: '{{name}} ändern',
  forget: 'Löschen',
  forgetLabel: '{{name}} löschen',
  forgetTitle: '{{name}} löschen?',
  forgetBody:
    'Die Stimme wird von diesem Telefon gelöscht. Gespeicherte Gespräche behalten den Namen.',
  empty: {
    title: 'Noch niemand gemerkt',
    body: 'Tippen Sie bei laufenden Untertiteln auf einen Beitrag, dann auf „Wer ist das?“ und auf „Stimme merken“.',
    action: 'Zum Mitlesen',
  },
  unreadable: {
    title: 'Stimmen nicht lesbar',
    body: 'Der sichere Speicher des Telefons ließ sich nicht öffnen. Nichts wurde gelöscht.',
  },
  error: {
    duplicateName: '„{{name}}“ steht schon in der Liste.',
    invalidName: 'Höchstens {{maxLength}} Zeichen.',
    failed: 'Der neue Name wurde nicht gespeichert. Versuchen Sie es erneut.',
    forgetFailed: 'Die Stimme wurde nicht gelöscht. Versuchen Sie es erneut.',
  },
};
