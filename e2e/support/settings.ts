import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openMenuItem, pressButton } from './actions';

export async function openSetting(page: Page, title: string): Promise<void> {
  await openMenuItem(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Presses the button, and returns the file that the browser's stand-in for sharing downloads. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function chooseImportFile(page: Page, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  const buffer = Buffer.from(text);
  await chooser.setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

/** Restarts the app without its tokens, as after 180 idle days. */
export async function expireSession(page: Page): Promise<void> {
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('session') ?? '{}');
    localStorage.setItem('session', JSON.stringify({ ...session, tokens: null }));
  });
  await page.reload();
}
