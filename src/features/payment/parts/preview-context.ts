import { createContext, use } from 'react';
import type { AmountInput } from '@/components/payment/use-amount-input';
import type { PaymentDraft } from '@/domain/payment/payment-draft';

/** All that a keypad key changes: the typed text, and the draft as if that text were stored. */
type Preview = { input: AmountInput; draft: PaymentDraft };

/** A key renders the consumers of this context and skips the rest of Pay. */
export const PreviewContext = createContext<Preview | null>(null);

export function usePreview(): Preview {
  const preview = use(PreviewContext);
  if (!preview) throw new Error('PreviewContext value is null: PaymentForm is not an ancestor');
  return preview;
}
