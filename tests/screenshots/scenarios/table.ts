import { findReceiptId, createUnsentDraft, seedOpenReceipts } from '../receipt-fixtures';

async function sendFromBanner({ t, openTable, clickControl }) {
  await openTable('12');
  await clickControl(t('tasks.actions.send'));
}

export const TABLE_SCENARIOS = [
  { state: 'free', enterState: ({ openTable }) => openTable('2') },
  { state: 'one-receipt', enterState: ({ openTable }) => openTable('3') },
  {
    state: 'several',
    isMain: true,
    async enterState({ operator, openTable }) {
      operator.createReceipt('t-8', [
        { productId: 'kaesespaetzle', qty: 1 },
        { productId: 'lager', qty: 1 },
      ]);
      await openTable('8');
    },
  },
  {
    state: 'locked',
    async enterState({ operator, otherDevice, openTable }) {
      await openTable('4');
      otherDevice.actions.openPayment(findReceiptId(operator, 't-4'));
    },
  },
  {
    state: 'unsent-draft',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await driver.openTable('12');
    },
  },
  {
    state: 'offline',
    async enterState({ t, simulator, openTable, waitForText }) {
      await openTable('3');
      await simulator.close();
      await waitForText(t('connection.causes.unreachable'));
    },
  },
  {
    state: 'unknown-outcome',
    async enterState(driver) {
      await createUnsentDraft(driver);
      await driver.deferRequests(/\/(lines|resolve)$/);
      await sendFromBanner(driver);
      await driver.page.goto('/');
      await driver.openTable('12');
    },
  },
  {
    state: 'refused',
    async enterState(driver) {
      await createUnsentDraft(driver);
      const error = {
        type: 'refused',
        code: 'register_unavailable',
        message: 'The end-of-day closing is running.',
      };
      driver.setFixedResult('sendWrite', { ok: false, error });
      await sendFromBanner(driver);
      await driver.waitForText(error.message);
    },
  },
  {
    state: 'no-capabilities',
    editCatalog: (catalog) => ({ ...catalog, capabilities: [] }),
    async enterState({ t, openTable, clickControl }) {
      await openTable('3');
      await clickControl(t('table.more'));
    },
  },
].map((scenario) => ({ screen: 'table', prepareRegister: seedOpenReceipts, ...scenario }));
