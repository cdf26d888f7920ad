export const boost = {
  title: 'Boost',
  route: {
    headphones: 'Connected: headphones',
    unconfirmed: 'Connected: new device',
    notHeadphones: 'Connect headphones to start',
  },
  status: { off: 'Off', starting: 'Starting', on: 'On' },
  input: 'Input',
  inputLevel: 'Input level',
  gain: {
    label: 'Gain',
    value: '{{gainDb}} dB',
    decrease: 'Decrease gain',
    increase: 'Increase gain',
    safetyNote:
      'Loud sound can harm your hearing. Use the lowest gain that works.',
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
  headphonesNote:
    'Boost plays through headphones, earbuds or hearing aids, never the speaker.',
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
      'You confirmed that you wear these devices. If you forget one, Boost asks again.',
    unnamed: 'Unnamed device',
    connected: 'Connected',
    notConnected: 'Not connected',
    forget: 'Forget this device',
  },
  stopped: {
    disconnected: {
      title: 'Boost turned off',
      body: 'Your headphones were disconnected.',
    },
    interrupted: {
      title: 'Boost turned off',
      body: 'A call or another app interrupted it.',
    },
    outputChanged: {
      title: 'Boost turned off',
      body: 'The sound moved to another device.',
    },
    microphoneFailed: {
      title: 'Boost turned off',
      body: 'The microphone stopped working.',
    },
    outputFailed: {
      title: 'Boost turned off',
      body: 'The sound could not be played on your headphones.',
    },
  },
} as const;
