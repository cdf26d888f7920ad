export const transcript = {
  you: 'You',
  numberedSpeaker: 'Speaker {{number}}',
  unknownSpeaker: 'Speaker',
  typed: 'Typed',
  bookmarked: 'Bookmarked',
  soundTag: 'Sound: {{sound}}',
  bubbleHint: 'Shows options for this caption',
} as const;
