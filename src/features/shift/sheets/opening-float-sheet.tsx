import { AmountKeypad } from '@/components/payment/amount-keypad';
import { useAmountInput } from '@/components/payment/use-amount-input';
import { useActions } from '@/components/providers/app-context';
import { useSaveFeedback } from '@/features/shift/use-save-feedback';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { AmountInputBox } from './amount-box';

type OpeningFloatSheetProps = { openingFloatCents: number; onClose(): void };

export function OpeningFloatSheet({ openingFloatCents, onClose }: OpeningFloatSheetProps) {
  const t = useTranslate();
  const { setOpeningFloat } = useActions();
  const { reportSave, failureBanner } = useSaveFeedback();
  const input = useAmountInput(0, Infinity);

  function handleSave() {
    const isSaved = setOpeningFloat(input.text === null ? openingFloatCents : (input.cents ?? 0));
    reportSave(isSaved);
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={t('shift.float.title')}
      subtitle={t('shift.float.subtitle')}
      footer={
        <>
          <AmountKeypad onKey={input.pressKey} />
          <Button label={t('shift.float.save')} onPress={handleSave} />
        </>
      }
      onClose={onClose}
    >
      {failureBanner}
      <Row>
        <AmountInputBox
          label={t('shift.float.amount')}
          initialCents={openingFloatCents}
          input={input}
        />
      </Row>
    </Sheet>
  );
}
