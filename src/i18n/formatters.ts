export type Formatters = ReturnType<typeof createFormatters>;

/** `formatTag` is the device's BCP 47 tag; `currency` is the register's ISO 4217 code. */
export function createFormatters(formatTag: string, currency: string) {
  function createMoneyFormatter(fractionDigitCount: number) {
    const numberFormat = new Intl.NumberFormat(formatTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    // `|| 0` turns -0, the value of a reduced free item, into 0.
    return (cents: number) => numberFormat.format(cents / 100 || 0).replace('-', '−');
  }

  const formatMoney = createMoneyFormatter(2);
  const formatWholeMoney = createMoneyFormatter(0);
  const timeFormat = new Intl.DateTimeFormat(formatTag, { hour: 'numeric', minute: '2-digit' });

  return {
    formatMoney,
    /** Omits the cents of a whole amount: €20, but €20.50. */
    formatShortMoney: (cents: number) =>
      cents % 100 === 0 ? formatWholeMoney(cents) : formatMoney(cents),
    formatTime: (timeMs: number) => timeFormat.format(timeMs),
    decimalSeparator: formatMoney(150).includes('1,50') ? ',' : '.',
  };
}
