import { seedOpenReceipts } from '../receipt-fixtures';

export const APP_SCENARIOS = [
  {
    state: 'unknown-route',
    async enterState({ page, t, waitForText }) {
      await page.goto('/no-such-route');
      await waitForText(t('common.notFound.title'));
    },
  },
  {
    state: 'error-boundary',
    logsErrors: true,
    prepareRegister: seedOpenReceipts,
    async enterState({ page, t, waitForText, openTable }) {
      await waitForText(t('rooms.tile.free'));
      // The next render of an amount throws.
      await page.evaluate(() => delete Intl.NumberFormat.prototype.format);
      await openTable('8');
      await waitForText(t('common.crash.title'));
    },
  },
].map((scenario) => ({ screen: 'app', ...scenario }));
