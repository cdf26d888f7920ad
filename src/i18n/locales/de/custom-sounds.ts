import type { Translation } from '../../translation';

export const customSounds: Translation<'customSounds'> = {
  title: 'Meine Töne',
  add: 'Ton hinzufügen',
  addDetail: 'Ihre Klingel oder ein Gerät',
  limit: {
    title: 'Sie haben {{limit}} Töne',
    body: 'Mehr geht nicht. Löschen Sie einen, um Platz zu machen.',
  },
  edit: 'Umbenennen',
  replace: 'Neu aufnehmen',
  improve: 'Verbessern',
  improveHint:
    'Mit einer weiteren Aufnahme erkennt Saylight den Ton auch von weiter weg.',
  deletion: {
    title: '„{{name}}“ löschen?',
    body: 'Sie werden dann nicht mehr darauf hingewiesen. Bisherige Einträge bleiben erhalten.',
  },
  microphoneDenied:
    'Erlauben Sie ihn in den Einstellungen Ihres Telefons, um einen Ton aufzunehmen.',
  intro: {
    title: 'Lösen Sie den Ton dreimal aus',
    improveTitle: 'Lösen Sie den Ton noch einmal aus',
    body: 'Legen Sie Ihr Telefon in die Nähe. Saylight wartet jeweils drei Minuten, damit Sie zur Tür gehen können.',
    suitable: 'Für Gongs, Pieptöne, Summer und Melodien',
    privacy: 'Die Aufnahmen werden nicht gespeichert',
    alarms: 'Andere Hinweise pausieren, Alarme kommen weiter an',
    start: 'Jetzt zuhören',
  },
  recording: {
    progress: '{{number}} von {{total}}',
    titles: {
      first: 'Lösen Sie den Ton aus',
      second: 'Bitte noch einmal',
      third: 'Ein letztes Mal',
    },
    body: 'Lassen Sie Ihr Telefon in der Nähe, und sorgen Sie für Ruhe.',
    hearing: 'Da ist etwas…',
    overlongTitle: 'Das genügt',
    overlongBody: 'Stoppen Sie den Ton, oder warten Sie, bis er endet.',
    ordinals: {
      first: 'Erstes Mal',
      second: 'Zweites Mal',
      third: 'Drittes Mal',
    },
    heard: 'Gut gehört · {{seconds}} Sek.',
    listening: 'Hört zu…',
    finishEarly: 'Ohne Wiederholung speichern',
    level: 'Pegel des Mikrofons',
  },
  hints: {
    tooQuiet: 'Das war zu leise. Gehen Sie näher heran.',
    speech: 'Das war eine Stimme. Saylight hört weiter zu.',
    noise: 'Das war nur ein Geräusch. Saylight hört weiter zu.',
    different: 'Einer klang anders und zählt deshalb nicht.',
  },
  problems: {
    tooQuiet: {
      title: 'Der Ton war zu leise',
      body: 'Legen Sie Ihr Telefon näher heran.',
    },
    speech: {
      title: 'Das klang wie Sprache',
      body: 'Saylight lernt Gongs, Pieptöne, Summer und Melodien, aber keine Stimmen.',
    },
    noise: {
      title: 'Saylight hat nur Geräusche gehört',
      body: 'Es braucht einen klaren Ton. Schalten Sie Lüfter und Fernseher aus, und gehen Sie näher heran.',
    },
    different: {
      title: 'Das waren verschiedene Töne',
      body: 'Nehmen Sie jedes Mal denselben Ton. Hat Ihre Klingel mehrere Melodien, fügen Sie jede einzeln hinzu.',
    },
    timeout: {
      title: 'Saylight hat nichts gehört',
      body: 'Prüfen Sie, ob der Ton erklingt, und legen Sie Ihr Telefon näher heran.',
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
    title: 'Zu ähnlich wie „{{name}}“',
    body: 'Saylight könnte beide nicht unterscheiden. Wählen Sie am Gerät möglichst eine andere Melodie.',
  },
  naming: {
    title: 'Ton benennen',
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
    title: 'Diesen Ton verwerfen?',
    body: 'Sie müssten ihn erneut aufnehmen.',
  },
  trial: {
    listening: {
      title: 'Probieren Sie es aus',
      body: 'Nehmen Sie Ihr Telefon an Ihren gewohnten Platz mit, und lösen Sie „{{name}}“ aus.',
    },
    matched: {
      title: 'Es funktioniert',
      body: 'Saylight hat „{{name}}“ erkannt. Löst auch ein ähnlicher Ton aus, senken Sie die Empfindlichkeit.',
    },
    stopped: {
      title: 'Noch nicht gehört',
      body: 'Versuchen Sie „{{name}}“ erneut. Sonst erhöhen Sie die Empfindlichkeit oder nehmen den Ton neu auf.',
    },
    listeningOff: 'Schalten Sie das Zuhören ein, um Hinweise zu erhalten.',
    skip: 'Überspringen',
  },
};
