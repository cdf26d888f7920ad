import type { Translation } from '../../translation';

export const languages: Translation<'languages'> = {
  title: 'Sprache der Untertitel',
  shortTitle: 'Sprache',
  chipLabel: 'Sprache der Untertitel: {{language}}',
  search: 'Suchen',
  recent: 'Zuletzt verwendet',
  installed: 'Auf diesem Telefon',
  notInstalled: 'Nicht installiert',
  download: 'Zum Laden tippen',
  downloading: 'Wird geladen …',
  downloadFailed: 'Das Laden hat nicht begonnen. Tippen Sie erneut.',
  showSteps: 'Für die Anleitung tippen',
  stepsTitle: '{{language}} installieren',
  steps: {
    open: 'Öffnen Sie Einstellungen, Allgemein, Tastatur.',
    add: 'Fügen Sie unter Tastaturen diese Sprache hinzu.',
    enable:
      'Aktivieren Sie die Diktierfunktion und bleiben Sie während des Ladens im WLAN.',
    choose:
      'Wählen Sie die Sprache danach hier aus. Fehlt sie weiterhin, erkennt dieses Telefon sie nicht offline.',
  },
  noMatch: 'Keine Sprache passt. Versuchen Sie eine andere Schreibweise.',
  notice: {
    unavailableTitle:
      'Diese Sprache ist auf diesem Gerät nicht offline verfügbar',
    notInstalled:
      'Installieren Sie {{language}} oder wählen Sie eine andere Sprache.',
    downloadFailed:
      '{{language}} wird nicht geladen. Prüfen Sie Ihre Verbindung zum Internet.',
    unsupported:
      'Dieses Telefon erkennt {{language}} nicht offline. Wählen Sie eine andere Sprache.',
    refused:
      'Das Telefon konnte {{language}} gerade nicht starten. Versuchen Sie es erneut oder wählen Sie eine andere Sprache.',
    downloadingTitle: '{{language}} wird geladen',
    downloading: 'Bleiben Sie online. Danach können Sie sofort mitlesen.',
    noRecognizerTitle: 'Keine Untertitel auf diesem Telefon',
    noRecognizer:
      'Es erkennt Sprache nicht offline. Ein Update des Systems kann das ändern. Boost und Signale gehen trotzdem.',
    download: 'Laden',
    installOrChange: 'Laden oder ändern',
    change: 'Sprache ändern',
  },
  loadFailed: 'Die Sprachen des Telefons konnten nicht gelesen werden.',
};
