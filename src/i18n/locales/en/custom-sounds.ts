export const customSounds = {
  title: 'My sounds',
  add: 'Add a sound',
  addDetail: 'Your own doorbell or appliance',
  limit: {
    title: 'You have {{limit}} sounds',
    body: 'That is the limit. Delete one to add another.',
  },
  edit: 'Rename',
  replace: 'Record again',
  improve: 'Improve',
  improveHint:
    'Record it once more, and Saylight will catch it from further away.',
  deletion: {
    title: 'Delete “{{name}}”?',
    body: 'You won’t be alerted to it any more. Its entries in Recent sounds stay.',
  },
  microphoneDenied: 'Turn it on in your phone’s settings to record a sound.',
  intro: {
    title: 'Let it sound three times',
    improveTitle: 'Let it sound once more',
    body: 'Leave your phone near the sound. Saylight waits three minutes each time, so you can walk to the door.',
    suitable: 'For chimes, beeps, buzzers and tunes',
    privacy: 'The recordings are not kept',
    alarms: 'Alerts pause, but alarms still work',
    start: 'Start listening',
  },
  recording: {
    progress: '{{number}} of {{total}}',
    titles: {
      first: 'Let it sound now',
      second: 'Let it sound again',
      third: 'One last time',
    },
    body: 'Keep your phone near the sound, and the room quiet.',
    hearing: 'Hearing something…',
    overlongTitle: 'That’s enough',
    overlongBody: 'Stop the sound, or wait until it ends.',
    ordinals: {
      first: 'First time',
      second: 'Second time',
      third: 'Third time',
    },
    heard: 'Heard clearly · {{seconds}} sec',
    listening: 'Listening…',
    finishEarly: 'Can’t repeat it? Save now',
    level: 'Microphone level',
  },
  hints: {
    tooQuiet: 'That was too quiet. Move your phone closer.',
    speech: 'That was a voice. Still listening.',
    noise: 'That was only noise. Still listening.',
    different: 'One sounded different, so it didn’t count.',
  },
  problems: {
    tooQuiet: {
      title: 'The sound was too quiet',
      body: 'Move your phone closer to it.',
    },
    speech: {
      title: 'That sounded like speech',
      body: 'Saylight learns chimes, beeps, buzzers and tunes, but not voices.',
    },
    noise: {
      title: 'Saylight heard only noise',
      body: 'It needs a sound with a clear pitch. Turn off fans and the TV, and move closer.',
    },
    different: {
      title: 'Those were different sounds',
      body: 'Use the same sound each time. If your doorbell has several tunes, add each one.',
    },
    timeout: {
      title: 'Saylight didn’t hear it',
      body: 'Check that the sound plays, and move your phone closer.',
    },
    interrupted: {
      title: 'Listening was interrupted',
      body: 'End any call, and keep Saylight open while it listens.',
    },
    microphoneFailed: {
      title: 'The microphone isn’t working',
      body: 'Close other apps that record sound.',
    },
  },
  duplicate: {
    title: 'Too similar to “{{name}}”',
    body: 'Saylight couldn’t tell the two apart. If you can, choose another tune on this device.',
  },
  naming: {
    title: 'Name your sound',
    name: 'Name',
    icon: 'Icon',
    icons: {
      bell: 'Doorbell',
      intercom: 'Intercom',
      phone: 'Phone',
      washingMachine: 'Washer',
      microwave: 'Microwave',
      cooking: 'Oven',
      refrigerator: 'Fridge',
      alarmClock: 'Clock',
      waveform: 'Other',
    },
  },
  discard: {
    title: 'Discard this sound?',
    body: 'You would have to record it again.',
  },
  trial: {
    listening: {
      title: 'Now try it',
      body: 'Take your phone to where you usually are, and let “{{name}}” sound.',
    },
    matched: {
      title: 'It works',
      body: 'Saylight recognized “{{name}}”. A similar beep can set it off too. If so, lower its sensitivity.',
    },
    stopped: {
      title: 'Not heard yet',
      body: 'Try “{{name}}” again. If Saylight misses it, raise its sensitivity or record it again.',
    },
    listeningOff: 'Turn on “Listen for sounds” to be alerted.',
    skip: 'Skip',
  },
} as const;
