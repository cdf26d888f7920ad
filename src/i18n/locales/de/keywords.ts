import type { Translation } from '../../translation';

export const keywords: Translation<'keywords'> = {
  title: 'Signalwörter',
  intro:
    'Bei laufenden Untertiteln vibriert Ihr Telefon, wenn jemand anderes eines dieser Wörter sagt, und das Wort wird hervorgehoben.',
  fieldLabel: 'Name oder Wort',
  add: 'Hinzufügen',
  remove: 'Entfernen',
  removeLabel: '{{keyword}} entfernen',
  listTitle: 'Ihre Wörter · {{keywordCount}} von {{maxCount}}',
  empty: 'Noch keine Wörter. Beginnen Sie mit Ihrem Namen.',
  duplicate: 'Das steht schon auf Ihrer Liste.',
  listFull: 'Die Liste fasst {{maxCount}} Wörter. Entfernen Sie zuerst eines.',
};
