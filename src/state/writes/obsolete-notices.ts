import { selectIsNoticeObsolete } from '@/state/selectors/notice-selectors';
import type { StoreContext } from '@/state/store-context';

/** Deletes each stored notice once it is obsolete, so that a later draft cannot make it apply again. */
export function watchObsoleteNotices({ store, localChangesRepository }: StoreContext): void {
  store.subscribe(() => {
    const state = store.getState();
    const { notices } = state.localChanges;
    const remaining = notices.filter(({ notice }) => !selectIsNoticeObsolete(state, notice));
    if (remaining.length === notices.length) return;
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.notices = remaining;
    });
  });
}
