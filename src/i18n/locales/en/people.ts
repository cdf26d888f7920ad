export const people = {
  title: 'People',
  none: 'No remembered voices',
  count_one: '{{count}} remembered voice',
  count_other: '{{count}} remembered voices',
  intro:
    'Captions name these people when they talk. Their voice patterns stay in this phone’s secure storage; no recording is kept.',
  listTitle: 'Remembered · {{personCount}} of {{maxCount}}',
  since: 'Since {{date}}',
  rename: 'Rename',
  renameLabel: 'Rename {{name}}',
  forget: 'Forget',
  forgetLabel: 'Forget {{name}}',
  forgetTitle: 'Forget {{name}}?',
  forgetBody:
    'Their voice is deleted from this phone. Saved conversations keep the name.',
  empty: {
    title: 'No one is remembered yet',
    body: 'During captions, tap what someone said, choose “Who is this?” and turn on “Remember this voice”.',
    action: 'Go to Listen',
  },
  unreadable: {
    title: 'Can’t read the stored voices',
    body: 'This phone’s secure storage didn’t open. Nothing was deleted.',
  },
  error: {
    duplicateName: '“{{name}}” is already in the list.',
    invalidName: 'Use at most {{maxLength}} characters.',
    failed: 'The new name couldn’t be saved. Try again.',
    forgetFailed: 'The voice couldn’t be deleted. Try again.',
  },
} as const;
