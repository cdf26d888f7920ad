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
  none: 'Dieses Telefon erkennt Sprache nicht offline. Ein Update des Systems kann das ändern.',
  loadFailed: 'Die Sprachen des Telefons konnten nicht gelesen werden.',
};
