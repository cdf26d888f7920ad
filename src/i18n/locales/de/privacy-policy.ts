import type { Translation } from '../../translation';

export const privacyPolicy: Translation<'privacyPolicy'> = {
  title: 'Hinweise zum Datenschutz',
  shortTitle: 'Datenschutz',
  sections: {
    summary: {
      title: 'Kurz gesagt',
      body: 'Saylight arbeitet nur auf diesem Telefon. Es gibt kein Konto, keinen Server, keine Werbung und kein Tracking. Der Entwickler sammelt keine Daten und gibt keine weiter.',
    },
    microphone: {
      title: 'Das Mikrofon',
      body: 'Saylight hört nur zu, solange Sie mitlesen, Boost oder Signale nutzen oder Ihre Stimme oder ein Geräusch aufnehmen. Dann hört es auch im Hintergrund zu, und Ihr Telefon zeigt an, dass das Mikrofon aktiv ist.\nTon bleibt etwa eine Minute im Speicher. Er wird nie gesichert oder gesendet. Ihr Telefon macht offline aus Sprache Text und liest Antworten offline vor.',
    },
    storage: {
      title: 'Was bleibt',
      body: 'Ihre Gespräche mit Namen, Lesezeichen und Notizen. Die letzten 200 erkannten Geräusche. Ihre Optionen, Wörter und Sätze und die Namen Ihrer Kopfhörer.\nZu jedem eigenen Geräusch ein Muster seiner Tonhöhen. Das ist keine Aufnahme.\nEin Protokoll mit Codes, Zahlen und Zeiten, das zeigt, wann die App zugehört und gewarnt hat. Es enthält keine Untertitel, keine Namen und keinen Ton.\nAll das bleibt im privaten Speicher von Saylight und kommt in kein Backup.',
    },
    voices: {
      title: 'Stimmen',
      body: 'Um Personen zu unterscheiden, beschreibt Saylight jede Stimme mit einer Liste von Zahlen. Sie bleibt im Speicher, bis das nächste Gespräch beginnt oder die App endet.\nIhre eigene Stimme wird gespeichert, wenn Sie sie einrichten, eine andere nur, wenn Saylight sie sich merken soll. Bitte fragen Sie die Person vorher. Der Schlüssel zu gespeicherten Stimmen verlässt dieses Telefon nie.',
    },
    others: {
      title: 'Was andere sehen',
      body: 'Text verlässt Saylight nur, wenn Sie ihn teilen oder kopieren. Danach gelten die Regeln der App, die ihn erhält.\nEin Signal nennt das Geräusch, auch bei gesperrtem Telefon. Die Liste der offenen Apps kann die letzte Ansicht zeigen.\nSprachen und Stimmen lädt Ihr Telefon selbst, nach den Regeln seines Herstellers.',
    },
    deletion: {
      title: 'Löschen',
      body: 'Daten bleiben, bis Sie sie löschen. Sie können jedes Gespräch, jedes Geräusch und jede Stimme einzeln löschen, oder alles mit „Alle Daten löschen“ in den Optionen.\nEin iPhone kann Stimmen behalten, wenn die App entfernt wird. Löschen Sie daher vorher alle Daten. Jede Erlaubnis können Sie in Ihrem Telefon widerrufen.',
    },
    contact: {
      title: 'Fragen',
      body: 'Name und Kontakt des Entwicklers stehen auf der Seite von Saylight in dem Store, aus dem Sie die App haben. Diese Hinweise gelten für jedes Alter und ändern sich nur mit einem Update der App.',
    },
  },
};
