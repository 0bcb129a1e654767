import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatters } from '@/components/providers/app-context';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { getFieldCents, type PartField } from '@/domain/payment/part-field';
import { calculatePartChangeCents, isCardPart } from '@/domain/payment/payment';
import type { DraftPart } from '@/domain/payment/payment-draft';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AmountField } from '@/features/payment/keypad/amount-field';
import type { PartEditor } from './use-part-editor';

const MIN_METHOD_WIDTH = 66;
const FIELD_GAP = 6;

type PartRowProps = {
  part: DraftPart;
  partNumber: number;
  /** Marks the part that the keys apply to, among several. */
  isMarked: boolean;
  /** Set if the summary adds up the change of several parts. */
  showsChange: boolean;
  editor: PartEditor;
  onRemove(): void;
};

export function PartRow({
  part,
  partNumber,
  isMarked,
  showsChange,
  editor,
  onRemove,
}: PartRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const method = t(`common.methods.${part.method}`);
  const name = t('payment.selectPart', { method, number: partNumber });
  const editedField = editor.part?.id === part.id ? editor.field : undefined;
  const isEditingCharge = editedField === 'charge';
  const hasTip = part.tipCents !== undefined;

  const changeCents = showsChange ? calculatePartChangeCents(part) : 0;
  const leftoverCents = (part.voucherBalanceCents ?? 0) - part.amountCents;
  const details = [
    part.voucherCode,
    leftoverCents > 0 &&
      t('payment.voucher.leftoverAmount', { amount: formatMoney(leftoverCents) }),
    changeCents > 0 && `${t('payment.status.change')} ${formatMoney(changeCents)}`,
  ].filter(Boolean);

  function renderField(field: PartField) {
    const isTerminalAmount = field === 'charge' && isCardPart(part);
    return (
      <AmountField
        label={t(`payment.fields.${isTerminalAmount ? 'terminal' : field}`)}
        cents={getFieldCents(part, field)}
        input={field === editedField ? editor.input : undefined}
        onPress={() => editor.changeSelection({ partId: part.id, field })}
      />
    );
  }

  return (
    <View style={styles.part}>
      {isMarked && <View style={[styles.marker, { backgroundColor: colors.primary }]} />}
      <Row style={styles.row}>
        <Touchable
          aria-label={isMarked ? t('payment.selected', { name }) : name}
          style={[styles.method, { flexBasis: MIN_METHOD_WIDTH * fontScale }]}
          onPress={() => editor.changeSelection({ partId: part.id })}
        >
          <Icon
            icon={METHOD_ICONS[part.method]}
            size={18}
            color={isMarked ? 'primary' : 'textSecondary'}
          />
          <Text variant="labelStrong">{method}</Text>
        </Touchable>
        <Row style={styles.fields}>
          {part.method === 'cash' && renderField(isEditingCharge ? 'charge' : 'tendered')}
          {isCardPart(part) && (isEditingCharge || hasTip) && renderField('charge')}
          {renderField('amount')}
          <IconButton
            icon={X}
            label={t('payment.removePart', { method, amount: formatMoney(part.amountCents) })}
            color="textSecondary"
            style={styles.remove}
            onPress={onRemove}
          />
        </Row>
      </Row>
      {details.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: 5, paddingLeft: spacing.md },
  marker: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: -spacing.xs,
    width: spacing.sm,
    borderRadius: radii.pill,
  },
  // If the fields need more width, the name moves below its icon, then the fields below the name.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0 },
  fields: { gap: FIELD_GAP },
  method: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: FIELD_GAP,
    minHeight: sizes.touchTarget,
  },
  remove: { marginLeft: -FIELD_GAP },
  details: { paddingRight: spacing.md, paddingBottom: spacing.xs },
});
