import { memoizeFormat } from './memoize-format';

export type Formatters = ReturnType<typeof createFormatters>;

/**
 * `formatTag` is the device's BCP 47 tag. `currency` is the register's ISO 4217 code, and
 * cashIncrementCents its smallest coin.
 */
export function createFormatters(formatTag: string, currency: string, cashIncrementCents = 1) {
  function createMoneyFormatter(style: 'currency' | 'decimal', fractionDigitCount: number) {
    const numberFormat = new Intl.NumberFormat(formatTag, {
      style,
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    // `|| 0` turns -0, the value of a reduced free item, into 0.
    return memoizeFormat((cents: number) =>
      numberFormat.format(cents / 100 || 0).replace('-', '−'),
    );
  }

  function createShortFormatter(style: 'currency' | 'decimal') {
    const formatWhole = createMoneyFormatter(style, 0);
    const formatFractional = createMoneyFormatter(style, 2);
    return (cents: number) => (cents % 100 === 0 ? formatWhole(cents) : formatFractional(cents));
  }

  const formatDecimalMoney = createMoneyFormatter('currency', 2);
  const formatShortMoney = createShortFormatter('currency');
  const timeFormat = new Intl.DateTimeFormat(formatTag, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(formatTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  return {
    /** A currency without a coin below one unit shows no decimals that are zero: ¥4,300. */
    formatMoney: cashIncrementCents >= 100 ? formatShortMoney : formatDecimalMoney,
    /** Always has two decimals. */
    formatDecimalMoney,
    /** Omits the cents of a whole amount: €20, but €20.50. */
    formatShortMoney,
    /** Also omits the currency, for a narrow key: 1,150,000. */
    formatShortNumber: createShortFormatter('decimal'),
    formatTime: (timeMs: number) => timeFormat.format(timeMs),
    formatDate: (timeMs: number) => dateFormat.format(timeMs),
    decimalSeparator: formatDecimalMoney(150).includes('1,50') ? ',' : '.',
  };
}
