import type { Locator, Page } from '@playwright/test';

import { fillField, getButton, openMenuItem, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** Returns the distance from the toast's bottom edge down to `control`: negative if they overlap. */
async function measureToastGap(page: Page, control: Locator) {
  const toastBox = await page.getByRole('status').boundingBox();
  const controlBox = await control.boundingBox();
  return toastBox && controlBox && controlBox.y - (toastBox.y + toastBox.height);
}

/** Shows a toast with Undo, which takes the full width and stays. */
async function showUndoToast(page: Page) {
  await openMenuItem(page, 'Visit report');
  await pressButton(page, /^Add a question/);
  await fillField(page, 'Question', 'Is swimming all right?');
  await pressButton(page, 'Save question');
  await page.getByRole('checkbox', { name: /^Asked:/ }).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

test('a toast stays above the footer of a screen', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });

  await showUndoToast(page);

  expect(await measureToastGap(page, getButton(page, 'Share the report'))).toBeGreaterThan(0);
});

test('a toast stays above the floating button of a tab', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await showUndoToast(page);

  await pressButton(page, 'Back');
  await openTab(page, 'Trackers');

  await expect.poll(() => measureToastGap(page, getButton(page, 'Add tracker'))).toBeGreaterThan(0);
});

test('a toast is as wide as the content in landscape', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await showUndoToast(page);

  await page.setViewportSize({ width: 844, height: 390 });

  const contentBox = await getButton(page, 'Share the report').boundingBox();
  expect(await page.getByRole('status').boundingBox()).toMatchObject({
    x: contentBox?.x,
    width: contentBox?.width,
  });
});
