import X from 'lucide-react-native/icons/x';
import { memo, use } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import type { AmountInput } from '@/components/payment/use-amount-input';
import { useFormatters } from '@/components/providers/app-context';
import { getFieldCents, type PartField } from '@/domain/payment/input/part-field';
import type { DraftPart } from '@/domain/payment/payment-draft';
import { useTranslate } from '@/i18n/translate-context';
import { useHeightClass } from '@/ui/use-height-class';
import { AmountField } from '@/features/payment/keypad/amount-field';
import { CardSegment, type SegmentPosition } from '@/ui/card-segment';
import { useFontScale } from '@/ui/font-scale';
import { IconButton } from '@/ui/icon-button';
import { layout } from '@/ui/row';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { PartIcon } from './part-icon';
import { PreviewContext } from './preview-context';
import type { PartCommands } from './use-part-editor';

const MIN_TITLE_WIDTH = 64;
const FIELD_GAP = 6;
/** From this amount, two fields and the title need two lines on a small phone. */
const MIN_WIDE_FIELD_CENTS = 10_000;

type PartControlProps = { partId: string; commands: PartCommands };

type PartTitleProps = PartControlProps & {
  title: string;
  /** Replaces `status` on the screen. */
  detail: string | undefined;
  status: DraftPart['status'];
  isShared: boolean;
  isSelected: boolean;
};

/** A tap on a collected part shows its keys, and a second tap hides them. */
const PartTitle = memo(function PartTitle(props: PartTitleProps) {
  const { partId, title, detail, status, isShared, isSelected, commands } = props;
  const t = useTranslate();
  const fontScale = useFontScale();
  const statusLabel = t(`payment.part.${status}`);
  return (
    <Touchable
      aria-label={[title, detail, statusLabel].filter(Boolean).join(', ')}
      style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
      onPress={() => commands.closeField(isSelected ? {} : { partId })}
    >
      <Text variant={isShared ? 'labelStrong' : 'item'}>{title}</Text>
      <Text variant="caption" color="textSecondary">
        {detail ?? statusLabel}
      </Text>
    </Touchable>
  );
});

type FieldProps = PartControlProps & {
  field: PartField;
  cents: number;
  /** Present while the keypad edits `field`. */
  input: AmountInput | undefined;
};

function Field({ partId, field, cents, input, commands }: FieldProps) {
  const t = useTranslate();
  return (
    <AmountField
      label={t(`payment.fields.${field}`)}
      cents={cents}
      input={input}
      onPress={() => !input && commands.closeField({ partId, field })}
    />
  );
}

function RemoveButton({ partId, label, commands }: PartControlProps & { label: string }) {
  return (
    <IconButton
      icon={X}
      label={label}
      color="textSecondary"
      style={styles.remove}
      onPress={() =>
        commands.closeField() && commands.requestAction({ type: 'remove_part', partId })
      }
    />
  );
}

type PartRowProps = SegmentPosition & {
  receiptId: string;
  part: DraftPart;
  isShared: boolean;
  isSelected: boolean;
  editedField: PartField | undefined;
  commands: PartCommands;
  onLayout(partId: string, rowLayout: LayoutRectangle): void;
};

export const PartRow = memo(function PartRow(props: PartRowProps) {
  const { receiptId, isShared, isSelected, editedField, commands, onLayout } = props;
  // Only the edited row subscribes, so the cost of a key does not depend on the number of parts.
  const preview = editedField ? use(PreviewContext) : null;
  const part = preview?.draft.parts.find(({ id }) => id === props.part.id) ?? props.part;
  const input = preview?.input;
  const { id: partId, method, status, guestIndex, amountCents, tipCents } = part;
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const isShortWindow = useHeightClass() === 'short';
  const isSmallPhone = useWindowDimensions().width < sizes.regularPhoneWidth && isShortWindow;
  const isCollected = status === 'collected';
  const methodName = t(`common.methods.${method}`);
  const title =
    isShared && guestIndex !== null
      ? t('payment.part.guestTitle', { number: guestIndex + 1, method: methodName })
      : methodName;
  const leftoverCents = (part.voucherBalanceCents ?? 0) - amountCents;
  const leftover =
    leftoverCents > 0
      ? t('payment.part.leftover', { amount: formatMoney(leftoverCents) })
      : undefined;
  const detail = tipCents ? t('payment.addedTip', { amount: formatMoney(tipCents) }) : leftover;
  const firstField = editedField === 'charge' ? 'charge' : method === 'cash' && 'tendered';
  const hasWideFields =
    firstField && Math.max(getFieldCents(part, firstField), amountCents) >= MIN_WIDE_FIELD_CENTS;
  // Above the keypad, a small phone has the height of one line.
  const isTitleHidden = editedField !== undefined && isSmallPhone && hasWideFields;

  return (
    <View onLayout={({ nativeEvent }) => onLayout(partId, nativeEvent.layout)}>
      <CardSegment
        isFirst={props.isFirst}
        isLast={props.isLast}
        background={isSelected && isCollected ? 'primaryContainer' : 'surface'}
        style={styles.row}
      >
        <PartIcon
          receiptId={receiptId}
          method={method}
          isCollected={isCollected}
          commands={commands}
        />
        {isTitleHidden ? (
          <View style={layout.fill} />
        ) : (
          <PartTitle
            partId={partId}
            title={title}
            detail={detail}
            status={status}
            isShared={isShared}
            isSelected={isSelected}
            commands={commands}
          />
        )}
        <View style={styles.fields}>
          {firstField && (
            <Field
              partId={partId}
              field={firstField}
              cents={getFieldCents(part, firstField)}
              input={editedField === firstField ? input : undefined}
              commands={commands}
            />
          )}
          <Field
            partId={partId}
            field="amount"
            cents={amountCents}
            input={editedField === 'amount' ? input : undefined}
            commands={commands}
          />
          <RemoveButton
            partId={partId}
            label={t('payment.part.remove', {
              method: methodName,
              amount: formatMoney(amountCents),
            })}
            commands={commands}
          />
        </View>
      </CardSegment>
    </View>
  );
});

const styles = StyleSheet.create({
  // If the fields need more width, they move below the title.
  row: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 2,
    paddingVertical: 5,
  },
  title: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: spacing.xs,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: FIELD_GAP,
    paddingRight: spacing.xs,
  },
  remove: { marginLeft: -FIELD_GAP - spacing.xs, marginRight: -spacing.sm },
});
