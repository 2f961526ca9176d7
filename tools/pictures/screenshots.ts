// Retakes the README's screenshots, with runs by the model operator:
//   npx tsx tools/pictures/screenshots.ts
import { chromium } from '@playwright/test';
import path from 'node:path';

import { upTo } from '@/core/numbers';
import type { Run } from '@/core/run';
import { bundledPool } from '@/data/bundledList';
import { chromiumOptions } from '@/tools/simulation/chromium';
import { modelWithLimit, runByModel } from '@/tools/simulation/modelOperator';
import { fixSeed, openWith } from '@/tools/simulation/page';
import { rowsFor } from '@/tools/simulation/practice';
import { whileServed } from '@/tools/simulation/served';

const FOLDER = path.resolve(__dirname, '../../docs/images');
const SEED = 5;

const RUNS = 60;
const DAY_MS = 86_400_000;

/** Default runs up to today, while the operator's limit rises from 18 to 24 WPM. */
const sixWeeks = (): Run[] =>
  upTo(RUNS).map((n) => ({
    ...runByModel(n + 1, {}, modelWithLimit(18 + (6 * n) / RUNS, SEED)),
    startedAt: new Date(
      Date.now() - (1 - n / RUNS) * 42 * DAY_MS,
    ).toISOString(),
  }));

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

  await openWith(page, await rowsFor(sixWeeks()));
  await page.getByTestId('next-step').waitFor();
  await shoot('home');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await shoot('progress');
  await page.getByTestId('recent-run').first().click();
  await shoot('review');
  await page.getByTestId('run-again').click();
  await page.waitForTimeout(6000);
  await page.keyboard.type(`${bundledPool(SEED)(0)!.call}\nDL4`);
  await shoot('run');
  await browser.close();
});
