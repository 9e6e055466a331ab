import { expect, type Locator, type Page } from '@playwright/test';

import { listAxeViolations, listSmallTargets } from '../support/accessibility';
import { setFontScale } from '../support/textScale';

const LOAD_TIMEOUT_MS = 5000;
const SETTLE_DELAY_MS = 400;
const PORTRAIT = { width: 390, height: 844 };
const NARROW = { width: 320, height: 568 };
const LANDSCAPE = { width: 844, height: 390 };

async function writeScreenshot(page: Page, fileName: string, anchor?: Locator): Promise<void> {
  await anchor?.evaluate((element) => element.scrollIntoView());
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '[data-testid="demo-login"] { display: none }',
  });
}

/** Writes screenshots/NAME-light.png and NAME-dark.png, and reports axe-core's violations. */
export async function capturePage(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
    expect.soft(await listAxeViolations(page), `axe-core on ${name}-${colorScheme}`).toEqual([]);
  }
}

/**
 * As capturePage, plus NAME-narrow, -landscape and -large-text, and reports small targets.
 * Each picture is scrolled to `anchor`.
 */
export async function captureScreen(page: Page, name: string, anchor?: Locator): Promise<void> {
  // A screen that is captured in its loading state keeps its spinner, so a timeout is no failure.
  const spinner = page.getByRole('progressbar', { name: 'Loading' }).first();
  await spinner.waitFor({ state: 'hidden', timeout: LOAD_TIMEOUT_MS }).catch(() => undefined);
  await anchor?.evaluate((element) => element.scrollIntoView());
  await capturePage(page, name);

  await page.setViewportSize(NARROW);
  await writeScreenshot(page, `${name}-narrow`, anchor);
  expect.soft(await listSmallTargets(page), `Small targets on ${name}-narrow`).toEqual([]);
  await page.setViewportSize(LANDSCAPE);
  await writeScreenshot(page, `${name}-landscape`, anchor);
  await page.setViewportSize(PORTRAIT);
  await setFontScale(page, 2);
  await writeScreenshot(page, `${name}-large-text`, anchor);
  await setFontScale(page, 1);
}
