import type { Translation } from '../../translation';

export const boost: Translation<'boost'> = {
  title: 'Boost',
  route: {
    headphones: 'Verbunden: Kopfhörer',
    unconfirmed: 'Verbunden: neues Gerät',
    notHeadphones: 'Zum Starten Kopfhörer verbinden',
  },
  status: { off: 'Aus', starting: 'Startet', on: 'An' },
  input: 'Pegel',
  inputLevel: 'Pegel des Mikrofons',
  gain: {
    label: 'Verstärkung',
    value: '{{gainDb}} dB',
    decrease: 'Verstärkung verringern',
    increase: 'Verstärkung erhöhen',
    safetyNote:
      'Lauter Ton kann Ihrem Gehör schaden. Verstärken Sie nur so viel wie nötig.',
  },
  balance: {
    label: 'Balance',
    center: 'Mitte',
    left: '{{percent}} % links',
    right: '{{percent}} % rechts',
    leftSymbol: 'L',
    rightSymbol: 'R',
    moveLeft: 'L, Balance nach links',
    moveRight: 'R, Balance nach rechts',
  },
  noiseReduction: 'Lärmfilter',
  noiseReductionDetail: 'Dämpft Lüfter und Verkehr',
  headphonesNote:
    'Boost spielt über Kopfhörer oder Hörgeräte, nie über den Lautsprecher.',
  bluetoothNote:
    'Bluetooth verzögert den Ton, was wie ein Echo klingen kann. Kopfhörer mit Kabel vermeiden das.',
  microphoneDenied:
    'Erlauben Sie ihn in den Einstellungen Ihres Telefons, um Boost zu nutzen.',
  confirmation: {
    title: 'Tragen Sie dieses Gerät?',
    body: 'Über einen Lautsprecher oder im Auto würde Boost laut pfeifen.',
    confirm: 'Ja, starten',
    decline: 'Nein, ein Lautsprecher',
  },
  devices: {
    title: 'Geräte',
    explanation:
      'Sie haben bestätigt, dass Sie diese Geräte tragen. Wenn Sie eines entfernen, fragt Boost erneut.',
    unnamed: 'Gerät ohne Namen',
    connected: 'Verbunden',
    notConnected: 'Nicht verbunden',
    forget: 'Gerät entfernen',
  },
  stopped: {
    disconnected: {
      title: 'Boost ist aus',
      body: 'Ihre Kopfhörer wurden getrennt.',
    },
    interrupted: {
      title: 'Boost ist aus',
      body: 'Ein Anruf oder eine andere App hat es unterbrochen.',
    },
    outputChanged: {
      title: 'Boost ist aus',
      body: 'Der Ton ist zu einem anderen Gerät gewechselt.',
    },
    microphoneFailed: {
      title: 'Boost ist aus',
      body: 'Das Mikrofon ist ausgefallen.',
    },
    outputFailed: {
      title: 'Boost ist aus',
      body: 'Der Ton konnte nicht auf Ihren Kopfhörern abgespielt werden.',
    },
  },
};
