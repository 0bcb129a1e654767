import type { LocalizedText } from '@dev/fake-register/messages';

/** The register's messages for the optional capabilities. */
export const SERVICE_MESSAGES = {
  optionsInvalid: {
    en: 'This choice of options is not available.',
    de: 'Diese Auswahl ist nicht verfügbar.',
  },
  priceChanged: {
    en: 'The price of this item has changed.',
    de: 'Der Preis dieses Artikels hat sich geändert.',
  },
  priceMissing: { en: 'This item needs a price.', de: 'Dieser Artikel braucht einen Preis.' },
  courseNotFound: { en: 'This course no longer exists.', de: 'Diesen Gang gibt es nicht mehr.' },
  reasonMissing: { en: 'Choose a reason for the void.', de: 'Bitte einen Stornogrund wählen.' },
  discountRefused: {
    en: 'This discount is not available.',
    de: 'Dieser Rabatt ist nicht verfügbar.',
  },
  printInvalid: { en: 'This receipt has not been paid.', de: 'Dieser Bon ist nicht bezahlt.' },
} satisfies Record<string, LocalizedText>;

export function createStockMessage(productName: string, count: number): LocalizedText {
  return { en: `${productName}: only ${count} left.`, de: `${productName}: nur noch ${count}.` };
}
