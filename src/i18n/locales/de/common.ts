import type { Translation } from '../../translation';

export const common: Translation<'common'> = {
  appName: 'Saylight',
  tabs: {
    Listen: 'Mitlesen',
    Boost: 'Boost',
    Alerts: 'Signale',
    History: 'Verlauf',
    Settings: 'Optionen',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  dismiss: 'OK',
  done: 'Fertig',
  loading: 'Wird geladen …',
  openSettings: 'Einstellungen öffnen',
  save: 'Speichern',
  tryAgain: 'Erneut versuchen',
  undo: 'Rückgängig',
  microphoneOff: 'Mikrofon aus',
  microphoneDenied: 'Mikrofonzugriff ist aus',
  saveFailed: 'Speichern fehlgeschlagen. Geben Sie Speicher frei.',
  saveFailedDetail:
    'Lassen Sie Saylight geöffnet, sonst gehen ungespeicherte Untertitel und Änderungen verloren.',
  textError: {
    empty: 'Das Feld darf nicht leer sein.',
    tooLong: 'Verwenden Sie höchstens {{maxLength}} Zeichen.',
  },
  discardChanges: {
    title: 'Änderungen verwerfen?',
    body: 'Ihre Eingabe ist noch nicht gespeichert.',
    confirm: 'Verwerfen',
  },
  captureNotice: {
    channelName: 'Mikrofon in Verwendung',
    title: 'Saylight hört zu',
    body: 'Der Ton bleibt auf diesem Telefon.',
  },
};
