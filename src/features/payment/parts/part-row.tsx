import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { METHOD_ICONS } from '@/components/payment/method-icons';
import { useFormatters } from '@/components/providers/app-context';
import { getFieldCents, type PartField } from '@/domain/payment/input/part-field';
import type { DraftPart } from '@/domain/payment/payment-draft';
import { AmountField } from '@/features/payment/keypad/amount-field';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { PartEditor } from './use-part-editor';

const MIN_TITLE_WIDTH = 64;
const FIELD_GAP = 6;

type PartRowProps = {
  part: DraftPart;
  isShared: boolean;
  editor: PartEditor;
  onChangeMethod(): void;
};

export function PartRow({ part, isShared, editor, onChangeMethod }: PartRowProps) {
  const { id: partId, guestIndex, tipCents, amountCents } = part;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isCollected = part.status === 'collected';
  const isSelected = editor.part?.id === partId;
  const editedField = isSelected ? editor.field : undefined;

  const method = t(`common.methods.${part.method}`);
  const title =
    isShared && guestIndex !== null
      ? t('payment.part.guestTitle', { number: guestIndex + 1, method })
      : method;
  const status = t(`payment.part.${part.status}`);
  const leftoverCents = (part.voucherBalanceCents ?? 0) - amountCents;
  const detail =
    (tipCents && t('payment.addedTip', { amount: formatMoney(tipCents) })) ||
    (leftoverCents > 0 && t('payment.part.leftover', { amount: formatMoney(leftoverCents) }));
  const { background, foreground } = tones[isCollected ? 'primary' : 'neutral'];

  function renderField(field: PartField) {
    return (
      <AmountField
        label={t(`payment.fields.${field}`)}
        cents={getFieldCents(part, field)}
        input={field === editedField ? editor.input : undefined}
        onPress={() => field !== editedField && editor.closeField({ partId, field })}
      />
    );
  }

  const icon = (
    <View style={[styles.icon, { backgroundColor: colors[background] }]}>
      <Icon icon={isCollected ? Check : METHOD_ICONS[part.method]} size={18} color={foreground} />
    </View>
  );
  return (
    <Row
      style={[
        styles.row,
        isSelected && isCollected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {isCollected ? (
        <View style={styles.iconCell}>{icon}</View>
      ) : (
        <Touchable
          aria-label={t('payment.part.changeMethod')}
          style={styles.iconCell}
          onPress={() => editor.closeField() && onChangeMethod()}
        >
          {icon}
        </Touchable>
      )}
      <Touchable
        aria-label={[title, detail, status].filter(Boolean).join(', ')}
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        // A tap on a collected part shows its keys, and a second tap hides them.
        onPress={() => editor.closeField(isSelected ? {} : { partId })}
      >
        <Text variant={isShared ? 'labelStrong' : 'item'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail || status}
        </Text>
      </Touchable>
      <Row style={styles.fields}>
        {editedField === 'charge'
          ? renderField('charge')
          : part.method === 'cash' && renderField('tendered')}
        {renderField('amount')}
        <IconButton
          icon={X}
          label={t('payment.part.remove', { method, amount: formatMoney(amountCents) })}
          color="textSecondary"
          style={styles.remove}
          onPress={() =>
            editor.closeField() && editor.requestAction({ type: 'remove_part', partId })
          }
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // If the fields need more width, they move below the title.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0, paddingVertical: 5 },
  iconCell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  icon: { padding: 7, borderRadius: radii.pill },
  title: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xs,
  },
  fields: { gap: FIELD_GAP },
  remove: { marginLeft: -FIELD_GAP - spacing.xs, marginRight: -spacing.xs },
});
