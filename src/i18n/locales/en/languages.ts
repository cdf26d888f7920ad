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
  notice: {
    unavailableTitle: "This language isn't available offline on this device",
    notInstalled: 'Install {{language}}, or choose another language.',
    downloadFailed:
      'The download of {{language}} didn’t start. Check your internet connection.',
    unsupported:
      'This phone has no offline captions for {{language}}. Choose another language.',
    refused:
      'The phone couldn’t start {{language}} just now. Try again, or choose another language.',
    downloadingTitle: 'Downloading {{language}}',
    downloading:
      'Stay connected to the internet. Captions work as soon as it has finished.',
    noRecognizerTitle: 'This phone can’t make captions',
    noRecognizer:
      'It has no offline speech recognition. A system update may add it. Boost and Alerts still work.',
    download: 'Download',
    installOrChange: 'Install or change',
    change: 'Change language',
  },
  loadFailed: 'The phone’s languages couldn’t be read.',
} as const;
