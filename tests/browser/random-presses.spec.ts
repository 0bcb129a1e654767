import { expect, test } from '@playwright/test';
import { createTranslate } from '@/i18n/translate';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { startSimulator } from '@dev/simulator/simulator';
import { createRandom } from '@tests/simulation/random';
import { openPreview } from '@tests/support/preview';

// The seed fixes the random choices. Timing also affects which controls are on the screen.
const SEED = Number(process.env.RANDOM_PRESS_SEED ?? 1);
const STEP_COUNT = Number(process.env.RANDOM_PRESS_STEP_COUNT ?? 250);
/** Each preview is replaced after this many steps, because its presses can disconnect it. */
const STEPS_PER_PAIRING = 50;
const STEP_TIMEOUT_MS = 2000;
const LONG_PRESS_MS = 450;
const MAX_LAYOUT_DELAY_MS = 200;
const INPUT_TEXTS = [
  '',
  'schnitzel',
  'wiener',
  'no such name',
  '1',
  '12,50',
  '9999999',
  ' <b>ü😀 ',
];
const CONTROL_SELECTOR = 'input, textarea, button, [role=button], [role=tab], [role=radio]';

/** Runs in the page. react-native-web calls onLayout from a 0 ms timer; a busy phone calls it later. */
function delayLayoutEvents(layoutDelayMs) {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...args) =>
    startTimer(callback, delayMs === 0 ? layoutDelayMs : delayMs, ...args);
}

/** Runs in the page. Returns the enabled controls whose center nothing covers. */
function listReachableControls(elements) {
  return elements.flatMap((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    const isReachable =
      element.ariaDisabled !== 'true' && element.contains(document.elementFromPoint(x, y));
    const isTextField = element.matches('textarea, input:not([type=checkbox])');
    return isReachable ? [{ x, y, isTextField }] : [];
  });
}

/** Opens a receipt of three lines on every second table of the sample catalog. */
function seedReceipts(operator) {
  const { tables, products } = createSampleCatalog('en');
  const items = products
    .filter(({ active, optionGroupIds }) => active && !optionGroupIds?.length)
    .slice(0, 3)
    .map(({ id }) => ({ productId: id, qty: 2 }));
  for (const table of tables.filter((_table, index) => index % 2 === 0)) {
    operator.createReceipt(table.id, items);
  }
}

async function pressRandomControl(page, random) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(listReachableControls);
  // With equal weights, the lists of products and tables would take nearly every press.
  const headerAndFooter = [...controls.slice(0, 3), ...controls.slice(-3)];
  const textFields = controls.filter(({ isTextField }) => isTextField);
  const control = random.drawItem(
    random.drawItem([controls, controls, headerAndFooter, textFields]),
  );
  if (!control) return;
  const delay = random.drawBoolean(0.05) ? LONG_PRESS_MS : 0;
  await page.mouse.click(control.x, control.y, { delay });
  if (!control.isTextField) return;
  for (let textCount = random.drawInteger(1, 3); textCount > 0; textCount--) {
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.press('Delete');
    await page.keyboard.type(random.drawItem(INPUT_TEXTS), { delay: 30 });
  }
}

/** Returns the uncaught errors, and one entry if the error boundary has replaced the screen. */
async function runRandomPresses(page, random, layoutDelayMs) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  await page.addInitScript(delayLayoutEvents, layoutDelayMs);
  await page.reload();
  const crashTitle = page.getByText(createTranslate('en')('common.crash.title'));
  await page.getByRole('button').first().waitFor();
  for (let step = 0; step < STEPS_PER_PAIRING && errors.length === 0; step++) {
    await pressRandomControl(page, random);
    await page.waitForTimeout(random.drawInteger(0, 100));
    if (await crashTitle.isVisible()) errors.push(`The error boundary rendered at ${page.url()}`);
  }
  return errors;
}

test(`random presses on two previews throw no error (seed ${SEED})`, async ({
  browser,
  baseURL,
}) => {
  test.setTimeout(STEP_COUNT * STEP_TIMEOUT_MS);
  const simulator = await startSimulator({ host: '127.0.0.1', port: 0 });
  seedReceipts(simulator.register.operator);

  async function runPreview(layoutDelayMs) {
    const random = createRandom(`${SEED}/${layoutDelayMs}`);
    const errors = [];
    for (let step = 0; step < STEP_COUNT; step += STEPS_PER_PAIRING) {
      const page = await openPreview(browser, { simulator, baseURL });
      errors.push(...(await runRandomPresses(page, random, layoutDelayMs)));
      await page.context().close();
    }
    return errors;
  }
  const errors = await Promise.all([runPreview(0), runPreview(MAX_LAYOUT_DELAY_MS)]);
  await simulator.close();

  expect(errors.flat()).toEqual([]);
});
