export const languages = {
  title: 'Caption language',
  shortTitle: 'Language',
  chipLabel: 'Caption language: {{language}}',
  search: 'Search',
  recent: 'Recently used',
  installed: 'On this phone',
  notInstalled: 'Not installed',
  download: 'Tap to download',
  downloading: 'Downloading…',
  downloadFailed: 'The download didn’t start. Tap to try again.',
  showSteps: 'Tap to see how to install it',
  stepsTitle: 'Install {{language}}',
  steps: {
    open: 'Open Settings, then General, then Keyboard.',
    add: 'Under Keyboards, add this language.',
    enable: 'Turn on Enable Dictation, and stay on Wi-Fi while it downloads.',
    choose:
      'Come back here and choose it. If it still isn’t installed, this phone can’t caption it offline.',
  },
  noMatch: 'No language matches. Try another spelling.',
  none: 'This phone has no offline speech recognition. A system update may add it.',
  loadFailed: 'The phone’s languages couldn’t be read.',
} as const;
