import { createUnsentDraft, seedOpenReceipts } from '../receipt-fixtures';

const CAMERA_GRANTED = { 'preview.cameraPermission': 'granted' };

async function submitForm({ page, t, clickControl, simulator, operator }, overrides = {}) {
  const input = { host: '127.0.0.1', port: String(simulator.port), ...overrides };
  input.code ??= operator.createPairingCode();
  await clickControl(t('connect.manual'));
  for (const [name, text] of Object.entries(input)) {
    await page.getByLabel(t(`connect.${name}`), { exact: true }).fill(text);
  }
  await clickControl(t('connect.submit'));
}

function scanPairingCode({ scanText, simulator, operator }) {
  const code = operator.createPairingCode();
  return scanText(JSON.stringify({ host: '127.0.0.1', port: simulator.port, code }));
}

function waitForFailure({ t, waitForText }, failure) {
  return waitForText(t(`connect.failures.${failure}.title`));
}

export const CONNECT_SCENARIOS = [
  {
    state: 'before-camera-prompt',
    isMain: true,
    enterState: ({ t, waitForText }) => waitForText(t('scanner.allowCamera')),
  },
  {
    state: 'scanning',
    isMain: true,
    enterState: ({ t, clickControl }) => clickControl(t('scanner.allowCamera')),
  },
  {
    state: 'foreign-qr',
    storage: CAMERA_GRANTED,
    async enterState(driver) {
      await driver.scanText('WIFI:S:Inn;;');
      await waitForFailure(driver, 'foreign_qr');
    },
  },
  {
    state: 'camera-denied',
    storage: { 'preview.cameraPermission': 'denied' },
    enterState: ({ t, waitForText }) => waitForText(t('connect.manualTitle')),
  },
  {
    state: 'camera-denied-start',
    storage: { 'preview.cameraPermission': 'denied' },
    enterState: ({ t, clickControl }) => clickControl(t('common.back')),
  },
  {
    state: 'pairing-by-qr',
    storage: CAMERA_GRANTED,
    async enterState(driver) {
      await driver.deferRequests(/pairings/);
      await scanPairingCode(driver);
    },
  },
  { state: 'manual', enterState: ({ t, clickControl }) => clickControl(t('connect.manual')) },
  {
    state: 'field-errors',
    enterState: (driver) => submitForm(driver, { host: '8.8.8.8', port: '0', code: '' }),
  },
  {
    state: 'code-incomplete',
    enterState: (driver) => submitForm(driver, { code: '7kq4m2xd9h' }),
  },
  {
    state: 'register-outdated',
    async enterState(driver) {
      const value = { registerId: 'register-1', registerName: 'Linde', protocolVersion: 1 };
      driver.setFixedResult('getStatus', { ok: true, value });
      await submitForm(driver);
      await waitForFailure(driver, 'register_outdated');
    },
  },
  {
    state: 'pairing',
    async enterState(driver) {
      await driver.deferRequests(/pairings/);
      await submitForm(driver);
    },
  },
  {
    state: 'unreachable',
    storage: CAMERA_GRANTED,
    async enterState(driver) {
      await driver.abortRequests(/status/);
      await scanPairingCode(driver);
      await waitForFailure(driver, 'unreachable');
    },
  },
  {
    state: 'plugin-off',
    async enterState(driver) {
      driver.operator.setSwitches({ isPluginEnabled: false });
      await submitForm(driver);
      await waitForFailure(driver, 'plugin_disabled');
    },
  },
  {
    state: 'code-wrong',
    async enterState(driver) {
      await submitForm(driver, { code: '7kq4m2xd9htbw3rc' });
      await waitForFailure(driver, 'pairing_code_invalid');
    },
  },
  {
    state: 'code-expired',
    isMain: true,
    async enterState(driver) {
      const code = driver.operator.createPairingCode();
      driver.advanceMinutes(6);
      await submitForm(driver, { code });
      await waitForFailure(driver, 'pairing_code_expired');
    },
  },
  {
    state: 'local-network-denied',
    storage: { 'preview.localNetworkPermission': 'denied' },
    async enterState(driver) {
      await submitForm(driver);
      await waitForFailure(driver, 'local_network_denied');
    },
  },
  {
    state: 'device-revoked',
    isPaired: true,
    async enterState({ t, waitForText, operator }) {
      await waitForText(t('rooms.tile.free'));
      operator.revokeDevice(operator.listDevices().at(-1).deviceId);
      await waitForText(t('connect.revoked.title'));
    },
  },
  {
    state: 'switch-register',
    isPaired: true,
    prepareRegister: seedOpenReceipts,
    async enterState(driver) {
      await createUnsentDraft(driver);
      driver.operator.revokeDevice(driver.operator.listDevices().at(-1).deviceId);
      await driver.clickControl(driver.t('connect.tryDemo'));
    },
  },
].map((scenario) => ({ screen: 'connect', isPaired: false, ...scenario }));
