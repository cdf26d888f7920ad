export const listen = {
  start: 'Start',
  stop: 'Stop',
  resume: 'Resume',
  status: {
    ready: 'Ready',
    starting: 'Starting…',
    listening: 'Listening · {{elapsedTime}}',
    paused: 'Paused',
    stopping: 'Finishing…',
    saved: 'Saved to History',
    unsaved: 'Not saved yet',
    unavailable: 'Not listening',
  },
  announcements: { started: 'Captions are on', stopped: 'Captions are off' },
  welcome: {
    title: 'See what people say',
    body: 'Tap Start and point your phone toward the person talking.',
    privacy: 'Works offline. Your conversations stay on this phone.',
  },
  silence: {
    title: 'Listening…',
    body: 'Words appear here as soon as someone talks.',
  },
  toolbar: {
    smaller: 'Smaller',
    larger: 'Larger',
    clear: 'Clear',
    pin: 'Pin',
    pinHint: 'Keeps the newest words in view',
    reply: 'Reply',
  },
  jumpToLatest: 'Jump to latest',
  notice: {
    microphoneDenied: 'Turn it on in your phone’s settings to see captions.',
    recognitionDeniedTitle: 'Speech recognition is off',
    recognitionDenied:
      'Turn it on in your phone’s settings to see captions. It runs only on this phone.',
    languageUnavailableTitle:
      "This language isn't available offline on this device",
    languageUnavailable: 'Install {{language}}, or choose another language.',
    languageAction: 'Install or change',
    dictationDisabledTitle: 'Dictation is off',
    dictationDisabled:
      'Captions need it. Open Settings, then General, then Keyboard, and turn on Enable Dictation.',
    microphoneUnavailableTitle: 'The microphone is busy',
    microphoneUnavailable: 'End the call or close the app that is using it.',
    recognizerFailedTitle: 'Captions stopped',
    recognizerFailed:
      'This phone’s speech recognition stopped working. Your captions so far are kept.',
    pausedTitle: 'Listening paused',
    paused: 'Nothing is captioned until you tap Resume.',
  },
  saveDecision: {
    title: 'Save this conversation?',
    body: 'From {{date}}, {{time}}: “{{excerpt}}”',
    discard: 'Discard',
  },
  reply: {
    fieldLabel: 'Your reply',
    placeholder: 'Type a reply',
    show: 'Show',
    phrasesLabel: 'Ready phrases',
    phrases: {
      slowly: 'Please speak more slowly',
      captions: 'I’m reading captions on this phone',
      repeat: 'Could you say that again?',
      oneAtATime: 'One at a time, please',
      write: 'Could you write that down?',
      thanks: 'Thank you',
    },
    rotate: 'Rotate',
  },
} as const;
