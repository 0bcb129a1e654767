import { useEffect, type ComponentProps } from 'react';
import { create } from 'zustand';
import { Toast } from './toast';
import { ToastPill } from './toast-views';

/** Ordered by priority. At most one pill of each kind is mounted. */
const PILL_KINDS = ['confirmation', 'ready', 'update'] as const;
type PillKind = (typeof PILL_KINDS)[number];

const DURATIONS_MS = { confirmation: 1800, ready: 6000, update: 4000 };

const useMountedKinds = create<Partial<Record<PillKind, boolean>>>(() => ({}));

type PillToastProps = ComponentProps<typeof ToastPill> & {
  kind: PillKind;
  id: string;
  onDismiss(): void;
};

/** Waits while a pill with a higher priority is mounted, because the header has room for one. */
export function PillToast({ kind, id, icon, title, onDismiss }: PillToastProps) {
  const isVisible = useMountedKinds(
    (mountedKinds) => PILL_KINDS.find((pillKind) => mountedKinds[pillKind]) === kind,
  );

  useEffect(() => {
    useMountedKinds.setState({ [kind]: true });
    return () => useMountedKinds.setState({ [kind]: false });
  }, [kind]);

  if (!isVisible) return null;
  return (
    <Toast isPill id={id} durationMs={DURATIONS_MS[kind]} onDismiss={onDismiss}>
      <ToastPill icon={icon} title={title} />
    </Toast>
  );
}
