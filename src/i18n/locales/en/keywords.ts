export const keywords = {
  title: 'My words',
  intro:
    'Names and terms listed here help captions get them right. With Vibrate on, your phone also vibrates when someone else says one.',
  fieldLabel: 'Name or word, or a pasted list',
  add: 'Add',
  vibrate: 'Vibrate',
  vibrateLabel: 'Vibrate for {{keyword}}',
  remove: 'Remove',
  removeLabel: 'Remove {{keyword}}',
  listTitle: 'Your words · {{keywordCount}} of {{maxCount}}',
  empty: 'No words yet. Start with your own name.',
  error: {
    empty: 'This can’t be empty.',
    noLetters: 'Use at least one letter or number.',
    tooLong:
      'Use at most {{maxLength}} characters for each. Separate several with commas.',
    duplicate: 'That one is already on your list.',
    listFull: 'The list holds {{maxCount}} words. Remove one first.',
  },
} as const;
