import type { Translation } from '../../translation';

export const transcript: Translation<'transcript'> = {
  you: 'Sie',
  numberedSpeaker: 'Person {{number}}',
  unknownSpeaker: 'Person',
  typed: 'Getippt',
  bookmarked: 'Markiert',
  soundTag: 'Geräusch: {{sound}}',
  bubbleHint: 'Zeigt Optionen für diesen Beitrag',
};
