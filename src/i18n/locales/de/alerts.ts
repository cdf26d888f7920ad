import type { Translation } from '../../translation';

export const alerts: Translation<'alerts'> = {
  soundTypes: {
    fire_alarm: 'Feueralarm',
    smoke_detector: 'Rauchmelder',
    carbon_monoxide: 'CO-Melder',
    siren: 'Sirene',
    doorbell: 'Türklingel',
    knock: 'Klopfen',
    baby_cry: 'Baby weint',
    dog_bark: 'Hund bellt',
    phone_ring: 'Telefon klingelt',
    timer: 'Wecker oder Piepen',
    water_running: 'Wasser läuft',
    car_horn: 'Autohupe',
    smoke_alarm_battery: 'Batterie im Rauchmelder',
  },
  unnamedSound: 'Mein Geräusch',
  acknowledge: 'Gesehen',
  ok: 'OK',
  percentage: '{{percent}}\u00a0%',
  confidence: '{{percentage}}\u00a0sicher',
  heardAt: '{{time}} · {{confidence}}',
  status: {
    off: 'Aus',
    starting: 'Startet …',
    listening_one: '{{count}} Geräusch aktiv',
    listening_other: '{{count}} Geräusche aktiv',
    noSounds: 'Nichts ausgewählt',
    interrupted: 'Pausiert',
    silenced: 'Hört nichts',
    failed: 'Hört nicht zu',
    denied: 'Mikrofon aus',
    modelFailed: 'Nur Alarmtöne',
  },
  master: {
    label: 'Geräusche erkennen',
    description: 'Auch bei Sperre',
    lastSound: 'Zuletzt: {{sound}}, {{time}}',
    turnOff: 'Ausschalten',
    deniedBody:
      'Erlauben Sie den Zugriff in den Einstellungen, damit Saylight Geräusche melden kann.',
  },
  groups: {
    emergency: 'Notfall',
    home: 'Zu Hause',
    other: 'Weitere Geräusche',
  },
  rule: {
    vibrate: 'Vibration',
    flash: 'Blitz',
    more: 'Mehr',
    optionLabel: '{{sound}}: {{option}}',
    moreHint: 'Sensibilität und Test',
    vibration: 'Vibration',
    vibrationOff: 'Für dieses Geräusch aus',
    shortPulse: 'kurz',
    longPulse: 'lang',
  },
  sensitivity: {
    label: 'Sensibilität',
    low: 'Niedrig',
    normal: 'Normal',
    high: 'Hoch',
    descriptions: {
      low: 'Weniger Fehlalarme, aber Leises kann überhört werden.',
      normal: 'Passt meistens: erkennt Deutliches, mit wenigen Fehlalarmen.',
      high: 'Erkennt auch Leises, mit mehr Fehlalarmen.',
    },
  },
  test: {
    button: 'Meldung testen',
    title: 'Test: {{sound}}',
    body: 'Dies ist nur ein Test.',
  },
  alarm: {
    remaining_one: '{{count}} weiterer Alarm folgt',
    remaining_other: '{{count}} weitere Alarme folgen',
  },
  log: {
    title: 'Zuletzt gehört',
    showLog: 'Zuletzt',
    showRules: 'Liste',
    emptyTitle: 'Noch nichts gehört',
    emptyBody: 'Hier stehen die Geräusche, die Saylight hört.',
    emptyBodyOff:
      'Schalten Sie „Geräusche erkennen“ ein, um sie hier zu sehen.',
    date: 'Datum',
    time: 'Uhrzeit',
    confidence: 'Gewissheit',
    clear: 'Leeren',
    clearTitle: 'Liste leeren?',
    clearBody:
      'Alle Einträge werden gelöscht. Geräusche werden weiter gemeldet.',
    clearConfirm: 'Alle löschen',
  },
  safety: {
    title: 'Bevor Sie sich darauf verlassen',
    body: 'Saylight kann Geräusche überhören und ersetzt keinen Rauch- oder CO-Melder für Gehörlose. Halten Sie das Telefon geladen, unbedeckt und in Ihrer Nähe.',
    confirm: 'Verstanden',
  },
  problems: {
    interrupted: {
      title: 'Erkennung pausiert',
      body: 'Ein Anruf oder eine andere App nutzt das Mikrofon.',
    },
    silenced: {
      title: 'Saylight hört nichts',
      body: 'Das Mikrofon ist stumm oder eine andere App nutzt es.',
    },
    failed: {
      title: 'Erkennung gestoppt',
      body: 'Saylight kann das Mikrofon nicht starten.',
    },
    denied: {
      title: 'Erkennung gestoppt',
      body: 'Saylight braucht Zugriff auf das Mikrofon.',
    },
    modelFailed: {
      title: 'Erkennung eingeschränkt',
      body: 'Zurzeit werden nur übliche Alarmtöne erkannt. Saylight versucht es weiter.',
    },
  },
  watchdog: {
    title: 'Geräuscherkennung gestoppt',
    body: 'Öffnen Sie Saylight, um sie wieder zu starten.',
  },
  delivery: {
    allow: 'Erlauben',
    allowNotifications: 'Mitteilungen erlauben',
    notificationsOff: {
      title: 'Mitteilungen sind aus',
      body: 'Das Telefon vibriert weiter, aber Sie sehen Meldungen nur in der geöffneten App.',
    },
    channelBlocked: {
      title: 'Einige Mitteilungen sind blockiert',
      body: 'Schalten Sie „{{channel}}“ ein, um sie auf dem Sperrbildschirm zu sehen.',
    },
    bypassOff: {
      title: '„Nicht stören“ kann Alarme verbergen',
      body: 'Erlauben Sie „{{channel}}“ auch bei „Nicht stören“.',
    },
    policyAccessOff: {
      title: '„Nicht stören“ kann Alarme verbergen',
      body: 'Geben Sie Saylight Zugriff auf „Nicht stören“, damit Notfälle durchkommen.',
    },
    doNotDisturbOn: {
      title: '„Nicht stören“ ist an',
      body: 'Notfälle kommen durch. Für andere Geräusche können Sie Ausnahmen erlauben.',
    },
    focus: {
      label: 'Fokus',
      description:
        'Erlauben Sie dringliche Mitteilungen, damit Notfälle durchkommen.',
    },
  },
  channels: {
    alarm: 'Feuer- und Gasalarm',
    siren: 'Sirenen',
    status: 'Zuhören gestoppt',
    baby: 'Baby',
    door: 'Tür',
    ringing: 'Telefon und Wecker',
    other: 'Weitere Geräusche',
    custom: 'Meine Geräusche',
    silent: 'Geräusche ohne Vibration',
  },
};
