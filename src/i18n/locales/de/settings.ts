import type { Translation } from '../../translation';

export const settings: Translation<'settings'> = {
  captions: {
    title: 'Untertitel',
    size: 'Schriftgröße',
    preview: 'So sieht der Text aus.',
    systemSizeNote:
      'Die Schrift Ihres Telefons ist größer und gilt daher auch hier.',
    language: 'Sprache',
    noKeywords: 'Noch keine',
    keywordCount_one: '{{count}} Wort',
    keywordCount_other: '{{count}} Wörter',
    voice: 'Ihre Stimme',
    calibrated: 'Eingerichtet',
    notCalibrated: 'Nicht eingerichtet',
    keepAwake: 'Bildschirm bleibt an',
    keepAwakeDetail: 'Beim Mitlesen',
  },
  theme: {
    title: 'Farben',
    sample: 'Aa',
    names: {
      light: 'Hell',
      dark: 'Dunkel',
      lightHighContrast: 'Hell, hoher Kontrast',
      darkHighContrast: 'Dunkel, hoher Kontrast',
      system: 'System',
    },
  },
  privacy: {
    title: 'Datenschutz',
    heading: 'Alles bleibt auf diesem Telefon',
    statement:
      'Saylight erkennt Sprache und Geräusche auf Ihrem Telefon. Ton wird nie gespeichert oder gesendet. Gespräche verlassen das Telefon nur, wenn Sie sie teilen. Es gibt kein Konto, und der Entwickler sammelt keine Daten.',
    autoSave: 'Gespräche speichern',
    autoSaveOn: 'Immer, im Verlauf',
    autoSaveOff: 'Nur nach Rückfrage',
  },
  deletion: {
    allData: {
      label: 'Alle Daten löschen',
      title: 'Alle Daten löschen?',
      body: 'Alle Gespräche, die erkannten Geräusche, gespeicherte Stimmen, Ihre eigenen Geräusche und Ihre Einstellungen werden endgültig gelöscht. Mitlesen, Boost und Signale werden beendet.',
      confirm: 'Alles löschen',
      incomplete:
        'Der letzte Versuch blieb unfertig. Es können noch Daten da sein.',
    },
    settings: {
      title: 'Optionen zurücksetzen?',
      body: 'Alle Optionen gehen auf den Standard zurück, und die Signale werden ausgeschaltet. Ihre Gespräche und Ihr Stimmprofil bleiben.',
      confirm: 'Zurücksetzen',
    },
    pending: 'Wird gelöscht …',
    failedTitle: 'Nicht alles wurde gelöscht',
    failedBody:
      'Einige Daten sind noch auf diesem Telefon, und die Signale sind aus. Versuchen Sie es erneut. Hilft das nicht, starten Sie zuerst Ihr Telefon neu.',
  },
  about: {
    title: 'Über die App',
    version: 'Version {{version}}',
  },
  licenses: {
    title: 'Lizenzen',
    intro: 'Saylight baut auf der Arbeit dieser Menschen und Projekte auf.',
    groups: {
      models: 'Modelle',
      trainingData: 'Lerndaten',
      design: 'Schrift und Symbole',
      software: 'Software',
    },
    texts: 'Lizenztexte',
  },
  recovery: {
    allData: {
      title: 'Saylight kann Ihre Gespräche nicht öffnen',
      body: 'Es wurde nichts gelöscht. Versuchen Sie es erneut. Hilft das nicht, geben Sie Speicher frei und starten Sie Ihr Telefon neu.',
      erase: 'Löschen und neu beginnen',
    },
    settings: {
      title: 'Saylight kann Ihre Optionen nicht lesen',
      body: 'Es wurde nichts gelöscht. Versuchen Sie es erneut. Hilft das nicht, starten Sie Ihr Telefon neu.',
      erase: 'Zurücksetzen',
    },
    loader: {
      title: 'Saylight konnte nicht starten',
      body: 'Ihre Gespräche sind sicher. Versuchen Sie es erneut. Hilft das nicht, laden Sie ein Update oder senden Sie das Protokoll an den Entwickler.',
    },
    retryFailed: 'Es klappt noch nicht.',
    renderError: {
      title: 'Ein Fehler ist aufgetreten',
      body: 'Saylight konnte diese Ansicht nicht anzeigen. Ihre gespeicherten Gespräche sind sicher.',
      stopCaptions: 'Mitlesen beenden',
    },
  },
};
