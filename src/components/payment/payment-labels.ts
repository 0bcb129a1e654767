import type { TFunction } from 'i18next';
import type { PaymentPart } from '@/domain/payment/payment';
import type { UnbookedWarning } from '@/domain/payment/unbooked-warning';

type FormatMoney = (cents: number) => string;

/** Returns "Cash €23.40 + €2.60 tip". */
export function formatPart(t: TFunction, formatMoney: FormatMoney, part: PaymentPart): string {
  const label = `${t(`common.methods.${part.method}`)} ${formatMoney(part.amountCents)}`;
  if (!part.tipCents) return label;
  return `${label} ${t('payment.addedTip', { amount: formatMoney(part.tipCents) })}`;
}

export function formatParts(t: TFunction, formatMoney: FormatMoney, parts: PaymentPart[]): string {
  return parts.map((part) => formatPart(t, formatMoney, part)).join(', ');
}

/** Returns "Ben may have collected €23.40". */
export function formatWarning(
  t: TFunction,
  formatMoney: FormatMoney,
  { deviceLabel: label, amountCents }: UnbookedWarning,
): string {
  return amountCents === null
    ? t('payment.warning.titleWithoutAmount', { label })
    : t('payment.warning.title', { label, amount: formatMoney(amountCents) });
}
