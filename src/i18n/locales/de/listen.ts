import type { Translation } from '../../translation';

export const listen: Translation<'listen'> = {
  start: 'Start',
  stop: 'Stopp',
  resume: 'Weiter',
  status: {
    ready: 'Bereit',
    starting: 'Startet …',
    listening: 'Hört zu',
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
  ready: {
    title: 'Lesen, was andere sagen',
    body: 'Richten Sie das Telefon auf die Person.',
    type: 'Nachricht tippen',
    typeDetail: 'Zeigen oder vorlesen',
    alertsOff: 'Signale sind aus',
    turnOn: 'Einschalten',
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
    pause: 'Pause',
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
    dictationDisabledTitle: 'Diktierfunktion ist aus',
    dictationDisabled:
      'Untertitel brauchen sie. Öffnen Sie Einstellungen, Allgemein, Tastatur und aktivieren Sie die Diktierfunktion.',
    microphoneUnavailableTitle: 'Das Mikrofon ist belegt',
    microphoneUnavailable:
      'Beenden Sie den Anruf oder die App, die es gerade nutzt.',
    recognizerFailedTitle: 'Untertitel beendet',
    recognizerFailed: 'Die Spracherkennung des Telefons ist ausgefallen.',
    captionsKept: 'Ihre bisherigen Untertitel bleiben erhalten.',
    microphoneFailedTitle: 'Das Mikrofon ist ausgefallen',
    microphoneFailed:
      'Versuchen Sie es erneut. Hilft das nicht, starten Sie das Telefon neu.',
    noWordsTitle: 'Keine Worte erkannt',
    noWords: 'Gehen Sie näher heran und prüfen Sie die Sprache: {{language}}.',
    tooNoisyTitle: 'Hier ist es zu laut',
    tooNoisy:
      'Es können Worte fehlen. Halten Sie das Telefon näher an die Person, die spricht.',
    interruptedTitle: 'Zuhören pausiert',
    interrupted:
      'Ein Anruf oder eine andere App kam dazwischen. Tippen Sie auf „Weiter“.',
    pausedTitle: 'Zuhören pausiert',
    paused: 'Neue Untertitel gibt es erst, wenn Sie auf „Weiter“ tippen.',
  },
  cleared: 'Anzeige geleert',
  cutOff: {
    title: 'Untertitel abgebrochen',
    body: 'Saylight wurde beim Zuhören beendet. Die letzten Worte können fehlen.',
  },
  undecided: {
    title: 'Ein Gespräch ist noch nicht gespeichert',
    action: 'Entscheiden',
  },
  saveDecision: {
    title: 'Gespräch speichern?',
    body: 'Vom {{date}}, {{time}}: „{{excerpt}}“',
    discard: 'Verwerfen',
  },
};
