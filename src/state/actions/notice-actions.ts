import type { StoreContext } from '@/state/store-context';

export function createNoticeActions({ store, localChangesRepository }: StoreContext) {
  return {
    dismissNotice(noticeId: string) {
      const { sessionNotices, localChanges } = store.getState();
      if (localChanges.notices.some(({ id }) => id === noticeId)) {
        localChangesRepository.updateChanges((nextChanges) => {
          nextChanges.notices = localChanges.notices.filter(({ id }) => id !== noticeId);
        });
      } else {
        store.setState({ sessionNotices: sessionNotices.filter(({ id }) => id !== noticeId) });
      }
    },
  };
}
