import { useState } from 'react';
import { useAppState } from '@/components/providers/app-context';
import type { Receipt } from '@/domain/order/receipt';
import { selectOperation } from '@/state/selectors/status-selectors';
import { useChangeMessage } from './change-message';
import { ConflictBanner } from './conflict-banner';

/** Lists the remote changes to `receipt` since this banner's mount, or since the last own write. */
export function ReceiptChangeBanner({ receipt }: { receipt: Receipt }) {
  const { id, version } = receipt;
  const isOwnVersion = useAppState(
    (state) =>
      selectOperation(state, id) !== undefined || state.ownWrites[id]?.confirmedVersion === version,
  );
  const [base, setBase] = useState(receipt);
  if (isOwnVersion && base.version !== version) setBase(receipt);
  const message = useChangeMessage(id, base);
  return base.version !== version && message !== '' && <ConflictBanner message={message} />;
}
