import type { Locator, Page } from '@playwright/test';

import { generateId } from '@/crypto/random';
import { drawLandscape, LANDSCAPES } from '@/dev/demo/pictures';
import { HeadlessMember } from '@/dev/headlessMember';

import { openTab, pressButton } from './actions';
import type { Family } from './fixtures';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const LONG_NAME = 'Maximiliane Featherstonehaugh';
export const TEXT_FILE = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

export function buildPhotoFile(name: keyof typeof LANDSCAPES = 'meadow'): ChosenFile {
  return { name: `${name}.png`, mimeType: 'image/png', buffer: drawLandscape(LANDSCAPES[name]) };
}

/** All tests share one wall, so each finds its posts by a text of its own. */
export function generateText(): string {
  return `Post ${generateId()}`;
}

export function joinAsParent({ phone, parent }: Family): Promise<HeadlessMember> {
  return HeadlessMember.join(phone, parent);
}

export async function openCommunity(page: Page, segment = 'Wall'): Promise<void> {
  await openTab(page, 'Community');
  await page.getByRole('radio', { name: segment }).click();
}

export function getPost(page: Page, text: string): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

export async function choosePostOption(page: Page, text: string, option: string): Promise<void> {
  await getPost(page, text).getByRole('button', { name: 'Options for' }).click();
  await pressButton(page, option);
}

export async function choosePhotos(page: Page, ...files: ChosenFile[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  await (await chooser).setFiles(files);
}
