import { StyleSheet, View } from 'react-native';
import { useAppState, useFormatters } from '@/components/providers/app-context';
import {
  calculateDifferenceCents,
  getOriginalUnitCents,
  isDiscountable,
} from '@/domain/service/discount';
import type { ReceiptLine } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { layout, Row } from '@/ui/row';
import { Stepper } from '@/ui/stepper';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';
import type { LineForm } from './use-line-form';

/** Disabled instead of hidden without a void, so that the quantity stepper never moves. */
export function VoidReasonField({ form, isVoiding }: { form: LineForm; isVoiding: boolean }) {
  const t = useTranslate();
  const { voidReasons } = useAppState(selectCatalogIndex);
  if (voidReasons.length === 0) return null;
  return (
    <ChoiceGrid
      role="radiogroup"
      label={t('order.edit.voidReason')}
      choiceLabels={voidReasons.map(({ name }) => name)}
    >
      {voidReasons.map(({ id, name }) => (
        <ChoiceButton
          key={id}
          role="radio"
          label={name}
          isSelected={isVoiding && id === form.values.reasonId}
          isDisabled={!isVoiding}
          onPress={() => form.changeValues({ reasonId: id })}
        />
      ))}
    </ChoiceGrid>
  );
}

/** A tap on the selected discount removes it from the chosen units. */
export function DiscountField({ line, form }: { line: ReceiptLine; form: LineForm }) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const colors = useColors();
  const { discounts } = useAppState(selectCatalogIndex);
  if (discounts.length === 0 || !isDiscountable(line)) return null;

  const { discountEdit, maxDiscountQty, values } = form;
  const { qty } = discountEdit;
  const originalLine = { unitCents: getOriginalUnitCents(line) };
  const isRemoving = line.discount !== undefined && values.discount === null;
  return (
    <View style={[styles.field, { borderColor: colors.border }]}>
      <Row>
        <Text variant="item" style={layout.fill}>
          {t(isRemoving ? 'order.edit.discountRemoval' : 'order.edit.discountQty')}
        </Text>
        <Stepper
          value={qty}
          min={1}
          max={maxDiscountQty}
          labels={{
            decrease: t('order.edit.discountFewer'),
            increase: t('order.edit.discountMore'),
          }}
          onChange={(discountQty) => form.changeValues({ discountQty })}
        >
          <Amount variant="strong" style={styles.qty}>
            {qty}
          </Amount>
        </Stepper>
      </Row>
      <ChoiceGrid
        role="group"
        label={t('order.edit.discount')}
        choiceLabels={discounts.map(({ name }) => name)}
      >
        {discounts.map((discount) => {
          const isSelected = discount.id === values.discount?.id;
          return (
            <ChoiceButton
              key={discount.id}
              role="checkbox"
              label={discount.name}
              detail={formatMoney(calculateDifferenceCents(originalLine, { qty, discount }))}
              isSelected={isSelected}
              onPress={() => form.changeValues({ discount: isSelected ? null : discount })}
            />
          );
        })}
      </ChoiceGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, paddingTop: spacing.lg, borderTopWidth: 1 },
  // As wide as the quantity's input above it.
  qty: { minWidth: sizes.touchTarget, textAlign: 'center' },
});
