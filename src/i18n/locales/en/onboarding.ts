export const onboarding = {
  next: 'Next',
  continue: 'Continue',
  progress: 'Step {{number}} of {{total}}',
  steps: {
    captions: {
      title: 'Read every conversation',
      body: 'Words appear as people talk, with a color for each voice.',
    },
    boost: {
      title: 'Hear voices more clearly',
      body: 'Put on headphones, and Saylight makes the sound around you louder.',
    },
    alerts: {
      title: 'Notice important sounds',
      body: 'Your phone vibrates for the doorbell, an alarm or a crying baby.',
    },
    microphone: {
      title: 'Let Saylight listen',
      body: 'Saylight needs the microphone to hear for you. When your phone asks, allow it.',
    },
    speechRecognition: {
      title: 'Turn speech into text',
      body: 'When your phone asks, allow speech recognition. Its message may mention Apple, but Saylight keeps all speech on this phone.',
    },
    notifications: {
      title: 'Get alerts at any time',
      body: 'Notifications tell you about sounds while Saylight is not on the screen. When your phone asks, allow them.',
    },
    monitoring: {
      title: 'Turn on sound alerts?',
      body: 'The microphone then stays on, also in the background and while your phone is locked. Nothing is recorded.',
    },
    voice: {
      title: 'Teach Saylight your voice',
      body: 'Read three short sentences, and your own words are marked “You”.',
    },
  },
  languageReady: {
    title: 'Captions are ready',
    body: 'Saylight will caption {{language}}, also without internet.',
  },
  enableAlerts: 'Turn on alerts',
  granted: 'Allowed',
  denied: 'Not allowed. You can change this later in your phone’s settings.',
  calibrate: 'Set up my voice',
  skip: 'Skip for now',
  illustrations: {
    question: 'Tea or coffee?',
    answer: 'Tea, please!',
    partial: 'coming right',
    gain: '+12 dB',
    private: 'Stays on this phone',
    greeting: 'Good morning!',
    now: 'Just now',
    ownSpeech: 'That’s me!',
  },
} as const;
