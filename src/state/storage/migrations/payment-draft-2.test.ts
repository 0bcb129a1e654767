import { migrateLocalChangesToVersion2 } from './local-changes-2';
import { migratePaymentDraft } from './payment-draft-2';

const createPart = (fields) => ({
  method: 'debit',
  amountCents: 1000,
  isUntouched: false,
  ...fields,
});

test.each([
  ['was entered or left as charged', {}, 'collected'],
  ['was only prefilled', { isUntouched: true }, 'uncollected'],
  ['had an amount above its limit', { amountCents: 0 }, 'uncollected'],
  ['was short cash', { method: 'cash', tenderedCents: 500 }, 'uncollected'],
])('migrates a last part that %s', (_, fields, status) => {
  const draft = {
    guestCount: null,
    parts: [createPart({ isUntouched: true }), createPart(fields)],
  };

  expect(migratePaymentDraft(draft)).toMatchObject({
    guestCount: 1,
    parts: [
      { status: 'collected', guestIndex: 0 },
      { status, guestIndex: 0 },
    ],
  });
});

test('gives the rest of a short share to the same guest', () => {
  const parts = [{ isShare: true }, { isShare: false }, { isShare: true, isUntouched: true }].map(
    createPart,
  );

  expect(migratePaymentDraft({ guestCount: 3, parts })).toMatchObject({
    parts: [{ guestIndex: 0 }, { guestIndex: 0 }, { guestIndex: 1 }],
    paidGuestIndexes: [0],
  });
});

test('keeps each result, and adds a notice for a receipt that did not print', () => {
  const paymentResults = [
    {
      tableId: 't-1',
      printStatus: 'failed',
      payment: { receiptId: 'r-1', registerReceiptNo: 'R-0001' },
    },
    { tableId: 't-2', printStatus: 'printed', payment: { receiptId: 'r-2', changeCents: 550 } },
  ];

  expect(migrateLocalChangesToVersion2({ paymentResults, notices: [] })).toMatchObject({
    paymentResults: [{ tableId: 't-1' }, { tableId: 't-2', lastChangeCents: 550 }],
    notices: [
      { notice: { type: 'receipt_not_printed', tableId: 't-1', registerReceiptNo: 'R-0001' } },
    ],
  });
});
