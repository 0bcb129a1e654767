import { calculateRemainingCents, type PaymentPart } from '@/domain/payment/payment';
import { normalizeCode } from '@/domain/code';
import type { Language } from '@/domain/language';
import { calculateTotalCents, type Receipt } from '@/domain/order/receipt';
import type { VoucherCheck } from '@/domain/payment/voucher';
import { deriveDigits } from '@dev/fake-register/digit-code';
import { FOOD_TAX_RATE_PCT } from '@dev/fake-register/sample/menu';
import { MESSAGES, type LocalizedText } from '@dev/fake-register/messages';
import type { RegisterState, Voucher } from '@dev/fake-register/register-state';
import { createRefusal } from '@dev/fake-register/rejection';

export type VoucherOptions = Omit<Voucher, 'code'> & { code?: string };

type VoucherAssessment =
  | { voucher: Voucher; applicableCents: number; refusal: null }
  | { voucher: Voucher | undefined; applicableCents: 0; refusal: LocalizedText };

function createVoucherKey(code: string): string {
  return normalizeCode(code).replace(/-/g, '');
}

function findVoucher(state: RegisterState, code: string | undefined): Voucher | undefined {
  return code === undefined ? undefined : state.vouchersByKey.get(createVoucherKey(code));
}

function createVoucherCode(state: RegisterState): string {
  const digits = deriveDigits(state.createId(), 8);
  const code = `GS-${digits.slice(0, 4)}-${digits.slice(4)}`;
  return findVoucher(state, code) ? createVoucherCode(state) : code;
}

/** Returns the code. A single-purpose voucher without taxRatePct is valid for food. */
export function issueVoucher(state: RegisterState, options: VoucherOptions): string {
  const { kind, balanceCents, taxRatePct = FOOD_TAX_RATE_PCT } = options;
  const code = options.code ?? createVoucherCode(state);
  const voucher = { code, kind, balanceCents, ...(kind === 'single' && { taxRatePct }) };
  state.vouchersByKey.set(createVoucherKey(code), voucher);
  return code;
}

/** The total of the lines that `voucher` is valid for, less the parts restricted to those lines. */
function calculateEligibleCents(
  state: RegisterState,
  receipt: Receipt,
  voucher: Voucher,
  parts: PaymentPart[],
): number {
  if (voucher.kind === 'multi') return receipt.totalCents;
  const eligibleLines = receipt.lines.filter(
    (line) => state.productsById.get(line.productId)?.taxRatePct === voucher.taxRatePct,
  );
  const restrictedParts = parts.filter(
    (part) => findVoucher(state, part.voucherCode)?.taxRatePct === voucher.taxRatePct,
  );
  return calculateRemainingCents(calculateTotalCents(eligibleLines), restrictedParts);
}

function assessVoucher(
  state: RegisterState,
  receipt: Receipt,
  code: string,
  previousParts: PaymentPart[],
): VoucherAssessment {
  const voucher = findVoucher(state, code);
  const refuseVoucher = (refusal: LocalizedText): VoucherAssessment => ({
    voucher,
    applicableCents: 0,
    refusal,
  });
  if (!voucher) return refuseVoucher(MESSAGES.voucherNotFound);
  if (previousParts.some((part) => findVoucher(state, part.voucherCode) === voucher)) {
    return refuseVoucher(MESSAGES.voucherRepeated);
  }
  if (voucher.balanceCents === 0) return refuseVoucher(MESSAGES.voucherEmpty);
  const applicableCents = Math.min(
    voucher.balanceCents,
    calculateRemainingCents(receipt.totalCents, previousParts),
    calculateEligibleCents(state, receipt, voucher, previousParts),
  );
  if (applicableCents <= 0) return refuseVoucher(MESSAGES.voucherNotApplicable);
  return { voucher, applicableCents, refusal: null };
}

export function checkVoucher(
  state: RegisterState,
  receipt: Receipt,
  { code, parts }: { code: string; parts: PaymentPart[] },
  language: Language,
): VoucherCheck {
  const { voucher, applicableCents, refusal } = assessVoucher(state, receipt, code, parts);
  return {
    code: voucher?.code ?? code,
    kind: voucher?.kind ?? 'multi',
    balanceCents: voucher?.balanceCents ?? 0,
    applicableCents,
    valid: !refusal,
    ...(refusal && { message: refusal[language] }),
  };
}

/** Debits every voucher part, or none if one is refused. */
export function debitVouchers(state: RegisterState, receipt: Receipt, parts: PaymentPart[]): void {
  const debits = parts.flatMap(({ voucherCode, amountCents }, index) => {
    if (voucherCode === undefined) return [];
    const { voucher, applicableCents, refusal } = assessVoucher(
      state,
      receipt,
      voucherCode,
      parts.slice(0, index),
    );
    if (refusal !== null || amountCents > applicableCents) {
      throw createRefusal('voucher_refused', refusal ?? MESSAGES.voucherExceeded, { voucherCode });
    }
    return [{ voucher, amountCents }];
  });
  for (const { voucher, amountCents } of debits) voucher.balanceCents -= amountCents;
}
