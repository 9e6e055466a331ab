// Renders the app's icons from assets/logo.svg. Usage: npx tsx dev/scripts/renderIcons.ts
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    scale: 0.66,
    color: '#FFFFFF',
    background: 'linear-gradient(#3C9442, #27742C)',
  },
  { name: 'adaptive-icon', size: 1024, scale: 0.46, color: '#FFFFFF', background: 'none' },
  { name: 'notification-icon', size: 96, scale: 1, color: '#FFFFFF', background: 'none' },
  { name: 'splash-light', size: 512, scale: 1, color: '#27742C', background: 'none' },
  { name: 'splash-dark', size: 512, scale: 1, color: '#7BD180', background: 'none' },
];

async function main(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, scale, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${size * scale}px; color: ${color} }</style>${logo}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
