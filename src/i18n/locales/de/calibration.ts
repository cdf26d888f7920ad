import type { Translation } from '../../translation';

export const calibration: Translation<'calibration'> = {
  title: 'Ihre Stimme',
  intro: {
    title: 'Saylight lernt Ihre Stimme',
    body: 'Lesen Sie in einem ruhigen Raum drei kurze Sätze vor, dann werden Ihre eigenen Worte markiert. Die Aufnahmen werden nicht gespeichert.',
    start: 'Stimme einrichten',
  },
  profile: {
    title: 'Saylight kennt Ihre Stimme',
    body: 'Eingerichtet am {{date}}. Ihr Stimmprofil bleibt auf diesem Telefon.',
    redo: 'Neu aufnehmen',
    delete: 'Stimme löschen',
  },
  unreadable: {
    status: 'Nicht lesbar',
    title: 'Ihr Stimmprofil ist nicht lesbar',
    body: 'Es ist noch gespeichert, aber das Telefon hat es nicht freigegeben. Bis dahin werden Ihre eigenen Worte nicht markiert.',
  },
  captionsNotice:
    'Die Aufnahme pausiert das Mitlesen. Ändert sich Ihr Stimmprofil, endet das laufende Gespräch.',
  deleteDialog: {
    title: 'Ihre Stimme löschen?',
    body: 'Ihre eigenen Worte werden nicht mehr markiert. Gespeicherte Gespräche bleiben, wie sie sind.',
  },
  progress: '{{number}} von {{total}}',
  sentences: {
    first:
      'An sonnigen Tagen gehe ich gern am Fluss entlang und sehe den Booten zu.',
    second:
      'Meine Nachbarin backt jeden Freitag frisches Brot und bringt mir eines vorbei.',
    third:
      'Am Abend sitzen wir im Garten, trinken eine Tasse Tee und reden über den Tag.',
  },
  instruction: {
    first: 'Tippen Sie auf „Aufnahme“ und lesen Sie vor',
    next: 'Gut gemacht. Nehmen Sie den nächsten Satz auf',
    reading: 'Lesen Sie mit normaler Stimme vor',
  },
  record: 'Aufnahme',
  ring: {
    label: 'Fortschritt der Aufnahme',
    waiting: 'Jetzt lesen',
    reading: 'Weiter so',
    finishing: 'Fast fertig',
    busy: 'Moment …',
  },
  problems: {
    tooQuiet: {
      title: 'Zu leise, bitte noch einmal.',
      body: 'Halten Sie das Telefon näher und lesen Sie den ganzen Satz.',
    },
    interrupted: {
      title: 'Aufnahme unterbrochen',
      body: 'Nehmen Sie den Satz noch einmal auf, wenn Sie bereit sind.',
    },
    microphoneUnavailable: {
      title: 'Mikrofon nicht verfügbar',
      body: 'Beenden Sie Anrufe oder andere Aufnahmen und versuchen Sie es erneut.',
    },
    modelFailed: {
      title: 'Das hat nicht geklappt',
      body: 'Nehmen Sie den Satz noch einmal auf. Hilft das nicht, starten Sie Saylight neu.',
    },
  },
  denied: 'Saylight braucht das Mikrofon, um Ihre Stimme zu lernen.',
  weak: {
    title: 'Das Ergebnis ist ungenau. Versuchen Sie es in einem ruhigen Raum.',
    body: 'Die drei Aufnahmen klangen zu verschieden, daher wurde nichts gespeichert.',
    bodyWithProfile:
      'Die drei Aufnahmen klangen zu verschieden. Saylight behält Ihr bisheriges Stimmprofil.',
  },
  completed: {
    title: 'Geschafft',
    body: 'Ab jetzt werden Ihre eigenen Worte markiert.',
  },
};
