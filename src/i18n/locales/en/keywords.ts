export const keywords = {
  title: 'Word alerts',
  intro:
    'While captions are on, your phone vibrates when someone else says one of these, and the word is highlighted.',
  fieldLabel: 'Name or word',
  add: 'Add',
  remove: 'Remove',
  removeLabel: 'Remove {{keyword}}',
  listTitle: 'Your words · {{keywordCount}} of {{maxCount}}',
  empty: 'No words yet. Start with your own name.',
  duplicate: 'That one is already on your list.',
  listFull: 'The list holds {{maxCount}} words. Remove one first.',
} as const;
