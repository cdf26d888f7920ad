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
  batteryLevel: 'Akku bei {{percentage}}',
  waiting_one: '{{count}} weitere Meldung',
  waiting_other: '{{count}} weitere Meldungen',
  episode: {
    duration_one: 'Seit {{count}} Minute',
    duration_other: 'Seit {{count}} Minuten',
    count: '{{count}}-mal',
  },
  advice: {
    fire: 'Bringen Sie alle nach draußen, dann den Notruf verständigen.',
    gas: 'Bringen Sie alle an die frische Luft, dann den Notruf verständigen.',
    battery: 'Wechseln Sie die Batterie des Rauchmelders.',
  },
  snooze: {
    button: 'Pause',
    title: '„{{sound}}“ pausieren?',
    body: 'Saylight notiert das Geräusch weiter, meldet es aber nicht.',
    tenMinutes: '10 Minuten',
    oneHour: '1 Stunde',
    until: 'Pause bis {{time}}',
    end: 'Pause beenden',
    actions: {
      tenMinutes: '10 Min. Pause',
      oneHour: '1 Std. Pause',
    },
  },
  turnOff: {
    allTitle: 'Geräusche nicht mehr erkennen?',
    allBody:
      'Sie erfahren dann nichts von einem Rauchmelder oder anderen Geräuschen.',
    soundTitle: '„{{sound}}“ ausschalten?',
    soundBody:
      'Saylight warnt und weckt Sie dann nicht, wenn dieser Alarm ertönt.',
    confirm: 'Ausschalten',
  },
  night: {
    title: 'Nachtanzeige',
    close: 'Guten Morgen',
    charging: 'Wird geladen',
    notCharging: 'Wird nicht geladen',
    alarmsPass: 'Keine Einstellung blockiert Alarme',
    tested: 'Vibration und Licht am {{date}} getestet',
    notTested: 'Vibration und Licht noch nicht getestet',
    wakes: 'Weckt Sie bei: {{sounds}}',
    wakesNothing: 'Kein Geräusch weckt Sie',
  },
  phoneTest: {
    button: 'Telefon testen',
    start: 'Test starten',
    again: 'Erneut testen',
    done: 'Fertig',
    seconds: '{{count}} s',
    intro: {
      title: 'Würde ein Alarm Sie wecken?',
      body: 'Starten Sie den Test, sperren Sie das Telefon und legen Sie es an seinen Platz für die Nacht. Nach 10 Sekunden folgt ein Probealarm, der laut sein kann.',
    },
    waiting: {
      title: 'Jetzt das Telefon sperren',
      body: 'Lassen Sie es gesperrt, bis der Probealarm beginnt.',
    },
    question: {
      title: 'Gespürt und gesehen?',
      body: 'Das Telefon sollte anhaltend vibriert und der Bildschirm geleuchtet haben.',
    },
    answers: {
      passed: 'Ja, beides',
      notFelt: 'Nicht gespürt',
      notSeen: 'Nicht gesehen',
    },
    notLocked: {
      title: 'Das Telefon war nicht gesperrt',
      body: 'Nur ein Test am gesperrten Telefon zeigt, ob ein Alarm nachts durchkommt.',
    },
    passed: {
      title: 'Alarme erreichen Sie',
      body: 'Testen Sie erneut nach einem Update oder wenn Sie Einstellungen des Telefons ändern.',
    },
    notFelt: {
      title: 'So vibriert es',
      ruleOff: 'Schalten Sie in Saylight bei „{{sound}}“ die Vibration ein.',
      android:
        'Schalten Sie in den Toneinstellungen die Vibration ein, für Wecker auf die stärkste Stufe. Legen Sie das Telefon dann ans Bett.',
      ios: 'Schalten Sie in den Einstellungen Bedienungshilfen > Tippen > Vibration ein und stellen Sie Töne & Haptik > Haptik auf „Immer“. Erlauben Sie Saylight im Fokus „Schlafen“.',
    },
    notSeen: {
      title: 'So leuchtet es',
      ruleOff: 'Schalten Sie in Saylight bei „{{sound}}“ den Blitz ein.',
      android:
        'Erlauben Sie Mitteilungen von Saylight auf dem Sperrbildschirm und decken Sie das Telefon nicht ab. Oder lassen Sie die Nachtanzeige offen.',
      ios: 'Schalten Sie in den Einstellungen Bedienungshilfen > Audio & Visuelles > LED-Blitz bei Hinweisen ein. Oder lassen Sie die Nachtanzeige offen.',
    },
  },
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
    offTitle: 'Saylight hört nicht zu',
    offBody: 'Sie erfahren nichts von Alarmen oder der Türklingel.',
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
    repeat: 'Wiederholen',
    off: 'Aus',
    inactive: 'Wenn Saylight zuhört',
    notificationOnly: 'Nur Mitteilung',
    alwaysRepeats: 'Wiederholt sich, bis Sie es gesehen haben.',
    repeatHint: 'Wiederholt sich, bis Sie es gesehen haben, um Sie zu wecken',
    sensitivity: 'Sensibilität: {{level}}',
    optionLabel: '{{sound}}: {{option}}',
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
    button: 'Testen',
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
    yesterday: 'Gestern',
    lastTime: 'Zuletzt',
    count: 'Anzahl',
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
    title: 'Bitte prüfen',
    alarmsMuted: {
      title: '„Nicht stören“ blockiert Alarme',
      body: 'Erlauben Sie Wecker in diesem Modus, sonst kann Saylight Sie nicht wecken.',
    },
    backgroundRestricted: {
      title: 'Die Akkunutzung ist eingeschränkt',
      body: 'Das gesperrte Telefon kann Saylight beenden. Erlauben Sie uneingeschränkte Akkunutzung.',
    },
    lowBattery: {
      title: 'Der Akku ist fast leer',
      body: 'Laden Sie das Telefon, sonst werden keine Geräusche mehr gemeldet.',
    },
    noVibrator: {
      title: 'Dieses Gerät kann nicht vibrieren',
      body: 'Meldungen sind nur zu sehen. Schalten Sie den Blitz ein und verlassen Sie sich im Schlaf nicht darauf.',
    },
    timeSensitiveOff: {
      title: 'Ein Fokus kann Alarme verbergen',
      body: 'Erlauben Sie dringliche Mitteilungen.',
    },
    soundOff: {
      title: 'Mitteilungen vibrieren nicht',
      body: 'Schalten Sie „Töne“ ein. Ein iPhone vibriert nur bei Mitteilungen mit Ton.',
    },
    lockScreenOff: {
      title: 'Meldungen fehlen im Sperrbildschirm',
      body: 'Erlauben Sie Mitteilungen im Sperrbildschirm.',
    },
    fullScreenOff: {
      title: 'Alarme füllen den Bildschirm nicht',
      body: 'Erlauben Sie Mitteilungen im Vollbild.',
    },
    ringerSilent: {
      title: 'Das Telefon ist lautlos',
      body: 'Nur Notfälle und Geräusche mit „Wiederholen“ vibrieren. Stellen Sie das Telefon auf Vibration.',
    },
    batterySaver: {
      title: 'Der Energiesparmodus ist an',
      body: 'Nur Notfälle und Geräusche mit „Wiederholen“ vibrieren.',
    },
    summaryOn: {
      title: 'Alltägliche Geräusche kommen verspätet',
      body: 'Wählen Sie die sofortige Zustellung statt der geplanten Übersicht.',
    },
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
