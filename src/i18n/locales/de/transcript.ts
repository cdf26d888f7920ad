import type { Translation } from '../../translation';

export const transcript: Translation<'transcript'> = {
  you: 'Sie',
  numberedSpeaker: 'Person {{number}}',
  unknownSpeaker: 'Person',
  typed: 'Getippt',
  bookmarked: 'Markiert',
  soundTag: 'Geräusch: {{sound}}',
  bubbleHint: 'Zeigt Optionen für diesen Beitrag',
  quote: '„{{text}}“',
  addBookmark: 'Markieren',
  removeBookmark: 'Markierung entfernen',
  copy: 'Text kopieren',
  copied: 'Kopiert',
  correctText: 'Text korrigieren',
  textField: 'Was gesagt wurde',
  nameField: 'Name',
  addNote: 'Notiz hinzufügen',
  editNote: 'Notiz ändern',
  removeNote: 'Notiz entfernen',
  noteField: 'Notiz',
  stepper: {
    previous: 'Voriger',
    previousLabel: 'Voriger Satz',
    next: 'Nächster',
    nextLabel: 'Nächster Satz',
    position: '{{position}} von {{total}}',
  },
  wordOffer: {
    title: 'Korrigiert',
    body: 'Aus „{{word}}“ wurde „{{replacement}}“.',
    replace: 'Überall ersetzen',
    replaceDetail_one: 'In {{count}} weiteren Beitrag dieses Gesprächs',
    replaceDetail_other: 'In {{count}} weiteren Beiträgen dieses Gesprächs',
    replaced_one: 'In {{count}} Beitrag ersetzt',
    replaced_other: 'In {{count}} Beiträgen ersetzt',
    add: 'Zu „Meine Wörter“ hinzufügen',
    addDetail: 'So wird es künftig besser erkannt',
    added: 'Steht jetzt in „Meine Wörter“',
  },
  whoIsThis: {
    title: 'Wer ist das?',
    remember: 'Stimme merken',
    rememberDetail: 'Fragen Sie vorher',
    remembered: 'Gemerkt. Unter „Optionen“ können Sie sie löschen.',
    others: 'Oder schon im Gespräch',
    someoneNew: 'Jemand Neues',
    scope: {
      title: 'Ändern',
      speaker: 'Alles von {{label}}',
      segment: 'Nur diesen Beitrag',
    },
    speakerLimit:
      'Ein Gespräch hat höchstens sechs Personen. Wählen Sie eine davon.',
    rememberError: {
      tooLittleSpeech:
        'Der Name ist gespeichert. Für die Stimme muss die Person noch etwas sprechen. Speichern Sie dann erneut.',
      limitReached:
        'Der Name ist gespeichert, aber es sind schon {{maxCount}} Stimmen gemerkt. Löschen Sie eine unter „Optionen“.',
      invalidName:
        'Der Name ist gespeichert. Für die Stimme muss er kürzer sein.',
      failed:
        'Der Name ist gespeichert, die Stimme aber nicht. Versuchen Sie es erneut.',
    },
  },
  corrected: {
    move: 'Beitrag gehört jetzt zu „{{label}}“',
    merge: 'Personen vereint als „{{label}}“',
  },
  keepCorrection: 'OK',
};
