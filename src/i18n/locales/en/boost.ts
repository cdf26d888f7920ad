export const boost = {
  title: 'Boost',
  route: {
    headphones: 'Connected: headphones',
    unconfirmed: 'Connected: new device',
    loudspeaker: 'Connected: speaker',
  },
  connect: {
    title: 'Connect headphones to start',
    notHeadphones: 'Earbuds and hearing aids work too.',
    loudspeaker:
      'You said that this device is a speaker. You can change that under Devices.',
  },
  status: { off: 'Off', starting: 'Starting', on: 'On' },
  turnOff: 'Turn Boost off',
  inputLevel: 'Input level',
  gain: {
    label: 'Loudness',
    value: '{{gainDb}} dB',
    decrease: 'Quieter',
    increase: 'Louder',
    safetyNote:
      'Loud sound can harm your hearing. Use the lowest loudness that works.',
  },
  volume: {
    mutedTitle: 'Your phone’s volume is at zero',
    mutedBody: 'Turn it up slowly with the side buttons.',
    raise:
      'Still too quiet? Turn up your phone’s volume with the side buttons.',
  },
  balance: {
    label: 'Balance',
    center: 'Center',
    left: '{{percent}}% left',
    right: '{{percent}}% right',
    leftSymbol: 'L',
    rightSymbol: 'R',
    moveLeft: 'L, move balance left',
    moveRight: 'R, move balance right',
  },
  noiseReduction: 'Noise reduction',
  noiseReductionDetail: 'Softens fans and traffic',
  startingPointNote:
    'Headphones that you have not adjusted yet start with these settings.',
  bluetoothNote:
    'Bluetooth adds a delay that can sound like an echo. Wired headphones avoid it.',
  microphoneDenied: 'Turn it on in your phone’s settings to use Boost.',
  confirmation: {
    title: 'Do you wear this device?',
    body: 'On a speaker or in a car, Boost would cause loud feedback.',
    confirm: 'Yes, turn on',
    decline: 'No, it’s a speaker',
  },
  devices: {
    title: 'Devices',
    explanation:
      'Boost remembers each device and its settings. If you forget one, it starts afresh.',
    loudspeaker: 'Speaker',
    unnamed: 'Unnamed device',
    connected: 'Connected',
    notConnected: 'Not connected',
    forget: 'Forget this device',
  },
  stoppedTitle: 'Boost turned off',
  startFailedTitle: 'Boost can’t start',
  stopReasons: {
    disconnected: 'Your headphones were disconnected.',
    outputChanged: 'The sound moved to another device.',
    interrupted: 'A call or another app is using the sound.',
    microphoneFailed: 'The microphone isn’t working.',
    outputFailed: 'The sound could not be played on your headphones.',
    permissionRevoked: 'Microphone access was turned off.',
  },
  howl: {
    title: 'Boost turned itself down',
    body: 'It was whistling. Keep your phone away from your headphones.',
    note: 'Turned down by {{reductionDb}} dB to stop the whistling.',
  },
  tuning: {
    title: 'Tune for my ears',
    duration: 'Takes two minutes',
    tunedTitle: 'Tuned for my ears',
    summary: 'Left: {{left}} · Right: {{right}}',
    profiles: {
      slope: 'balanced',
      flat: 'natural',
      midrange: 'crisper',
      treble: 'brighter',
    },
    progress: '{{number}} of {{total}}',
    next: 'Next',
    off: {
      title: 'Put on your headphones',
      body: 'You will compare a few sounds, one ear at a time. It finds what you prefer, and is not a hearing test.',
      start: 'Turn on Boost',
    },
    loudness: {
      title: 'Make the voice comfortable',
      body: 'Ask someone to talk, or turn on the TV.',
    },
    ears: { left: 'Left ear', right: 'Right ear' },
    comparison: {
      title: 'Which sounds clearer?',
      body: 'Tap each one, and listen to the voice.',
      option: 'Sound {{option}}',
      hearSecond: 'Now hear 2',
      choose: '{{option}} is clearer',
      same: 'They sound the same',
    },
    playing: 'Playing',
    tapToHear: 'Tap to hear',
    balance: {
      title: 'Move the voice to the middle',
      body: 'It should seem equally loud in both ears.',
    },
    result: {
      title: 'Keep the new sound?',
      body: 'Tap each one to compare. It is saved for these headphones only.',
      before: 'Before',
      after: 'Tuned',
      keep: 'Keep',
    },
  },
} as const;
