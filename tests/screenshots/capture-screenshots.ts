import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { groupBy, limitAsync } from 'es-toolkit';
import { getLaunchOptions } from '@tests/support/preview';
import { startPreviewServer } from '@tests/support/preview-server';
import { runScenario, VARIANTS } from './run-scenario';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';
/** The other variants have only the main states, unless --all-variants is set. */
const COMPLETE_VARIANTS = ['phone', 'small-german'];
const CONCURRENT_PAGE_COUNT = 3;
const CONTACT_SHEET_WIDTH = 2480;

/** The captures on the sheet `overview`, which the README shows, with their captions. */
const OVERVIEW_CAPTIONS = {
  'phone/rooms/busy-evening': 'Rooms',
  'phone/order-entry/seats': 'Add items',
  'phone/table/busy-evening': 'Table',
  'dark/pay/cash-with-tip': 'Pay',
};

const CLOCK_SVG = `<svg xmlns='http://www.w3.org/2000/svg' width='40' height='16'><text y='13' font-family='sans-serif' font-size='15' font-weight='bold'>9:41</text></svg>`;

/**
 * Draws a clock and a home indicator in the insets, so that a capture shows any overlap. Both are
 * black on a light backdrop and white on a dark one.
 */
const SYSTEM_BARS_CSS = `
  html::before, html::after { content: ''; position: fixed; z-index: 99999;
    backdrop-filter: grayscale(1) contrast(100) invert(1) }
  html::before { top: 0; left: 32px; width: 40px; height: env(safe-area-inset-top);
    mask: url("data:image/svg+xml,${CLOCK_SVG}") center no-repeat }
  html::after { bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px; border-radius: 3px }`;

const { values: options } = parseArgs({
  options: {
    // A regular expression for "variant/screen/state".
    filter: { type: 'string', default: '' },
    // Captures every state in every variant, not only the main states.
    'all-variants': { type: 'boolean', default: false },
  },
});

function listCaptures() {
  return Object.keys(VARIANTS).flatMap((variant) =>
    SCENARIOS.filter(
      ({ isMain }) => isMain || COMPLETE_VARIANTS.includes(variant) || options['all-variants'],
    )
      .map((scenario) => ({
        scenario,
        variant,
        name: `${variant}/${scenario.screen}/${scenario.state}`,
      }))
      .filter(({ name }) => new RegExp(options.filter).test(name)),
  );
}

async function captureState(browser, baseURL, { scenario, variant, name }) {
  let image;
  const messages = await runScenario(
    browser,
    scenario,
    { ...VARIANTS[variant], baseURL },
    async (page) => {
      image = await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.png`,
        animations: 'disabled',
        style: SYSTEM_BARS_CSS,
      });
    },
  ).catch((error) => [error.message]);
  if (messages.length > 0 && !(image && scenario.logsErrors)) {
    console.error(`${name} failed:\n${messages.join('\n')}`);
    process.exitCode = 1;
  }
  return { image, name, caption: scenario.state, sheetName: `${scenario.screen}-${variant}` };
}

async function writeContactSheet(browser, sheetName, captures) {
  const figures = captures.map(
    ({ caption, image }) =>
      `<div><p>${caption}</p><img style="border-radius: 12px" src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({ viewport: { width: CONTACT_SHEET_WIDTH, height: 100 } });
  await page.setContent(
    `<main style="display: inline-flex; flex-wrap: wrap; gap: 0 16px; padding: 0 16px 16px;
      font: bold 16px sans-serif; background: #c9c6be">${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: `${OUTPUT_DIRECTORY}/sheets/${sheetName}.png` });
  await page.close();
}

async function captureScreenshots() {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  const captureWithLimit = limitAsync(captureState, CONCURRENT_PAGE_COUNT);
  const results = await Promise.all(
    listCaptures().map((capture) => captureWithLimit(browser, server.url, capture)),
  );
  const captures = results.filter(({ image }) => image);
  for (const [sheetName, sheetCaptures] of Object.entries(
    groupBy(captures, (capture) => capture.sheetName),
  )) {
    await writeContactSheet(browser, sheetName, sheetCaptures);
  }
  const overviewCaptures = captures
    .map((capture) => ({ ...capture, caption: OVERVIEW_CAPTIONS[capture.name] }))
    .filter(({ caption }) => caption);
  if (overviewCaptures.length > 0) await writeContactSheet(browser, 'overview', overviewCaptures);
  await browser.close();
  server.close();
  console.log(`Wrote ${captures.length} of ${results.length} screenshots to ${OUTPUT_DIRECTORY}/`);
}

void captureScreenshots();
