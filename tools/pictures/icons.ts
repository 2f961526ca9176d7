// Renders the icons in assets/ from assets/mark.svg, with Chromium on PATH:
//   npx tsx tools/pictures/icons.ts
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import config from '@/app.config';
import { chromiumOptions } from '@/tools/simulation/chromium';

const ASSETS = path.resolve(__dirname, '../../assets');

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
  { file: 'icon.png', pixels: 1024, scale: 0.78, ground: SQUARE },
  // Android's launcher masks spare only a central circle 61% wide.
  { file: 'adaptive-icon.png', pixels: 1024, scale: 0.54 },
  { file: 'splash.png', pixels: 1024, scale: 0.8 },
  {
    file: 'favicon.png',
    pixels: 96,
    scale: 0.92,
    ground: `${SQUARE}; border-radius: 20%`,
  },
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
  const mark = readFileSync(path.join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
      await page.setContent(pageFor(mark, icon));
      await page.screenshot({
        path: path.join(ASSETS, icon.file),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void main();
