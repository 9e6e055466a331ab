import type { Page } from '@playwright/test';

import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { listAxeViolations, listSmallTargets } from './support/accessibility';
import { openMenuItem, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseOption } from './support/insights';

/** Includes the first download of the demo's year of data. */
const TIMEOUT_MS = 300_000;

const SETTINGS_PAGES = [
  /^Appearance/,
  /^Who can see what/,
  /^Recovery phrase/,
  /^Signed-in phones/,
  /^Blocked members/,
  /^Export data/,
  /^Import data/,
  /^Delete account/,
];

async function checkScreen(page: Page, name: string | RegExp) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listSmallTargets(page), `Small targets on ${name}`).toEqual([]);
  expect.soft(await listAxeViolations(page), `axe-core on ${name}`).toEqual([]);
}

async function openAndCheck(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await checkScreen(page, buttonName);
}

/** Checks what `buttonName` opens, and then leaves it by `exitName`. */
async function visitScreen(page: Page, buttonName: string | RegExp, exitName = 'Back') {
  await openAndCheck(page, buttonName);
  await pressButton(page, exitName);
}

async function checkHome(page: Page) {
  await checkScreen(page, 'Home');
  await visitScreen(page, /^Daily check-in for Noah/, 'Close');
  await visitScreen(page, /^Weekly recap for Noah/, 'Close');
  await openAndCheck(page, /^Emergency card for Noah/);
  await openAndCheck(page, 'Edit the card');
  await visitScreen(page, 'Add a contact', 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function checkTrackers(page: Page) {
  await openTab(page, 'Trackers');
  await checkScreen(page, 'Trackers');
  await visitScreen(page, 'Add tracker', 'Close');
  await visitScreen(page, /^Log Fatigue\./);
  await openAndCheck(page, 'Fatigue history');
  await visitScreen(page, 'Compare', 'Close');
  await pressButton(page, 'Back');
}

async function checkMedications(page: Page) {
  await openTab(page, 'Medications');
  await checkScreen(page, 'Medications');
  await visitScreen(page, 'Add medicine', 'Close');
  await visitScreen(page, /^Dose Log/);
  await openAndCheck(page, /^Prednisolone/);
  await visitScreen(page, 'Edit medicine', 'Close');
  await visitScreen(page, 'Pause', 'Cancel');
  await pressButton(page, 'Back');
}

async function checkCommunity(page: Page) {
  await openTab(page, /^Community/);
  await checkScreen(page, 'Wall');
  await visitScreen(page, 'New post');
  await visitScreen(page, /^\d+ repl(y|ies)$/);
  await chooseOption(page, 'Nearby');
  await checkScreen(page, 'Nearby');
  await page.getByRole('radio', { name: /^Chats/ }).click();
  await checkScreen(page, 'Chats');
  await openAndCheck(page, /^Priya, /);
  await visitScreen(page, 'Chat options', 'Close');
  await pressButton(page, 'Back');
}

async function checkMenu(page: Page) {
  await openTab(page, 'More');
  await checkScreen(page, 'More');
  await openAndCheck(page, 'News');
  await visitScreen(page, /^Sample: Getting ready/);
  await pressButton(page, 'Back');
  for (const itemName of ['Visit report', 'Get Involved', 'Clinic']) {
    await openTab(page, 'More');
    await visitScreen(page, itemName);
  }
  await openMenuItem(page, 'Settings');
  await checkScreen(page, 'Settings');
  for (const title of SETTINGS_PAGES) await visitScreen(page, title);
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await openAndCheck(page, 'Switch profile');
  await openAndCheck(page, 'Edit Noah');
}

// One test, since two sign-ins of the demo account at once would replace each other's code.
test('no main screen has a small target or an axe-core violation at 320 wide', async ({
  openPhone,
}) => {
  test.setTimeout(TIMEOUT_MS);
  const page = await openPhone(
    { login: DEMO_LOGIN },
    // axe-core would measure the contrast of a sheet that is still fading in.
    { profileName: 'Maya', viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' },
  );

  for (const check of [checkHome, checkTrackers, checkMedications, checkCommunity, checkMenu]) {
    await test.step(check.name, () => check(page));
  }
});
