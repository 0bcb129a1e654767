import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import { suggestTenderedCents } from '@/domain/payment/banknotes';
import { getFieldCents } from '@/domain/payment/part-field';
import { calculateChargeCents } from '@/domain/payment/payment';
import type { DraftPart } from '@/domain/payment/payment-draft';
import { canKeepChange, suggestChargeCents } from '@/domain/payment/tips';
import { selectHasCapability } from '@/state/selectors/catalog-selectors';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AmountKeypad, KeypadMessage } from '@/features/payment/keypad/amount-keypad';
import { KEY_GAP, KeyRow, SuggestionKey } from '@/features/payment/keypad/suggestion-key';
import type { PartEditor } from './use-part-editor';

/** Above the keypad, Done takes the last position of the row. */
const KEYPAD_SUGGESTION_COUNT = 2;

type SuggestionKeysProps = { part: DraftPart; field: 'charge' | 'tendered'; editor: PartEditor };

/** The lowest value of `field`, then round amounts with the tip or change that they result in. */
function SuggestionKeys({ part, field, editor }: SuggestionKeysProps) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const isTip = field === 'charge';
  const baseCents = isTip ? part.amountCents : calculateChargeCents(part);
  const suggestions = isTip ? suggestChargeCents(baseCents) : suggestTenderedCents(baseCents);
  const currentCents = getFieldCents(part, field);
  return (
    <>
      <SuggestionKey
        label={isTip ? formatShortMoney(baseCents) : t('payment.keys.exact')}
        detail={t(isTip ? 'payment.keys.noTip' : 'payment.keys.noChange')}
        isNarrow={!isTip}
        isSelected={currentCents === baseCents}
        onPress={() => editor.applySuggestion(field, null)}
      />
      {(editor.field ? suggestions.slice(0, KEYPAD_SUGGESTION_COUNT) : suggestions).map((cents) => (
        <SuggestionKey
          key={cents}
          label={formatShortMoney(cents)}
          detail={t(isTip ? 'payment.keys.tip' : 'payment.keys.change', {
            amount: formatShortMoney(cents - baseCents),
          })}
          isSelected={currentCents === cents}
          onPress={() => editor.applySuggestion(field, cents)}
        />
      ))}
      {isTip && (
        <SuggestionKey
          isNarrow
          label={t('payment.keys.other')}
          detail={t('payment.keys.typeIt')}
          isSelected={![baseCents, ...suggestions].includes(currentCents)}
          onPress={() => editor.changeSelection({ partId: part.id, field })}
        />
      )}
    </>
  );
}

type KeyGroupProps = PropsWithChildren<{
  title: string;
  action?: { label: string; onPress(): void };
}>;

function KeyGroup({ title, action, children }: KeyGroupProps) {
  return (
    <View style={styles.group}>
      <Row style={styles.heading}>
        <Text variant="labelStrong" color="textSecondary" style={layout.fill}>
          {title}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="labelStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <KeyRow>{children}</KeyRow>
    </View>
  );
}

/** The keypad while a field of `part` is edited, and otherwise its tip and banknote keys. */
export function PartKeys({ part, editor }: { part: DraftPart; editor: PartEditor }) {
  const { field, input, limitCents } = editor;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const hasTips = useAppState((state) => selectHasCapability(state, 'tips'));

  if (field) {
    const hint =
      field === 'charge'
        ? t('payment.keypad.charge')
        : t('payment.keypad.limit', { amount: formatMoney(limitCents) });
    return (
      <AmountKeypad onKey={input.pressKey} onClose={editor.closeKeypad}>
        {field === 'tendered' ? (
          <SuggestionKeys part={part} field={field} editor={editor} />
        ) : (
          <KeypadMessage hint={hint} error={input.error} />
        )}
      </AmountKeypad>
    );
  }

  if (part.method === 'voucher' || part.amountCents === 0) return null;

  const keepChangeAction = {
    label: t('payment.keys.keepChange'),
    onPress: () => editor.applySuggestion('charge', getFieldCents(part, 'tendered')),
  };
  const otherAmountAction = {
    label: t('payment.keys.otherAmount'),
    onPress: () => editor.changeSelection({ partId: part.id, field: 'tendered' }),
  };
  return (
    <>
      {hasTips && (
        <KeyGroup
          title={t('payment.keys.tipHeading')}
          action={canKeepChange(part) ? keepChangeAction : undefined}
        >
          <SuggestionKeys part={part} field="charge" editor={editor} />
        </KeyGroup>
      )}
      {part.method === 'cash' && (
        <KeyGroup title={t('payment.fields.tendered')} action={otherAmountAction}>
          <SuggestionKeys part={part} field="tendered" editor={editor} />
        </KeyGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: KEY_GAP, paddingBottom: spacing.xs },
  heading: { minHeight: 24, paddingHorizontal: spacing.xs },
  // Negative margins give the action a full touch target without moving the keys.
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, marginVertical: -spacing.md },
});
