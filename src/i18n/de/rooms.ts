import type { Translations } from '@/i18n/en/translations';

export const rooms: Translations['rooms'] = {
  title: 'Tische',
  fillDemo: 'Mit einem vollen Abend füllen',
  search: 'Tisch suchen',
  loading: 'Tische werden geladen',
  roomTab: '{{name}}, {{count}} besetzt',
  noRooms: {
    title: 'Noch keine Räume',
    message: 'Räume und Tische an der Kasse anlegen. Sie erscheinen hier sofort.',
  },
  emptyRoom: { title: 'Keine Tische', message: 'Tische für diesen Raum an der Kasse anlegen.' },
  noMatch: { title: 'Kein Treffer', message: 'In keinem Raum passt ein Tisch zu „{{query}}“.' },
  notLoaded: {
    title: 'Keine Tische geladen',
    message: 'Sie erscheinen, sobald die Kasse antwortet. Ist dieses Gerät im selben WLAN?',
  },
  tile: {
    free: 'Frei',
    lines_one: '{{count}} Pos.',
    lines_other: '{{count}} Pos.',
    receipts: '{{count}} Bons',
    unsent: '{{count}} zu senden',
    unknown: 'Wird geprüft',
    unfinished: 'Zahlung nicht beendet',
    askDevice: '{{label}} fragen',
    addItems: 'Bestellen',
  },
  unfinishedPayment: 'Zahlung nicht abgeschlossen',
  age: {
    short: { now: 'jetzt', minutes: '{{value}} Min', hours: '{{value}} Std' },
    accessible: { now: 'jetzt', minutes: '{{value}} Min. her', hours: '{{value}} Std. her' },
    long: { now: 'gerade eben', minutes: 'vor {{value}} Min.', hours: 'vor {{value}} Std.' },
  },
  result: {
    tablePaid: '{{table}} ist bezahlt',
    receiptPaid: '{{table}}: ein Bon bezahlt',
    printed: 'Bon {{number}} gedruckt',
    failed: 'Bon {{number}} nicht gedruckt',
    change: 'Rückgeld',
    paid: 'Bezahlt',
    moreParts: '+ {{count}} frühere Teilzahlungen',
    stillOpen: '{{amount}} noch offen',
    splitNext: 'Weiter splitten',
    payRest: 'Rest kassieren',
    openTable: 'Tisch öffnen',
  },
};
