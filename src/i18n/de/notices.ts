import type { Translations } from '@/i18n/en/translations';

export const notices: Translations['notices'] = {
  orderSent_one: '{{count}} Artikel gesendet',
  orderSent_other: '{{count}} Artikel gesendet',
  changesSent: 'Änderung gesendet',
  conflictMessage: '{{table}}: bitte erst den Bon prüfen.',
  discarded_one: '{{count}} Artikel verworfen',
  discarded_other: '{{count}} Artikel verworfen',
  undo: 'Rückgängig',
  soldOut: 'Ausverkauft, nicht hinzugefügt',
  qtyLimit: 'Höchstens {{max}} von einem Artikel',
  additionRefused: '{{table}}: {{qty}}× {{name}} nicht bestellt',
  reductionRefused: '{{table}}: {{qty}}× {{name}} nicht storniert',
  notPrinted: 'Gebucht, nicht gedruckt: Küche informieren',
  receiptNotPrinted: '{{table}}: Bon {{number}} nicht gedruckt',
  receiptNotPrintedMessage: 'Er ist gebucht. Drucker prüfen und an der Kasse nachdrucken.',
  failed: {
    lines: '{{table}}: Bestellung nicht gesendet',
    split: '{{table}}: nicht gesplittet',
    transfer: '{{table}}: nicht umgebucht',
    pay: '{{table}}: nicht bezahlt',
  },
  aborted: 'Bei der Kasse ist nichts angekommen. Es wurde nichts gebucht.',
  paymentAborted:
    'Bei der Kasse ist nichts angekommen. Erneut abschließen, die Karte nicht noch einmal belasten.',
  indeterminate: {
    lines: '{{table}}: Bestellung an der Kasse prüfen',
    split: '{{table}}: Split an der Kasse prüfen',
    transfer: '{{table}}: Umbuchung an der Kasse prüfen',
    pay: '{{table}}: Zahlung an der Kasse prüfen',
  },
  indeterminateMessage: 'Die Kasse wurde zurückgesetzt, bevor sie geantwortet hat.',
  orphaned: '{{table}} ist nicht mehr offen',
  orphanedRefund: '{{amount}} erstatten, falls der Gast das hier bezahlt hat.',
  orphanedParts: 'Hier eingegeben und nicht gebucht: {{parts}}',
  registerReset: 'Die Kasse wurde zurückgesetzt',
  registerResetMessage: 'Die Bons können sich geändert haben. Bitte die Tische prüfen.',
  storageWriteFailed: 'Dieses Gerät kann nicht speichern',
  storageWriteFailedMessage:
    'Speicher freigeben und die App offen lassen: Gesendet wird erst, wenn gespeichert werden kann.',
  changeInvalid: 'Diese Eingabe wurde nicht angenommen',
  changeInvalidMessage: 'Es hat sich nichts geändert. Bitte noch einmal eingeben.',
  quarantined: 'Gespeicherte Daten waren teilweise beschädigt',
  quarantinedMessage:
    'Nicht gesendete Artikel oder eine Zahlung können fehlen. Bitte an der Kasse prüfen.',
};
