// Renders the icons in assets/ and public/ from assets/mark.svg, with Chromium on PATH:
//   npx tsx tools/pictures/icons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import config from '@/app.config';
import { chromiumOptions } from '@/tools/simulation/chromium';

const ROOT = path.resolve(__dirname, '../..');

interface Icon {
  file: string;
  pixels: number;
  /** The mark's width as a share of the picture's. */
  scale: number;
  /** CSS for what lies behind the mark. Transparent without it. */
  ground?: string;
}

const SQUARE = `background: ${config.backgroundColor}`;

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, scale: 0.78, ground: SQUARE },
  // Android's launcher masks spare only a central circle 61% wide.
  { file: 'assets/adaptive-icon.png', pixels: 1024, scale: 0.54 },
  { file: 'assets/splash.png', pixels: 1024, scale: 0.8 },
  {
    file: 'assets/favicon.png',
    pixels: 96,
    scale: 0.92,
    ground: `${SQUARE}; border-radius: 20%`,
  },
  // An installed web app's mask spares a central circle 80% wide.
  ...[192, 512].map((pixels) => ({
    file: `public/icons/icon-${pixels}.png`,
    pixels,
    scale: 0.72,
    ground: SQUARE,
  })),
];

function pageFor(mark: string, { scale, ground = '' }: Icon): string {
  return `
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${ground} }
      svg { width: ${scale * 100}vw }
    </style>
    <div>${mark}</div>`;
}

async function main(): Promise<void> {
  const mark = readFileSync(path.join(ROOT, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
      await page.setContent(pageFor(mark, icon));
      await page.screenshot({
        path: path.join(ROOT, icon.file),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
