// `npm run screenshots` takes the README's picture from dist/, with the small sample shop in it.
import type { Page } from '@playwright/test';

import { button, open } from '../e2e/support/app';
import { tapKeys } from '../e2e/support/fraction';
import { loadShop } from '../e2e/support/shop';
import { withPhones } from './bench/browser';

const SETTLE_MS = 800;
const GAP = 16;

async function shoot(page: Page, colorScheme: 'light' | 'dark'): Promise<string> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  return (await page.screenshot()).toString('base64');
}

void withPhones(async (newPhone) => {
  const page = await newPhone();
  const { sheetList, invoice } = await loadShop(page);
  const shots = [await shoot(page, 'light')];

  await open(page, '/tools/fraction');
  await tapKeys(page, '3 1/2+5 5/8=');
  shots.push(await shoot(page, 'dark'));

  await open(page, `/cut-lists/${sheetList}`);
  await button(page, /^Sheet 1/)
    .first()
    .click();
  shots.push(await shoot(page, 'light'));

  await open(page, `/documents/${invoice}`);
  shots.push(await shoot(page, 'dark'));

  const strip = await newPhone();
  const { width, height } = page.viewportSize()!;
  await strip.setViewportSize({ width: shots.length * (width + GAP) - GAP, height });
  const images = shots.map((shot) => `<img style="border-radius:24px" src="data:image/png;base64,${shot}">`);
  await strip.setContent(`<body style="margin:0;display:flex;gap:${GAP}px">${images.join('')}`);
  await strip.screenshot({ path: 'docs/screenshots.png', omitBackground: true });
});
