import { DOUBLE_TAP_INTERVAL_MS } from '@/ui/press-guard';
import { findChromiumPath } from '@dev/chromium';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createStoreServices, pairStore } from './store-services';

/** An iPhone with a Dynamic Island. */
export const PHONE_DISPLAY = {
  viewport: { width: 390, height: 844 },
  insets: { top: 59, bottom: 34 },
};

export function getLaunchOptions() {
  return { executablePath: findChromiumPath(), args: ['--disable-quic'] };
}

/**
 * Opens the preview as a phone of its own, paired with `simulator` if one is given. `storage` holds
 * localStorage items, `insets` the safe-area insets, and `initScriptPath` a script that runs before the
 * app. `prepareStore(store)` edits the paired device's data first. The rest are Playwright's options.
 */
export async function openPreview(browser, options) {
  const {
    simulator,
    storage = {},
    insets,
    initScriptPath,
    prepareStore,
    ...contextOptions
  } = { ...PHONE_DISPLAY, ...options };
  const values = new Map(Object.entries(storage));
  if (simulator) {
    const sharedStorage = createMemoryStorage(values);
    const overrides = { storage: sharedStorage, secureStorage: sharedStorage };
    const store = await pairStore(
      simulator.register,
      createStoreServices(simulator.register, overrides),
      simulator.port,
    );
    await prepareStore?.(store);
  }
  const localStorage = [...values].map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin: contextOptions.baseURL, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  if (initScriptPath) await page.addInitScript({ path: initScriptPath });
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto('/');
  return page;
}

/** Waits first, so the press guard does not take two clicks for a double tap. */
export async function clickControl(page, name, role = 'button') {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.getByRole(role, { name, exact: true }).click();
}

/** The camera of the preview reads pasted text. */
export function scanCode(page, text) {
  return page.evaluate((data) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', data);
    dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, text);
}
