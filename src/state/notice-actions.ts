import type { StoreContext } from './store-context';

export function createNoticeActions({ store, workRepository }: StoreContext) {
  return {
    dismissNotice(noticeId: string) {
      const { sessionNotices, work } = store.getState();
      if (work.notices.some(({ id }) => id === noticeId)) {
        workRepository.updateWork((nextWork) => {
          nextWork.notices = work.notices.filter(({ id }) => id !== noticeId);
        });
      } else {
        store.setState({ sessionNotices: sessionNotices.filter(({ id }) => id !== noticeId) });
      }
    },

    dismissPaymentResult(receiptId: string) {
      workRepository.updateWork((work) => {
        work.paymentResults = work.paymentResults.filter(
          ({ payment }) => payment.receiptId !== receiptId,
        );
      });
    },
  };
}
