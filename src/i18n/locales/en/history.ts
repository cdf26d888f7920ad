export const history = {
  untitled: 'Conversation',
  today: 'Today',
  yesterday: 'Yesterday',
  duration: {
    seconds: '{{seconds}}\u00a0sec',
    minutes: '{{minutes}}\u00a0min',
    hours: '{{hours}}\u00a0h',
  },
  speakerCount_one: '{{count}}\u00a0speaker',
  speakerCount_other: '{{count}}\u00a0speakers',
  empty: {
    title: 'Read it again later',
    body: 'No saved conversations yet. Start listening on the Listen tab.',
    action: 'Go to Listen',
  },
  loadFailed: {
    title: 'Couldn’t load your conversations',
    body: 'Nothing has been deleted.',
  },
  search: {
    label: 'Search conversations',
    placeholder: 'Search',
    clear: 'Clear',
    clearLabel: 'Clear search',
    noResults: 'Nothing found',
    noResultsBody:
      'No conversation contains “{{query}}”. Try a shorter word or another spelling.',
    showAll: 'Show all',
    matchPosition: 'Match {{position}} of {{total}}',
    next: 'Next',
    nextLabel: 'Next match',
  },
  detail: {
    title: 'Transcript',
    missing: 'This conversation is no longer here',
    loadFailed: 'Couldn’t open this conversation',
    backToHistory: 'Back to History',
    renameSpeaker: 'Rename {{label}}',
  },
  bookmarks: {
    action: 'Bookmarks',
    only: 'Bookmarks only',
    empty: 'No bookmarks yet',
    emptyBody: 'Tap a caption, then tap Bookmark.',
    showAll: 'Show all',
  },
  rename: {
    action: 'Rename',
    title: 'Rename conversation',
    field: 'Title',
  },
  share: {
    action: 'Share',
    typedReply: 'Typed reply',
    failed: 'Couldn’t share',
    failedBody: 'Check that your phone has free space, then try again.',
  },
  delete: {
    title: 'Delete this conversation?',
    body: '“{{title}}” will be removed from this phone. This can’t be undone.',
  },
} as const;
