import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { EURO_CASH_UNITS, suggestTenderedCents } from '@/domain/payment/cash-units';
import { createFieldAction, getFieldCents } from '@/domain/payment/input/part-field';
import { calculateChargeCents } from '@/domain/payment/payment';
import type { DraftPart, PaymentTerms } from '@/domain/payment/payment-draft';
import { canKeepChange, suggestTipCents } from '@/domain/payment/tips';
import { SuggestionKeys, type Suggestion } from '@/features/payment/keypad/suggestion-keys';
import { useTranslate } from '@/i18n/translate-context';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { PartCommands } from './use-part-editor';

/** Longer amounts omit the currency, so that four keys fit at 360 dp. */
const MAX_MONEY_LENGTH = 8;
/** The same limit for the second line of a key, in its smaller text style. */
const MAX_DETAIL_LENGTH = 11;

type KeyGroupProps = {
  part: DraftPart;
  field: 'charge' | 'tendered';
  /** The lowest value of `field`: no tip, or no change. */
  baseCents: number;
  roundCents: number[];
  /** Appears beside the heading. */
  action?: ReactNode;
  commands: PartCommands;
};

/** The lowest value of `field`, round amounts with the tip or change that they give, and Other. */
function KeyGroup({ part, field, baseCents, roundCents, action, commands }: KeyGroupProps) {
  const t = useTranslate();
  const { formatShortMoney, formatShortNumber } = useFormatters();
  const isLong = formatShortMoney(baseCents).length > MAX_MONEY_LENGTH;
  const formatAmount = isLong ? formatShortNumber : formatShortMoney;
  const isTip = field === 'charge';
  const title = t(isTip ? 'payment.keys.tipHeading' : 'payment.fields.tendered');
  const currentCents = getFieldCents(part, field);
  const setCents = (cents: number | null) =>
    commands.requestAction(createFieldAction(part, field, cents));
  const formatDetail = (cents: number, format: typeof formatAmount) =>
    t(isTip ? 'payment.keys.tip' : 'payment.keys.change', { amount: format(cents - baseCents) });
  const hasLongDetail = roundCents.some(
    (cents) => formatDetail(cents, formatAmount).length > MAX_DETAIL_LENGTH,
  );
  const suggestions: Suggestion[] = [
    {
      label: isTip ? formatAmount(baseCents) : t('payment.keys.exact'),
      detail: t(isTip ? 'payment.keys.noTip' : 'payment.keys.noChange'),
      isSelected: currentCents === baseCents,
      onPress: () => setCents(null),
    },
    ...roundCents.map((cents) => ({
      label: formatAmount(cents),
      detail: formatDetail(cents, hasLongDetail ? formatShortNumber : formatAmount),
      isSelected: currentCents === cents,
      onPress: () => setCents(cents),
    })),
    {
      label: t('payment.keys.other'),
      detail: t('payment.keys.typeIt'),
      isSelected: ![baseCents, ...roundCents].includes(currentCents),
      onPress: () => commands.closeField({ partId: part.id, field }),
    },
  ];
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Row style={styles.heading}>
        <Text variant="labelStrong" color="textSecondary" style={layout.fill}>
          {title}
        </Text>
        {action}
      </Row>
      <SuggestionKeys suggestions={suggestions} />
    </View>
  );
}

type PartKeysProps = { part: DraftPart; terms: PaymentTerms; commands: PartCommands };

/** The tip and banknote keys of a cash or card part. */
export function PartKeys({ part, terms, commands }: PartKeysProps) {
  const t = useTranslate();
  const banknotesCents = useAppState(
    (state) => (state.catalog ?? EURO_CASH_UNITS).banknoteDenominationsCents,
  );
  const { amountCents, tenderedCents = null } = part;
  const chargeCents = calculateChargeCents(part);
  // A part that holds only a tip offers the tips of the whole receipt.
  const tips = suggestTipCents(amountCents || terms.totalCents, terms.cashIncrementCents);

  const keepChangeAction = canKeepChange(part) && (
    <Touchable
      style={styles.action}
      onPress={() => commands.requestAction(createFieldAction(part, 'charge', tenderedCents))}
    >
      <Text variant="labelStrong" color="primary">
        {t('payment.keys.keepChange')}
      </Text>
    </Touchable>
  );
  return (
    <>
      {terms.allowsTips && part.method !== 'voucher' && (
        <KeyGroup
          part={part}
          field="charge"
          baseCents={amountCents}
          roundCents={tips.map((tipCents) => amountCents + tipCents)}
          action={keepChangeAction}
          commands={commands}
        />
      )}
      {part.method === 'cash' && (
        <KeyGroup
          part={part}
          field="tendered"
          baseCents={chargeCents}
          roundCents={suggestTenderedCents(chargeCents, banknotesCents)}
          commands={commands}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  heading: { paddingHorizontal: spacing.xs },
  // Negative margins give the action a full touch target without moving the keys.
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -14 },
});
