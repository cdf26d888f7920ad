export const calibration = {
  title: 'Your voice',
  intro: {
    title: 'Teach Saylight your voice',
    body: 'Read three short sentences in a quiet room, and your own words are marked “You”. The recordings are not kept.',
    start: 'Set up my voice',
  },
  profile: {
    title: 'Saylight knows your voice',
    body: 'Set up on {{date}}. Your voice profile stays on this phone.',
    redo: 'Record again',
    delete: 'Delete my voice',
  },
  unreadable: {
    status: 'Can’t be read',
    title: 'Your voice can’t be read',
    body: 'Your voice profile is still stored, but this phone didn’t let Saylight open it. Until it does, your words are not marked “You”.',
  },
  captionsNotice:
    'Recording pauses your captions. A change to your voice profile ends the current conversation.',
  deleteDialog: {
    title: 'Delete your voice?',
    body: 'Your words will no longer be marked “You”. Saved conversations stay as they are.',
  },
  progress: '{{number}} of {{total}}',
  sentences: {
    first:
      'On sunny mornings I like to walk by the river and watch the boats go past.',
    second:
      'My neighbor bakes fresh bread every Friday and brings a warm loaf to my door.',
    third:
      'In the evening we sit in the garden, drink a cup of tea and talk about the day.',
  },
  instruction: {
    first: 'Tap Record and read aloud',
    next: 'Well done. Tap Record for the next sentence',
    reading: 'Read this aloud in your normal voice',
  },
  record: 'Record',
  ring: {
    label: 'Recording progress',
    waiting: 'Speak now',
    reading: 'Keep going',
    finishing: 'Almost done',
    busy: 'One moment',
  },
  problems: {
    tooQuiet: {
      title: 'Too quiet, try again.',
      body: 'Hold the phone closer and read the whole sentence.',
    },
    interrupted: {
      title: 'The recording was interrupted',
      body: 'Record this sentence again when you are ready.',
    },
    microphoneUnavailable: {
      title: 'The microphone isn’t available',
      body: 'End any call or other recording, then try again.',
    },
    modelFailed: {
      title: 'That didn’t work',
      body: 'Record this sentence again. If it keeps failing, restart Saylight.',
    },
  },
  denied: 'Saylight needs the microphone to learn your voice.',
  weak: {
    title: 'Calibration is weak; retry in a quiet room.',
    body: 'The three recordings sounded too different, so nothing was saved.',
    bodyWithProfile:
      'The three recordings sounded too different. Saylight keeps your earlier voice profile.',
  },
  completed: {
    title: 'All set',
    body: 'From now on, your own words are marked “You”.',
  },
} as const;
