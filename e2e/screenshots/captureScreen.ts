import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LOAD_TIMEOUT_MS = 5000;
const SETTLE_DELAY_MS = 400;

/** Writes screenshots/NAME-light.png and NAME-dark.png, and reports axe-core's violations. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A screen that is captured in its loading state keeps its spinner, so a timeout is no failure.
  const spinner = page.getByRole('progressbar', { name: 'Loading' }).first();
  await spinner.waitFor({ state: 'hidden', timeout: LOAD_TIMEOUT_MS }).catch(() => undefined);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${name}-${colorScheme}.png`,
      style: '[data-testid="demo-login"] { display: none }',
    });
  }
  const { violations } = await new AxeBuilder({ page })
    // react-native-web removes the dialog role of a sheet that another sheet covers.
    .exclude('[aria-modal]:not([role])')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(findings, `axe-core on ${name}`).toEqual([]);
}

/** Scrolls whatever is under the middle of the screen. */
export async function scrollDown(page: Page, distance = 2000): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
