/** The coins and banknotes of the register's currency. The catalog has these fields. */
export type CashUnits = {
  /** The smallest coin. */
  cashIncrementCents: number;
  banknoteDenominationsCents: number[];
};

export const EURO_CASH_UNITS: CashUnits = {
  cashIncrementCents: 1,
  banknoteDenominationsCents: [500, 1000, 2000, 5000, 10_000, 20_000],
};
