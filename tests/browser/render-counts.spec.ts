import { expect, test } from '@playwright/test';
import { recordRenders, RENDER_LIMITS } from '@tests/benchmark/render-counts';

let samples;

test.beforeAll(async ({ browser, baseURL }) => {
  samples = await recordRenders(browser, baseURL, '1');
});

for (const { name, maxCount, countRenders } of RENDER_LIMITS) {
  test(`${name}: at most ${maxCount}`, () => {
    expect(countRenders(samples)).toBeLessThanOrEqual(maxCount);
  });
}
