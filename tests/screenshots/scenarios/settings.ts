import { createUnsentDraft, seedOpenReceipts } from '../receipt-fixtures';

async function openSettings({ t, clickControlStartingWith }) {
  await clickControlStartingWith(t('settings.title'), 'tab');
}

async function loadUpdate(driver) {
  await openSettings(driver);
  await driver.clickControl(driver.t('settings.update.available'));
}

function offerUpdate({ operator }) {
  operator.offerUiRelease({ version: '1.4.0' });
}

export const SETTINGS_SCENARIOS = [
  { state: 'paired', isMain: true, enterState: openSettings },
  {
    state: 'chosen-dark-german',
    isMain: true,
    async enterState(driver) {
      await openSettings(driver);
      await driver.clickControl(driver.t('settings.appearances.dark'), 'radio');
      await driver.clickControl('Deutsch', 'radio');
    },
  },
  {
    state: 'offline',
    async enterState(driver) {
      await openSettings(driver);
      await driver.simulator.close();
      await driver.waitForText(driver.t('connection.causes.unreachable'));
    },
  },
  {
    state: 'demo',
    isPaired: false,
    async enterState(driver) {
      await driver.clickControl(driver.t('connect.tryDemo'));
      await openSettings(driver);
    },
  },
  {
    state: 'update-available',
    isMain: true,
    prepareRegister: offerUpdate,
    enterState: openSettings,
  },
  { state: 'downloading', prepareRegister: offerUpdate, enterState: loadUpdate },
  {
    state: 'update-failed',
    storage: { 'preview.failsUpdate': 'true' },
    prepareRegister: offerUpdate,
    async enterState(driver) {
      await loadUpdate(driver);
      await driver.waitForText(driver.t('settings.update.failedTitle'));
    },
  },
  {
    state: 'update-dismissed',
    isMain: true,
    prepareRegister: offerUpdate,
    async enterState(driver) {
      await openSettings(driver);
      await driver.clickControl(driver.t('common.dismiss'));
      await driver.page.getByText(driver.t('settings.update.load')).scrollIntoViewIfNeeded();
    },
  },
  {
    state: 'update-withdrawn',
    prepareRegister: offerUpdate,
    async enterState(driver) {
      await loadUpdate(driver);
      driver.operator.offerUiRelease(null);
      await driver.waitForText(driver.t('settings.update.failedTitle'));
    },
  },
  {
    state: 'privacy',
    isMain: true,
    async enterState(driver) {
      await openSettings(driver);
      await driver.clickControlStartingWith(driver.t('privacy.title'));
    },
  },
  {
    state: 'rename',
    async enterState(driver) {
      await openSettings(driver);
      await driver.clickControlStartingWith(driver.t('settings.label'));
    },
  },
  {
    state: 'rename-refused',
    async enterState(driver) {
      await openSettings(driver);
      await driver.clickControlStartingWith(driver.t('settings.label'));
      await driver.page.getByRole('textbox').fill(' ');
      await driver.waitForText(driver.t('settings.rename.missing'));
    },
  },
  {
    state: 'disconnect-confirmation',
    prepareRegister: seedOpenReceipts,
    async enterState(driver) {
      await createUnsentDraft(driver);
      await openSettings(driver);
      await driver.clickControl(driver.t('settings.disconnect.action'));
    },
  },
  {
    state: 'read-failed',
    async enterState({ page, t, waitForText }) {
      await page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
          if (key === 'device') throw new Error(`Cannot read ${key}`);
          return getItem.call(this, key);
        };
      });
      await page.reload();
      await waitForText(t('settings.storage.read_failed.title'));
    },
  },
  {
    state: 'newer-format',
    isPaired: false,
    storage: { device: '{"formatVersion":999,"data":{}}' },
    enterState: ({ t, waitForText }) => waitForText(t('settings.storage.newer_format.title')),
  },
].map((scenario) => ({ screen: 'settings', ...scenario }));
