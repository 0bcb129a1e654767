import type { Translations } from '@/i18n/en/translations';

export const common: Translations['common'] = {
  back: 'Zurück',
  backToTables: 'Zu den Tischen',
  cancel: 'Abbrechen',
  clearSearch: 'Suche leeren',
  close: 'Schließen',
  decrease: 'Weniger',
  dismiss: 'Ausblenden',
  increase: 'Mehr',
  openSettings: 'Einstellungen öffnen',
  total: 'Summe',
  tryAgain: 'Erneut versuchen',
  tableTitle: 'Tisch {{name}}',
  table: 'Tisch',
  unknownTable: 'Unbekannter Tisch',
  methods: { cash: 'Bar', debit: 'EC-Karte', credit: 'Kreditkarte', voucher: 'Gutschein' },
  conflictTitle: 'Auf anderem Gerät geändert',
  receiptNotLoaded: 'Dieser Bon erscheint, sobald die Kasse antwortet.',
  receiptClosed: {
    closed: 'Dieser Bon ist schon bezahlt.',
    cancelled: 'Dieser Bon wurde storniert.',
    own_payment: 'Dieser Bon wurde auf diesem Gerät kassiert.',
    own_removal: 'Mit dem Storno des letzten Artikels wurde dieser Bon geschlossen.',
    own_merge: 'Dieser Bon wurde auf diesem Gerät mit einem anderen zusammengelegt.',
    register_reset: 'Die Kasse hat ihre Daten verloren, auch diesen Bon.',
    missing: 'Dieser Bon wurde bezahlt, storniert oder zusammengelegt.',
  },
  lock: {
    foreignTitle: '{{label}} kassiert gerade',
    foreignMessage: 'Der Bon ist wieder frei, sobald dort kassiert oder abgebrochen wurde.',
  },
  notFound: { title: 'Hier ist nichts', message: 'Dieser Link führt zu keiner Seite der App.' },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Nicht gesendete Artikel und Zahlungen sind auf diesem Gerät gespeichert.',
  },
};
