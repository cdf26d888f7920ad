import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  untitled: 'Gespräch',
  today: 'Heute',
  yesterday: 'Gestern',
  duration: {
    seconds: '{{seconds}}\u00a0Sek.',
    minutes: '{{minutes}}\u00a0Min.',
    hours: '{{hours}}\u00a0Std.',
  },
  speakerCount_one: '{{count}}\u00a0Person',
  speakerCount_other: '{{count}}\u00a0Personen',
  cutOff: 'Abgebrochen',
  empty: {
    title: 'Später nachlesen',
    body: 'Noch keine Gespräche gespeichert. Beginnen Sie eines unter „Mitlesen“.',
    action: 'Zum Mitlesen',
  },
  loadFailed: {
    title: 'Ihre Gespräche ließen sich nicht laden',
    body: 'Es wurde nichts gelöscht.',
  },
  search: {
    label: 'Gespräche durchsuchen',
    placeholder: 'Suchen',
    clear: 'Leeren',
    clearLabel: 'Suchfeld leeren',
    noResults: 'Nichts gefunden',
    noResultsBody:
      'Kein Gespräch enthält „{{query}}“. Versuchen Sie ein kürzeres Wort oder eine andere Schreibweise.',
    showAll: 'Alle anzeigen',
    matchPosition: 'Treffer {{position}} von {{total}}',
    next: 'Weiter',
    nextLabel: 'Weiter zum nächsten Treffer',
    previous: 'Voriger',
    previousLabel: 'Voriger Treffer',
  },
  find: {
    action: 'Suchen',
    label: 'In diesem Gespräch suchen',
    done: 'Fertig',
    noMatches: 'Keine Treffer',
  },
  scrubber: 'Zeitpunkt im Gespräch',
  erasureFailed: {
    title: 'Noch nicht gelöscht',
    body: 'Geben Sie etwas Speicher frei, sonst kann das Gespräch wieder erscheinen.',
  },
  detail: {
    title: 'Mitschrift',
    missing: 'Dieses Gespräch gibt es nicht mehr',
    loadFailed: 'Das Gespräch ließ sich nicht öffnen',
    backToHistory: 'Zurück zum Verlauf',
    renameSpeaker: '{{label}} umbenennen',
  },
  bookmarks: {
    action: 'Markiert',
    only: 'Nur markierte Beiträge',
    empty: 'Noch nichts markiert',
    emptyBody: 'Tippen Sie auf einen Beitrag und dann auf „Markieren“.',
    showAll: 'Alle anzeigen',
  },
  rename: {
    action: 'Titel',
    title: 'Titel ändern',
    field: 'Titel',
  },
  share: {
    action: 'Teilen',
    title: 'Gespräch teilen',
    bookmarksTitle: 'Markiertes teilen',
    formats: {
      text: { label: 'Text', description: 'Für Chat und E-Mail' },
      markdown: { label: 'Markdown', description: 'Eine Datei für Notiz-Apps' },
      webVtt: { label: 'WebVTT', description: 'Untertitel mit genauen Zeiten' },
    },
    note: 'Notiz: {{note}}',
    typedReply: 'Getippte Antwort',
    failed: 'Teilen hat nicht geklappt',
    failedBody:
      'Prüfen Sie, ob Ihr Telefon freien Speicher hat, und versuchen Sie es erneut.',
  },
  delete: {
    title: 'Dieses Gespräch löschen?',
    body: '„{{title}}“ wird von diesem Telefon entfernt. Das lässt sich nicht rückgängig machen.',
  },
};
