import { useEffect, useState } from 'react';
import { useActions, useServices } from '@/components/providers/app-context';
import type { Receipt } from '@/domain/order/receipt';
import type { VoucherCheck } from '@/domain/payment/voucher';
import type { RegisterResult } from '@/register/errors';

/** `isStale`: the receipt has changed since, and the register is being asked again. */
export type AcceptedCheck = { status: 'accepted'; voucher: VoucherCheck; isStale: boolean };

export type UnacceptedCheck =
  | { status: 'idle' | 'checking' | 'unanswered' }
  | { status: 'refused'; message: string | undefined };

type CheckState = AcceptedCheck | UnacceptedCheck;

/** Compared by identity, so that the same code can be checked again. */
type CheckRequest = { code: string };
type CheckResponse = { request: CheckRequest; version: number; state: CheckState };

function convertResult(result: RegisterResult<VoucherCheck>): CheckState {
  if (result.ok) {
    const voucher = result.value;
    return voucher.valid
      ? { status: 'accepted', voucher, isStale: false }
      : { status: 'refused', message: voucher.message };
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

  function getCheck(): CheckState {
    if (!request) return { status: 'idle' };
    if (response?.request !== request) return { status: 'checking' };
    const { state } = response;
    if (response.version === version) return state;
    return state.status === 'accepted' ? { ...state, isStale: true } : { status: 'checking' };
  }

  return {
    check: getCheck(),
    code: request?.code,
    /** A null `code` clears the result. */
    checkCode: (code: string | null) => setRequest(code === null ? null : { code }),
  };
}
