import { useAnnouncement } from '@/ui/use-announcement';
import { useConnectionLabel } from './connection-status';
import { useSendOnLeave } from './use-send-on-leave';

/** A separate component, so that its subscriptions do not render the navigator again. */
export function SessionEffects() {
  useSendOnLeave();
  useAnnouncement(useConnectionLabel());
  return null;
}
