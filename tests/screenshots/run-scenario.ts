import { escapeRegExp, noop } from 'es-toolkit';
import { createFormatters } from '@/i18n/formatters';
import { createTranslate } from '@/i18n/translate';
import { systemClock } from '@/platform/clock';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicCatalog, createBasicRegister } from '@tests/support/basic-register';
import { describeRequest } from '@tests/support/describe-request';
import { clickControl, openPreview, PHONE_DISPLAY, scanCode } from '@tests/support/preview';
import { connectStore } from '@tests/support/store-services';

const PHONE = { ...PHONE_DISPLAY, locale: 'en-GB', colorScheme: 'light' };
const TABLET = { ...PHONE, insets: { top: 24, bottom: 20 } };

/** The options of `openPreview` by variant name. */
export const VARIANTS = {
  phone: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  'large-text': { ...PHONE, storage: { 'preview.fontScale': '2' } },
  'small-german': {
    ...PHONE,
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 24 },
    locale: 'de-DE',
  },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
};

const ANIMATION_SETTLE_MS = 600;
const MAX_SCROLL_STEP_COUNT = 60;
/** A grid that was still loading during one pass is searched again in the next. */
const PASS_STEP_COUNT = 15;

/** A grid mounts only the tiles in view, so this scrolls it from its start until `name` appears. */
async function clickTile(page, name) {
  const tile = page.getByRole('button', { name });
  await page.getByRole('button').first().waitFor();
  for (let stepIndex = 0; stepIndex < MAX_SCROLL_STEP_COUNT; stepIndex += 1) {
    if (await tile.isVisible()) break;
    await page.mouse.move(100, page.viewportSize().height / 2);
    await page.mouse.wheel(0, stepIndex % PASS_STEP_COUNT === 0 ? -10_000 : 150);
    await page.waitForTimeout(200);
  }
  await clickControl(page, name);
}

/** Calls `handleRoute` for each request whose decrypted "METHOD path" matches the regular expression `pattern`. */
function routeRequests(page, register, pattern, handleRoute) {
  return page.route('**/api/**', async (route, request) => {
    const description = await describeRequest(register, request.url(), request.postData());
    return pattern.test(description) ? handleRoute(route) : route.fallback();
  });
}

function createPageDriver(page, register, locale) {
  const t = createTranslate(locale.slice(0, 2));
  const getTileName = (name) => new RegExp(`^${t('common.tableTitle', { name })},`);
  return {
    page,
    t,
    ...createFormatters(locale, 'EUR'),
    clickControl: (name, role) => clickControl(page, name, role),
    clickControlStartingWith: (text, role) =>
      clickControl(page, new RegExp(`^${escapeRegExp(text)}`), role),
    clickTile: (name) => clickTile(page, name),
    openTable: (name) => clickTile(page, getTileName(name)),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async scanText(text) {
      await page.getByRole('img', { name: t('scanner.viewfinder') }).waitFor();
      await scanCode(page, text);
    },
    /** Requests that match `pattern` get no response. */
    deferRequests: (pattern) => routeRequests(page, register, pattern, noop),
    abortRequests: (pattern) => routeRequests(page, register, pattern, (route) => route.abort()),
  };
}

/**
 * Drives a new preview with its own simulator into the state of `scenario`, and calls
 * `inspectPage(page)`. Returns the warnings and errors that the page logged.
 */
export async function runScenario(browser, scenario, contextOptions, inspectPage) {
  const { isPaired = true, editCatalog = (catalog) => catalog, storage } = scenario;
  const { createCatalog = createBasicCatalog } = scenario;
  let clockOffsetMs = 0;
  const clock = { ...systemClock, getTimeMs: () => Date.now() + clockOffsetMs };
  const catalog = editCatalog(createCatalog(contextOptions.locale.slice(0, 2)));
  const register = createBasicRegister({ clock, catalog });
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0, register });
  const otherDevice = await connectStore(register);
  const registerDriver = {
    simulator,
    otherDevice,
    operator: register.operator,
    advanceMinutes: (minuteCount) => (clockOffsetMs += minuteCount * 60_000),
    /** The simulator answers each call of `method` with `result`. */
    setFixedResult(method, result) {
      const { createClient } = register;
      register.createClient = (options) => ({
        ...createClient(options),
        [method]: async () => result,
      });
    },
    /** The simulator refuses each write. Returns the message of the refusal. */
    refuseWrites() {
      const message = 'The end-of-day closing is running.';
      const error = { type: 'refused', code: 'register_unavailable', message };
      registerDriver.setFixedResult('sendWrite', { ok: false, error });
      return message;
    },
    getProductName: (productId) => catalog.products.find(({ id }) => id === productId).name,
  };
  await scenario.prepareRegister?.(registerDriver);

  const page = await openPreview(browser, {
    ...contextOptions,
    storage: { ...contextOptions.storage, ...storage },
    simulator: isPaired && simulator,
  });
  page.setDefaultTimeout(20_000);
  try {
    await scenario.enterState({
      ...registerDriver,
      ...createPageDriver(page, register, contextOptions.locale),
    });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await inspectPage(page);
    const consoleMessages = (await page.consoleMessages())
      .filter((message) => ['warning', 'error'].includes(message.type()))
      .map((message) => message.text())
      // Chromium itself logs each failed request.
      .filter((text) => !text.startsWith('Failed to load resource'));
    return [...consoleMessages, ...(await page.pageErrors()).map(String)];
  } finally {
    otherDevice.actions.setForeground(false);
    await page.context().close();
    await simulator.close();
  }
}
