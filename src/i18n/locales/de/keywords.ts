import type { Translation } from '../../translation';

export const keywords: Translation<'keywords'> = {
  title: 'Meine Wörter',
  intro:
    'Namen und Begriffe auf dieser Liste werden besser erkannt. Mit „Vibrieren“ vibriert Ihr Telefon, wenn jemand anderes sie sagt.',
  fieldLabel: 'Name, Wort oder eingefügte Liste',
  add: 'Hinzufügen',
  vibrate: 'Vibrieren',
  vibrateLabel: 'Vibrieren bei {{keyword}}',
  remove: 'Entfernen',
  removeLabel: '{{keyword}} entfernen',
  listTitle: 'Ihre Wörter · {{keywordCount}} von {{maxCount}}',
  empty: 'Noch keine Wörter. Beginnen Sie mit Ihrem Namen.',
  error: {
    empty: 'Bitte geben Sie etwas ein.',
    noLetters: 'Verwenden Sie mindestens einen Buchstaben oder eine Ziffer.',
    tooLong:
      'Höchstens {{maxLength}} Zeichen pro Eintrag. Trennen Sie mehrere mit Kommas.',
    duplicate: 'Das steht schon auf Ihrer Liste.',
    listFull:
      'Die Liste fasst {{maxCount}} Wörter. Entfernen Sie zuerst eines.',
  },
};
