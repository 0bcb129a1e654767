import { useEffect, useState } from 'react';
import { useActions, useServices } from '@/components/providers/app-context';
import type { Receipt } from '@/domain/order/receipt';
import type { VoucherCheck } from '@/domain/payment/voucher';
import type { RegisterResult } from '@/register/errors';

export type CheckState =
  | { status: 'idle' | 'checking' | 'unanswered' }
  | { status: 'accepted'; voucher: VoucherCheck }
  | { status: 'refused'; message: string | undefined };

/** Compared by identity, so that the same code can be checked again. */
type CheckRequest = { code: string };
type CheckResponse = { request: CheckRequest; version: number; state: CheckState };

function convertResult(result: RegisterResult<VoucherCheck>): CheckState {
  if (result.ok) {
    const { valid, message } = result.value;
    return valid ? { status: 'accepted', voucher: result.value } : { status: 'refused', message };
  }
  const { error } = result;
  return 'message' in error
    ? { status: 'refused', message: error.message }
    : { status: 'unanswered' };
}

/** Asks the register about a code, and again when the receipt changes. The latest request wins. */
export function useVoucherCheck({ id: receiptId, version }: Receipt) {
  const { checkVoucher } = useActions();
  const { playHaptic } = useServices();
  const [request, setRequest] = useState<CheckRequest | null>(null);
  const [response, setResponse] = useState<CheckResponse | null>(null);

  useEffect(() => {
    if (!request) return;
    let isLatest = true;
    void checkVoucher(receiptId, request.code).then((result) => {
      if (!isLatest) return;
      const state = convertResult(result);
      playHaptic(state.status === 'accepted' ? 'light' : 'error');
      setResponse({ request, version, state });
    });
    return () => {
      isLatest = false;
    };
  }, [checkVoucher, playHaptic, receiptId, request, version]);

  const isAnswered = response?.request === request && response.version === version;
  const check: CheckState = isAnswered ? response.state : { status: request ? 'checking' : 'idle' };

  return {
    check,
    /** A null `code` clears the result. */
    checkCode: (code: string | null) => setRequest(code === null ? null : { code }),
  };
}
