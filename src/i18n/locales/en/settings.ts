export const settings = {
  captions: {
    title: 'Captions',
    size: 'Caption size',
    preview: 'Captions look like this.',
    systemSizeNote: 'Your phone’s text size is larger, so captions use that.',
    language: 'Language',
    noKeywords: 'None yet',
    keywordCount_one: '{{count}} word',
    keywordCount_other: '{{count}} words',
    voice: 'Your voice',
    calibrated: 'Calibrated',
    notCalibrated: 'Not set up',
    keepAwake: 'Keep screen awake',
    keepAwakeDetail: 'While listening',
  },
  theme: {
    title: 'Theme',
    sample: 'Aa',
    names: {
      light: 'Light',
      dark: 'Dark',
      lightHighContrast: 'Light High Contrast',
      darkHighContrast: 'Dark High Contrast',
      system: 'System',
    },
  },
  privacy: {
    title: 'Privacy',
    heading: 'Everything stays on this phone',
    statement:
      'Saylight recognizes speech and sounds on your phone, and never saves or sends audio. Conversations leave this phone only when you share them. There is no account, and the developer collects no data.',
    autoSave: 'Auto-save',
    autoSaveOn: 'Saves to History',
    autoSaveOff: 'Asks each time',
  },
  deletion: {
    allData: {
      label: 'Delete all data',
      title: 'Delete all data?',
      body: 'This deletes every conversation, the sound log, saved voices, your own sounds and your settings. Captions, Boost and sound alerts stop. You can’t undo this.',
      confirm: 'Delete everything',
      incomplete:
        'The last attempt didn’t finish. Some data may still be on this phone.',
    },
    settings: {
      title: 'Reset your settings?',
      body: 'All settings return to their defaults, and sound alerts turn off. Your conversations and your voice profile stay.',
      confirm: 'Reset',
    },
    pending: 'Deleting…',
    failedTitle: 'Couldn’t delete everything',
    failedBody:
      'Some data is still on this phone, and sound alerts are off. Try again. If it keeps failing, restart your phone first.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
  },
  licenses: {
    title: 'Licenses and credits',
    intro: 'Saylight is built on the work of these people and projects.',
    groups: {
      models: 'Models',
      trainingData: 'Training data',
      design: 'Typeface and icons',
      software: 'Software',
    },
    texts: 'License texts',
  },
  recovery: {
    allData: {
      title: 'Saylight can’t open your conversations',
      body: 'Nothing has been deleted. Try again. If it keeps failing, free up space and restart your phone.',
      erase: 'Erase and start over',
    },
    settings: {
      title: 'Saylight can’t read your settings',
      body: 'Nothing has been deleted. Try again. If it keeps failing, restart your phone.',
      erase: 'Reset settings',
    },
    loader: {
      title: 'Saylight couldn’t start',
      body: 'Your conversations are safe. Try again. If it keeps failing, update Saylight, or send the log to its developer.',
    },
    retryFailed: 'It still doesn’t work.',
    renderError: {
      title: 'Something went wrong',
      body: 'Saylight couldn’t show this screen. Your saved conversations are safe.',
      stopCaptions: 'Stop captions',
    },
  },
} as const;
