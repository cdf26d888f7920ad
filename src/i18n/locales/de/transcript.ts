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
  renameSpeaker: 'Namen ändern',
  nameField: 'Name',
  move: {
    action: 'Das hat jemand anderes gesagt',
    title: 'Wer hat das gesagt?',
    body: 'Nur dieser Beitrag ändert sich.',
    newSpeaker: 'Eine neue Person',
  },
  merge: {
    action: 'Dieselbe Person wie eine andere',
    title: 'Wer ist „{{label}}“?',
    body: 'Alle Beiträge von „{{label}}“ gehen an die Person, die Sie wählen.',
  },
  corrected: {
    move: 'Beitrag gehört jetzt zu „{{label}}“',
    merge: 'Personen vereint als „{{label}}“',
  },
  keepCorrection: 'OK',
};
