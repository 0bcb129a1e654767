import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { SessionNotice } from '@/domain/notice';
import type { StateStore } from './app-state';

export type ShowNotice = (notice: SessionNotice) => void;

/** Returns a function that queues a notice unless an equal one is already queued. */
export function createNoticeQueue(store: StateStore, createId: () => string): ShowNotice {
  return (notice) => {
    const { sessionNotices } = store.getState();
    if (sessionNotices.some((entry) => isEqual(entry.notice, notice))) return;
    store.setState({ sessionNotices: [...sessionNotices, { id: createId(), notice }] });
  };
}

export function removeSessionNotice(store: StateStore, type: SessionNotice['type']): void {
  const { sessionNotices } = store.getState();
  store.setState({ sessionNotices: sessionNotices.filter(({ notice }) => notice.type !== type) });
}
