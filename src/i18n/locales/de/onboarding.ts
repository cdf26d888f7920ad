import type { Translation } from '../../translation';

export const onboarding: Translation<'onboarding'> = {
  next: 'Weiter',
  continue: 'Fortfahren',
  progress: 'Schritt {{number}} von {{total}}',
  steps: {
    captions: {
      title: 'Jedes Gespräch mitlesen',
      body: 'Die Worte erscheinen beim Sprechen, mit einer Farbe für jede Stimme.',
    },
    boost: {
      title: 'Stimmen besser hören',
      body: 'Setzen Sie Kopfhörer auf, und Saylight macht Ihre Umgebung lauter.',
    },
    alerts: {
      title: 'Wichtige Geräusche bemerken',
      body: 'Ihr Telefon vibriert, wenn es klingelt, ein Alarm ertönt oder ein Baby weint.',
    },
    microphone: {
      title: 'Saylight hört zu',
      body: 'Dafür braucht Saylight das Mikrofon. Erlauben Sie den Zugriff, wenn Ihr Telefon fragt.',
    },
    speechRecognition: {
      title: 'Aus Sprache wird Text',
      body: 'Erlauben Sie das Erkennen von Sprache, wenn Ihr Telefon fragt. Auch wenn die Meldung Apple nennt: Alles bleibt auf diesem Telefon.',
    },
    notifications: {
      title: 'Jederzeit informiert',
      body: 'Mitteilungen melden Geräusche, auch wenn Saylight nicht zu sehen ist. Erlauben Sie sie, wenn Ihr Telefon fragt.',
    },
    monitoring: {
      title: 'Signale einschalten?',
      body: 'Das Mikrofon bleibt dann an, auch im Hintergrund und bei gesperrtem Telefon. Nichts wird aufgenommen.',
    },
    voice: {
      title: 'Saylight lernt Ihre Stimme',
      body: 'Lesen Sie drei kurze Sätze vor, dann werden Ihre eigenen Worte markiert.',
    },
  },
  languageReady: {
    title: 'Bereit zum Mitlesen',
    body: 'Saylight erkennt jetzt {{language}}, auch ohne Internet.',
  },
  enableAlerts: 'Einschalten',
  granted: 'Erlaubt',
  denied:
    'Nicht erlaubt. Sie können das später in den Einstellungen Ihres Telefons ändern.',
  calibrate: 'Stimme einrichten',
  skip: 'Später',
  illustrations: {
    question: 'Tee oder Kaffee?',
    answer: 'Tee, bitte!',
    partial: 'kommt sofort',
    gain: '+12 dB',
    private: 'Bleibt auf dem Telefon',
    greeting: 'Guten Morgen!',
    now: 'Gerade eben',
    ownSpeech: 'Das bin ich!',
  },
};
