import type { Language } from '@/domain/language';

export type LocalizedText = Record<Language, string>;

/** The register's messages for the waiter. */
export const MESSAGES = {
  invalidRequest: {
    en: 'The register could not read this request.',
    de: 'Die Kasse konnte diese Anfrage nicht lesen.',
  },
  unauthorized: {
    en: 'This device is not paired with the register.',
    de: 'Dieses Gerät ist nicht mit der Kasse gekoppelt.',
  },
  pluginDisabled: {
    en: 'The mobile plugin is switched off.',
    de: 'Das Mobil-Plugin ist ausgeschaltet.',
  },
  unsupported: {
    en: 'This register does not support that.',
    de: 'Diese Kasse unterstützt das nicht.',
  },
  pairingCodeInvalid: {
    en: 'This code is wrong or has already been used.',
    de: 'Dieser Code ist falsch oder wurde schon verwendet.',
  },
  pairingCodeExpired: { en: 'This code has expired.', de: 'Dieser Code ist abgelaufen.' },
  keyReused: {
    en: 'The register has already handled a different request with this number.',
    de: 'Die Kasse hat unter dieser Nummer schon eine andere Anfrage bearbeitet.',
  },
  operationAborted: {
    en: 'This did not reach the register in time. Nothing was booked.',
    de: 'Das kam nicht rechtzeitig an der Kasse an. Es wurde nichts gebucht.',
  },
  epochChanged: {
    en: 'The register was reset. Check there what was booked.',
    de: 'Die Kasse wurde zurückgesetzt. Bitte dort prüfen, was gebucht ist.',
  },
  receiptNotFound: {
    en: 'This receipt is not on the register.',
    de: 'Diesen Bon gibt es an der Kasse nicht.',
  },
  tableNotFound: {
    en: 'This table is not on the register.',
    de: 'Diesen Tisch gibt es an der Kasse nicht.',
  },
  productNotFound: {
    en: 'This item is no longer on the menu.',
    de: 'Dieser Artikel steht nicht mehr auf der Karte.',
  },
  versionConflict: {
    en: 'This receipt was changed on another device.',
    de: 'Dieser Bon wurde auf einem anderen Gerät geändert.',
  },
  receiptLocked: {
    en: 'This receipt is being paid on another device.',
    de: 'Dieser Bon wird gerade auf einem anderen Gerät kassiert.',
  },
  receiptClosed: { en: 'This receipt is no longer open.', de: 'Dieser Bon ist nicht mehr offen.' },
  reductionsDisabled: {
    en: 'Sent items can only be cancelled at the register.',
    de: 'Bonierte Artikel können nur an der Kasse storniert werden.',
  },
  unitsMissing: {
    en: 'The receipt does not have that many of this item.',
    de: 'So viele davon stehen nicht auf dem Bon.',
  },
  splitInvalid: {
    en: 'Each receipt needs at least one item.',
    de: 'Jeder Bon braucht mindestens einen Artikel.',
  },
  splitNegative: {
    en: 'Neither receipt may be negative.',
    de: 'Kein Bon darf negativ sein.',
  },
  paymentInvalid: {
    en: 'These amounts do not settle the receipt.',
    de: 'Diese Beträge gleichen den Bon nicht aus.',
  },
  negativeTotal: {
    en: 'Pay this amount out at the register.',
    de: 'Diesen Betrag bitte an der Kasse auszahlen.',
  },
  voucherNotFound: {
    en: 'The register does not know this voucher.',
    de: 'Die Kasse kennt diesen Gutschein nicht.',
  },
  voucherRepeated: {
    en: 'This voucher is already part of this payment.',
    de: 'Dieser Gutschein ist in dieser Zahlung schon enthalten.',
  },
  voucherEmpty: { en: 'This voucher has been used up.', de: 'Dieser Gutschein ist aufgebraucht.' },
  voucherNotApplicable: {
    en: 'This voucher does not cover any of the unpaid items.',
    de: 'Dieser Gutschein gilt für keinen der offenen Artikel.',
  },
  voucherExceeded: {
    en: 'This voucher no longer covers that amount.',
    de: 'Dieser Gutschein deckt den Betrag nicht mehr.',
  },
} satisfies Record<string, LocalizedText>;

export function createSoldOutMessage(productName: string): LocalizedText {
  return { en: `${productName} is sold out.`, de: `${productName} ist ausverkauft.` };
}
