import type { Translation } from '../../translation';

export const boost: Translation<'boost'> = {
  title: 'Boost',
  route: {
    headphones: 'Verbunden: Kopfhörer',
    unconfirmed: 'Verbunden: neues Gerät',
    loudspeaker: 'Verbunden: Lautsprecher',
  },
  connect: {
    title: 'Zum Starten Kopfhörer verbinden',
    notHeadphones: 'Ohrhörer und Hörgeräte gehen auch.',
    loudspeaker:
      'Sie haben dieses Gerät als Lautsprecher angegeben. Unter „Geräte“ können Sie das ändern.',
  },
  status: { off: 'Aus', starting: 'Startet', on: 'An' },
  turnOff: 'Boost ausschalten',
  inputLevel: 'Pegel des Mikrofons',
  gain: {
    label: 'Lautstärke',
    value: '{{gainDb}} dB',
    decrease: 'Leiser',
    increase: 'Lauter',
    safetyNote:
      'Lauter Ton kann Ihrem Gehör schaden. Verstärken Sie nur so viel wie nötig.',
  },
  volume: {
    mutedTitle: 'Die Lautstärke steht auf null',
    mutedBody: 'Stellen Sie Ihr Telefon mit den Seitentasten langsam lauter.',
    raise:
      'Noch zu leise? Stellen Sie Ihr Telefon mit den Seitentasten lauter.',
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
  startingPointNote:
    'Kopfhörer, die Sie noch nicht eingestellt haben, beginnen mit diesen Werten.',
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
      'Boost merkt sich jedes Gerät und seine Einstellungen. Wenn Sie eines entfernen, beginnt es von vorn.',
    loudspeaker: 'Lautsprecher',
    unnamed: 'Gerät ohne Namen',
    connected: 'Verbunden',
    notConnected: 'Nicht verbunden',
    forget: 'Gerät entfernen',
  },
  stoppedTitle: 'Boost ist aus',
  startFailedTitle: 'Boost startet nicht',
  stopReasons: {
    disconnected: 'Ihre Kopfhörer wurden getrennt.',
    outputChanged: 'Der Ton ist zu einem anderen Gerät gewechselt.',
    interrupted: 'Ein Anruf oder eine andere App nutzt den Ton.',
    microphoneFailed: 'Das Mikrofon funktioniert nicht.',
    outputFailed: 'Der Ton ließ sich nicht über Ihre Kopfhörer abspielen.',
    permissionRevoked: 'Der Zugriff auf das Mikrofon wurde ausgeschaltet.',
  },
  howl: {
    title: 'Boost ist jetzt leiser',
    body: 'Es hat gepfiffen. Halten Sie Ihr Telefon von den Kopfhörern fern.',
    note: 'Um {{reductionDb}} dB leiser, damit es nicht pfeift.',
  },
  tuning: {
    title: 'Klang anpassen',
    duration: 'Dauert zwei Minuten',
    tunedTitle: 'Klang angepasst',
    summary: 'Links: {{left}} · Rechts: {{right}}',
    profiles: {
      slope: 'ausgewogen',
      flat: 'natürlich',
      midrange: 'deutlicher',
      treble: 'heller',
    },
    progress: '{{number}} von {{total}}',
    next: 'Weiter',
    off: {
      title: 'Setzen Sie Ihre Kopfhörer auf',
      body: 'Sie vergleichen ein paar Klänge, ein Ohr nach dem anderen. Es geht um Ihren Geschmack und ist kein Hörtest.',
      start: 'Boost einschalten',
    },
    loudness: {
      title: 'Wie laut ist es angenehm?',
      body: 'Bitten Sie jemanden zu sprechen, oder schalten Sie den Fernseher ein.',
    },
    ears: { left: 'Linkes Ohr', right: 'Rechtes Ohr' },
    comparison: {
      title: 'Was klingt klarer?',
      body: 'Tippen Sie beide an und hören Sie der Stimme zu.',
      option: 'Klang {{option}}',
      hearSecond: 'Jetzt 2 anhören',
      choose: '{{option}} ist klarer',
      same: 'Beide klingen gleich',
    },
    playing: 'Läuft',
    tapToHear: 'Anhören',
    balance: {
      title: 'Holen Sie die Stimme in die Mitte',
      body: 'Sie sollte auf beiden Ohren gleich laut wirken.',
    },
    result: {
      title: 'Neuen Klang behalten?',
      body: 'Tippen Sie beide zum Vergleich an. Er gilt nur für diese Kopfhörer.',
      before: 'Vorher',
      after: 'Neu',
      keep: 'Behalten',
    },
  },
};
