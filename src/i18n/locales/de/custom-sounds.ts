import type { Translation } from '../../translation';

export const customSounds: Translation<'customSounds'> = {
  title: 'Meine Geräusche',
  add: 'Neues Geräusch',
  addDetail: 'Ihre Klingel oder ein Gerät',
  limit: {
    title: 'Sie haben {{limit}} Geräusche',
    body: 'Mehr geht nicht. Löschen Sie eines, um Platz zu machen.',
  },
  edit: 'Umbenennen',
  replace: 'Neu aufnehmen',
  improve: 'Verbessern',
  improveHint:
    'Mit einer weiteren Aufnahme erkennt Saylight das Geräusch auch von weiter weg.',
  deletion: {
    title: '„{{name}}“ löschen?',
    body: 'Saylight meldet das Geräusch dann nicht mehr. Bisherige Einträge bleiben erhalten.',
  },
  microphoneDenied:
    'Erlauben Sie ihn in den Einstellungen Ihres Telefons, um ein Geräusch aufzunehmen.',
  intro: {
    title: 'Lösen Sie das Geräusch dreimal aus',
    improveTitle: 'Lösen Sie das Geräusch noch einmal aus',
    body: 'Legen Sie Ihr Telefon in die Nähe. Saylight wartet jeweils drei Minuten, damit Sie zur Tür gehen können.',
    suitable: 'Für Gongs, Pieptöne, Summer und Melodien',
    privacy: 'Die Aufnahmen werden nicht gespeichert',
    alarms: 'Andere Meldungen pausieren, Alarme kommen weiter an',
    start: 'Jetzt zuhören',
  },
  recording: {
    progress: '{{number}} von {{total}}',
    titles: {
      first: 'Lösen Sie das Geräusch aus',
      second: 'Bitte noch einmal',
      third: 'Ein letztes Mal',
    },
    body: 'Lassen Sie Ihr Telefon in der Nähe, und sorgen Sie für Ruhe.',
    hearing: 'Da ist etwas …',
    overlongTitle: 'Das genügt',
    overlongBody: 'Stoppen Sie das Geräusch oder warten Sie, bis es endet.',
    ordinals: {
      first: 'Erstes Mal',
      second: 'Zweites Mal',
      third: 'Drittes Mal',
    },
    heard: 'Gut gehört · {{seconds}} Sek.',
    listening: 'Hört zu …',
    finishEarly: 'Ohne Wiederholung speichern',
    level: 'Pegel des Mikrofons',
  },
  hints: {
    tooQuiet: 'Das war zu leise. Gehen Sie näher heran.',
    speech: 'Das war eine Stimme. Saylight hört weiter zu.',
    noise: 'Das war nur Lärm. Saylight hört weiter zu.',
    different: 'Eine Aufnahme klang anders und zählt deshalb nicht.',
  },
  problems: {
    tooQuiet: {
      title: 'Das Geräusch war zu leise',
      body: 'Legen Sie Ihr Telefon näher heran.',
    },
    speech: {
      title: 'Das klang wie Sprache',
      body: 'Saylight lernt Gongs, Pieptöne, Summer und Melodien, aber keine Stimmen.',
    },
    noise: {
      title: 'Saylight hat nur Lärm gehört',
      body: 'Es braucht einen klaren Ton. Schalten Sie Lüfter und Fernseher aus, und gehen Sie näher heran.',
    },
    different: {
      title: 'Das waren verschiedene Geräusche',
      body: 'Nehmen Sie jedes Mal dasselbe Geräusch auf. Hat Ihre Klingel mehrere Melodien, fügen Sie jede einzeln hinzu.',
    },
    timeout: {
      title: 'Saylight hat nichts gehört',
      body: 'Prüfen Sie, ob das Geräusch zu hören ist, und legen Sie Ihr Telefon näher heran.',
    },
    interrupted: {
      title: 'Das Zuhören wurde unterbrochen',
      body: 'Beenden Sie Anrufe, und lassen Sie Saylight geöffnet.',
    },
    microphoneFailed: {
      title: 'Das Mikrofon funktioniert nicht',
      body: 'Schließen Sie andere Apps, die Ton aufnehmen.',
    },
  },
  duplicate: {
    title: 'Klingt fast wie „{{name}}“',
    body: 'Saylight könnte beide nicht unterscheiden. Wählen Sie am Gerät möglichst eine andere Melodie.',
  },
  naming: {
    title: 'Geräusch benennen',
    name: 'Name',
    icon: 'Symbol',
    icons: {
      bell: 'Klingel',
      intercom: 'Türtelefon',
      phone: 'Telefon',
      washingMachine: 'Wäsche',
      microwave: 'Mikrowelle',
      cooking: 'Herd',
      refrigerator: 'Kühlschrank',
      alarmClock: 'Wecker',
      waveform: 'Anderes',
    },
  },
  discard: {
    title: 'Dieses Geräusch verwerfen?',
    body: 'Sie müssten es erneut aufnehmen.',
  },
  trial: {
    listening: {
      title: 'Probieren Sie es aus',
      body: 'Nehmen Sie Ihr Telefon an Ihren gewohnten Platz mit, und lösen Sie „{{name}}“ aus.',
    },
    matched: {
      title: 'Es funktioniert',
      body: 'Saylight hat „{{name}}“ erkannt. Meldet es auch ähnliche Geräusche, senken Sie die Sensibilität.',
    },
    stopped: {
      title: 'Noch nicht gehört',
      body: 'Versuchen Sie „{{name}}“ erneut. Sonst erhöhen Sie die Sensibilität oder nehmen das Geräusch neu auf.',
    },
    listeningOff:
      'Schalten Sie „Geräusche erkennen“ ein, damit Saylight es meldet.',
    skip: 'Überspringen',
  },
};
