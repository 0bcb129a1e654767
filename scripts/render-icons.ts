import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '@dev/chromium';

const IMAGE_SIZE_PX = 1024;

const IMAGES = [
  { name: 'icon', color: '#FFFFFF', background: '#0B5D45', widthPercent: 64 },
  { name: 'icon-dark', color: '#62D6A8', background: 'transparent', widthPercent: 64 },
  { name: 'icon-tinted', color: '#FFFFFF', background: '#000000', widthPercent: 64 },
  // Android launchers may mask everything outside a centered circle of 61% of the width.
  { name: 'icon-adaptive', color: '#FFFFFF', background: 'transparent', widthPercent: 41 },
  { name: 'splash', color: '#0B5D45', background: 'transparent', widthPercent: 72 },
  { name: 'splash-dark', color: '#62D6A8', background: 'transparent', widthPercent: 72 },
];

/** Renders assets/bell.svg to the app icons and splash images. */
async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/bell.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { name, color, background, widthPercent } of IMAGES) {
    await page.setContent(`<!doctype html>
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${widthPercent}%; color: ${color} }
      </style>
      ${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
