import { useServices } from '@/components/providers/app-context';
import type { Line } from '@/domain/order/line';
import { useTranslate } from '@/i18n/translate-context';
import { Stepper } from '@/ui/stepper';
import { useLineText } from './use-line-text';

type ItemStepperProps = { line: Line; qty: number; maxQty: number; onChange(qty: number): void };

/** A stepper for the unsent units of `line`. Its buttons name the item for screen readers. */
export function ItemStepper({ line, qty, maxQty, onChange }: ItemStepperProps) {
  const t = useTranslate();
  const { formatTitle, formatOptions } = useLineText();
  const { playHaptic } = useServices();
  const name = [formatTitle(line), formatOptions(line)].filter(Boolean).join(', ');

  function handleChange(nextQty: number) {
    playHaptic('light');
    onChange(nextQty);
  }

  return (
    <Stepper
      value={qty}
      min={0}
      max={maxQty}
      tone={qty > 0 ? 'info' : 'neutral'}
      labels={{
        decrease: t('order.menu.removeOne', { name }),
        increase: t('order.line.oneMore', { name }),
      }}
      onChange={handleChange}
    />
  );
}
