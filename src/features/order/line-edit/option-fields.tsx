import { StyleSheet, View } from 'react-native';
import { useLineText } from '@/components/lines/use-line-text';
import type { Allergen } from '@/domain/catalog/allergens';
import type { OptionGroup } from '@/domain/catalog/catalog';
import { isGroupSatisfied, toggleOption } from '@/domain/catalog/options';
import { MarkBadge } from '@/features/order/tiles/mark-badge';
import { useAllergenMark } from '@/features/order/tiles/use-allergen-mark';
import { useTranslate } from '@/i18n/translate-context';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { LineForm } from './use-line-form';

function getRuleKey({ minCount, maxCount, options }: OptionGroup) {
  if (minCount === maxCount) return 'exactly';
  if (minCount > 0) return 'range';
  return maxCount < options.length ? 'upTo' : 'any';
}

type OptionGroupFieldProps = {
  group: OptionGroup;
  form: LineForm;
  allergenFilter: readonly Allergen[];
  /** A choice in this group adds the line. */
  isFinal?: boolean;
};

export function OptionGroupField({
  group,
  form,
  allergenFilter,
  isFinal = false,
}: OptionGroupFieldProps) {
  const t = useTranslate();
  const { formatSurcharge } = useLineText();
  const getAllergenMark = useAllergenMark(allergenFilter);
  const { name, minCount: min, maxCount: max, options } = group;
  const { optionIds } = form.values;
  const isRadio = min === 1 && max === 1;
  const isFull =
    max > 1 && options.filter(({ id, active }) => active && optionIds.includes(id)).length >= max;
  const isOpen = !isFinal && !isGroupSatisfied(group, optionIds);
  const choiceRole = isRadio ? 'radio' : 'checkbox';

  return (
    <View style={styles.field}>
      <Row>
        <Text variant="captionStrong" color="textSecondary" style={layout.fill}>
          {name}
        </Text>
        <Text variant="captionStrong" color={isOpen ? 'error' : 'textSecondary'}>
          {t(`order.options.${isFinal ? 'final' : getRuleKey(group)}`, { min, max })}
        </Text>
      </Row>
      <ChoiceGrid
        label={name}
        choiceLabels={options.map((option) => option.name)}
        role={isRadio && !isFinal ? 'radiogroup' : 'group'}
      >
        {options.map((option) => {
          const isSelected = option.active && optionIds.includes(option.id);
          const changes = { optionIds: toggleOption(group, optionIds, option.id) };
          const mark = getAllergenMark([option]);
          return (
            <ChoiceButton
              key={option.id}
              role={isFinal ? 'button' : choiceRole}
              label={option.name}
              detail={
                option.active ? formatSurcharge(option.surchargeCents) : t('order.menu.soldOut')
              }
              accessibleDetail={mark?.label ?? mark?.text}
              isSelected={isSelected}
              isPrimary={isFinal}
              isDisabled={
                !option.active || (isFinal ? !form.isValidWith(changes) : isFull && !isSelected)
              }
              onPress={() => (isFinal ? form.submitWith(changes) : form.changeValues(changes))}
            >
              {mark && <MarkBadge mark={mark} />}
            </ChoiceButton>
          );
        })}
      </ChoiceGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
