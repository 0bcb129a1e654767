import { xor } from 'es-toolkit/array/xor';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Allergen } from '@/domain/catalog/allergens';
import { ALLERGENS } from '@/domain/catalog/catalog';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors, useIsTablet } from '@/ui/theme';
import { radii, sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const NO_ALLERGENS: readonly Allergen[] = [];

type AllergenFilterProps = {
  value: readonly Allergen[];
  onChange(value: readonly Allergen[]): void;
};

/** A choice closes the sheet, because one allergen is the usual question. */
function AllergenSheet({ value, onChange }: AllergenFilterProps) {
  const { t } = useTranslation();
  const getName = (code: Allergen) => t(`order.allergens.names.${code}`);
  return (
    <Sheet
      title={t('order.allergens.title')}
      subtitle={t('order.allergens.hint')}
      onClose={() => onChange(value)}
      footer={
        value.length > 0 && (
          <Button
            tone="neutral"
            label={t('order.allergens.turnOff')}
            onPress={() => onChange(NO_ALLERGENS)}
          />
        )
      }
    >
      <ChoiceGrid
        label={t('order.allergens.title')}
        role="group"
        choiceLabels={ALLERGENS.map(getName)}
      >
        {ALLERGENS.map((code) => (
          <ChoiceButton
            key={code}
            role="checkbox"
            label={getName(code)}
            isSelected={value.includes(code)}
            onPress={() => onChange(xor(value, [code]))}
          />
        ))}
      </ChoiceGrid>
    </Sheet>
  );
}

/** The button beside the search field, which names the chosen allergens, and its sheet. */
export function AllergenFilter({ value, onChange }: AllergenFilterProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('order.allergens.title');
  const [firstName, ...otherNames] = value.map((code) => t(`order.allergens.names.${code}`));
  const idleText = useIsTablet() ? title : undefined;
  const text =
    otherNames.length > 0 ? `${firstName} +${otherNames.length}` : (firstName ?? idleText);
  const { background, foreground } = tones[firstName ? 'inverse' : 'surface'];

  function handleChange(allergens: readonly Allergen[]) {
    setIsOpen(false);
    onChange(allergens);
  }

  return (
    <>
      <Touchable
        aria-label={[title, firstName, ...otherNames].filter(Boolean).join(', ')}
        style={[
          styles.button,
          {
            backgroundColor: colors[background],
            borderColor: colors[firstName ? background : 'border'],
          },
        ]}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={WheatOff} size={20} color={foreground} />
        {text !== undefined && (
          <Text variant="labelStrong" color={foreground} maxFontSizeMultiplier={1.2}>
            {text}
          </Text>
        )}
      </Touchable>
      {isOpen && <AllergenSheet value={value} onChange={handleChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
  },
});
