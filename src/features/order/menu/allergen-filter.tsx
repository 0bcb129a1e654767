import { xor } from 'es-toolkit/array/xor';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useState } from 'react';
import type { Allergen } from '@/domain/catalog/allergens';
import { ALLERGENS } from '@/domain/catalog/catalog';
import { useTranslate } from '@/i18n/translate-context';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useIsTablet } from '@/ui/theme';
import { ToolButton } from '@/ui/tool-button';

export const NO_ALLERGENS: readonly Allergen[] = [];

type AllergenFilterProps = {
  value: readonly Allergen[];
  onChange(value: readonly Allergen[]): void;
};

/** A choice closes the sheet, because one allergen is the usual question. */
function AllergenSheet({ value, onChange }: AllergenFilterProps) {
  const t = useTranslate();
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
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('order.allergens.title');
  const [firstName, ...otherNames] = value.map((code) => t(`order.allergens.names.${code}`));
  const idleText = useIsTablet() ? title : undefined;
  const text =
    otherNames.length > 0 ? `${firstName} +${otherNames.length}` : (firstName ?? idleText);

  function handleChange(allergens: readonly Allergen[]) {
    setIsOpen(false);
    onChange(allergens);
  }

  return (
    <>
      <ToolButton
        icon={WheatOff}
        label={[title, firstName, ...otherNames].filter(Boolean).join(', ')}
        text={text}
        isOn={value.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AllergenSheet value={value} onChange={handleChange} />}
    </>
  );
}
