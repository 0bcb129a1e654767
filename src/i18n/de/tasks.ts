import type { Translations } from '@/i18n/en/translations';

export const tasks: Translations['tasks'] = {
  title: 'Aufgaben',
  count: '{{count}} offen',
  more: 'und {{count}} weitere',
  barHint: 'Öffnet die Aufgaben',
  sendAll: 'Alle {{count}} Bestellungen senden',
  actions: {
    done: 'Erledigt',
    show: 'Zeigen',
    send: 'Senden',
    open: 'Öffnen',
    pay: 'Kassieren',
    enterAgain: 'Neu eingeben',
  },
  empty: {
    live: {
      title: 'Nichts zu tun',
      message: 'Nicht gesendete Artikel und Hinweise erscheinen hier.',
    },
    offline: {
      title: 'Nichts wartet',
      message: 'Bestellungen einfach weiter aufnehmen. Sie warten hier, bis sie gesendet werden.',
    },
  },
  pending: {
    lines: '{{table}} · Bestellung wird geprüft',
    split: '{{table}} · Split wird geprüft',
    transfer: '{{table}} · Umbuchung wird geprüft',
    pay: '{{table}} · Zahlung wird geprüft',
  },
  pendingWrite: 'Vielleicht schon angekommen. Nicht neu eingeben.',
  pendingPayment: 'Vielleicht schon angekommen. Nicht noch einmal kassieren.',
  waitsForResult: 'Wartet auf die Antwort der Kasse.',
  unfinishedPayment: '{{table}} · Zahlung nicht abgeschlossen',
  unfinishedPaymentMessage: 'Die Kasse hat sie noch nicht gebucht.',
  malformed: '{{table}} · an der Kasse prüfen',
  omitted: {
    title: 'Nicht angezeigt: {{records}}',
    message: 'Die Daten sind unvollständig. Bitte an der Kasse korrigieren.',
    rooms_one: '{{count}} Raum',
    rooms_other: '{{count}} Räume',
    tables_one: '{{count}} Tisch',
    tables_other: '{{count}} Tische',
    categories_one: '{{count}} Kategorie',
    categories_other: '{{count}} Kategorien',
    products_one: '{{count}} Artikel',
    products_other: '{{count}} Artikel',
  },
  enterAgain: {
    title: 'Hat die Küche diese Artikel?',
    message: 'Erst nachfragen: Erneutes Senden druckt einen neuen Bon.',
    dismiss: 'Ja, ich buche sie an der Kasse',
    restore: 'Nein, neu eingeben',
  },
};
