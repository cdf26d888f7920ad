import type { Translation } from '../../translation';

export const listen: Translation<'listen'> = {
  start: 'Start',
  stop: 'Stopp',
  resume: 'Weiter',
  status: {
    ready: 'Bereit',
    starting: 'Startet …',
    listening: 'Hört zu · {{elapsedTime}}',
    paused: 'Pausiert',
    stopping: 'Endet …',
    saved: 'Gespeichert',
    unsaved: 'Nicht gespeichert',
    unavailable: 'Hört nicht zu',
  },
  announcements: {
    started: 'Untertitel sind an',
    stopped: 'Untertitel sind aus',
  },
  welcome: {
    title: 'Lesen, was andere sagen',
    body: 'Tippen Sie auf „Start“ und richten Sie das Telefon auf die Person, die spricht.',
    privacy: 'Funktioniert offline. Ihre Gespräche bleiben auf diesem Telefon.',
  },
  silence: {
    title: 'Hört zu …',
    body: 'Sobald jemand spricht, erscheinen hier die Worte.',
  },
  toolbar: {
    smaller: 'Kleiner',
    larger: 'Größer',
    clear: 'Leeren',
    pin: 'Folgen',
    pinHint: 'Hält die neuesten Worte im Blick',
    reply: 'Antwort',
  },
  jumpToLatest: 'Zum Neuesten',
  notice: {
    microphoneDenied:
      'Erlauben Sie ihn in den Einstellungen Ihres Telefons, um Untertitel zu sehen.',
    recognitionDeniedTitle: 'Spracherkennung ist aus',
    recognitionDenied:
      'Erlauben Sie sie in den Einstellungen Ihres Telefons, um Untertitel zu sehen. Sie läuft nur auf diesem Telefon.',
    languageUnavailableTitle:
      'Diese Sprache ist auf diesem Gerät nicht offline verfügbar',
    languageUnavailable:
      'Installieren Sie {{language}} oder wählen Sie eine andere Sprache.',
    languageAction: 'Laden oder ändern',
    dictationDisabledTitle: 'Diktierfunktion ist aus',
    dictationDisabled:
      'Untertitel brauchen sie. Öffnen Sie Einstellungen, Allgemein, Tastatur und aktivieren Sie die Diktierfunktion.',
    microphoneUnavailableTitle: 'Das Mikrofon ist belegt',
    microphoneUnavailable:
      'Beenden Sie den Anruf oder die App, die es gerade nutzt.',
    recognizerFailedTitle: 'Untertitel beendet',
    recognizerFailed:
      'Die Spracherkennung des Telefons ist ausgefallen. Ihre bisherigen Untertitel bleiben erhalten.',
    pausedTitle: 'Zuhören pausiert',
    paused: 'Neue Untertitel gibt es erst, wenn Sie auf „Weiter“ tippen.',
  },
  saveDecision: {
    title: 'Gespräch speichern?',
    body: 'Vom {{date}}, {{time}}: „{{excerpt}}“',
    discard: 'Verwerfen',
  },
  reply: {
    fieldLabel: 'Ihre Antwort',
    placeholder: 'Ihre Antwort',
    show: 'Zeigen',
    phrasesLabel: 'Fertige Sätze',
    phrases: {
      slowly: 'Bitte sprechen Sie langsamer',
      captions: 'Ich lese Untertitel auf diesem Telefon',
      repeat: 'Können Sie das wiederholen?',
      oneAtATime: 'Bitte nacheinander sprechen',
      write: 'Können Sie das aufschreiben?',
      thanks: 'Danke',
    },
    rotate: 'Drehen',
  },
};
