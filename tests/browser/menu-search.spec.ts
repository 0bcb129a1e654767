import { expect, test } from '@playwright/test';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicRegister } from '@tests/support/basic-register';
import { clickControl, openPreview } from '@tests/support/preview';
import { createLargeCatalog } from '@tests/support/sample-menus';

let simulator;
let page;

function findTiles(name = /^\d+ /) {
  return page.getByRole('button', { name });
}

async function scrollUntilVisible(tile) {
  await page.mouse.move(195, 450);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(tile).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test.beforeEach(async ({ browser, baseURL }) => {
  const register = createBasicRegister({ catalog: createLargeCatalog() });
  simulator = await startSimulator({ host: '127.0.0.1', port: 0, register });
  page = await openPreview(browser, { simulator, baseURL });
  await page.getByRole('button', { name: /^Table 2,/ }).click({ delay: 500 });
  await page.getByLabel('Search the menu').fill('szechuan');
});

test.afterEach(() => simulator.close());

test('mounts only the matches that fill the screen', async () => {
  await expect(findTiles()).toHaveCount(14);
});

test('scrolling reaches the last of 60 matches', async () => {
  await scrollUntilVisible(findTiles().nth(59));

  await expect(findTiles()).toHaveCount(60);
});

test('the keyboard unmounts no match of a scrolled grid', async () => {
  await scrollUntilVisible(findTiles().nth(59));

  await page.setViewportSize({ width: 390, height: 540 });
  await expect(findTiles().nth(59)).not.toBeInViewport();

  await expect(findTiles()).toHaveCount(60);
});

test('the first fling passes the mounted matches', async () => {
  await page.mouse.move(195, 450);

  await page.mouse.wheel(0, 800);

  await expect(findTiles().nth(20)).toBeInViewport();
});

test('a keystroke returns to the best match', async () => {
  await scrollUntilVisible(findTiles().nth(40));

  await page.getByLabel('Search the menu').press('Backspace');

  await expect(findTiles().first()).toBeInViewport();
});

test('the menu keeps its scroll position during a search', async () => {
  await clickControl(page, 'Clear search');
  await scrollUntilVisible(findTiles(/^12 /));

  await page.getByLabel('Search the menu').fill('curry');
  await clickControl(page, 'Clear search');

  await expect(findTiles(/^12 /)).toBeInViewport();
});
