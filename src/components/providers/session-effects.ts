import { useAnnouncement } from '@/ui/use-announcement';
import { useConnectionLabel } from '@/components/notices/connection-status';
import {
  useAutoSendOnBlur,
  useAutoSendOnPaneBlur,
} from '@/components/navigation/use-auto-send-on-blur';

/** A separate component, so that its subscriptions do not render the navigator again. */
export function SessionEffects() {
  useAutoSendOnBlur();
  useAutoSendOnPaneBlur();
  useAnnouncement(useConnectionLabel());
  return null;
}
