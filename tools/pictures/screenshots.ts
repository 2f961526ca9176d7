// Retakes the README's screenshots, with runs by the model operator:
//   npx tsx tools/pictures/screenshots.ts
import { chromium } from '@playwright/test';
import path from 'node:path';

import { bundledPool } from '@/data/bundledList';
import { chromiumOptions } from '@/tools/simulation/chromium';
import { fixSeed, openWith } from '@/tools/simulation/page';
import { practice, rowsFor } from '@/tools/simulation/practice';
import { whileServed } from '@/tools/simulation/served';

const FOLDER = path.resolve(__dirname, '../../docs/images');
const SEED = 5;

void whileServed(async (baseURL) => {
  const browser = await chromium.launch(chromiumOptions());
  const viewport = { width: 375, height: 740 };
  const context = await browser.newContext({
    baseURL,
    viewport,
    hasTouch: true,
    deviceScaleFactor: 1.5,
  });
  await fixSeed(context, SEED);
  const page = await context.newPage();
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(700);
    await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
  }

  await openWith(page, await rowsFor(practice(90, 3)));
  await shoot('home');
  await page.getByTestId('home-best').click();
  await shoot('setup');
  await page.mouse.wheel(0, 1300);
  await page
    .getByTestId('run-row')
    .filter({ hasText: 'Best' })
    .getByRole('button')
    .first()
    .click();
  await shoot('review');
  await page.getByTestId('run-again').click();
  await page.waitForTimeout(6000);
  await page.keyboard.type(`${bundledPool(SEED)(0)!.call}\nDL4`);
  await shoot('run');
  await browser.close();
});
