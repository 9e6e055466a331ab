import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { fillField, getText, openMenuItem, pressButton } from '../support/actions';
import { buildCrowdedDocuments } from '../support/crowdedYear';
import { printDocument, sharePdf } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { captureScreen, scrollDown } from './captureScreen';

/** Writes screenshots/NAME-1.png and so on, one for each page. */
function capturePdf(pdf: Buffer, name: string) {
  mkdirSync('screenshots', { recursive: true });
  execFileSync('pdftoppm', ['-png', '-r', '100', '-', `screenshots/${name}`], { input: pdf });
}

async function captureLoaded(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, name);
}

test('the demo family', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await captureLoaded(page, 'care-01-home');
  await pressButton(page, /^Emergency card for/);
  await captureLoaded(page, 'care-02-card');
  await scrollDown(page, 640);
  await captureLoaded(page, 'care-03-card-doses');
  await scrollDown(page, 700);
  await captureLoaded(page, 'care-04-card-plan');
  capturePdf(await sharePdf(page, 'Share as PDF'), 'care-pdf-demo-card');
  await pressButton(page, 'Edit the card');
  await captureLoaded(page, 'care-05-editor');
  await scrollDown(page);
  await captureLoaded(page, 'care-06-editor-contacts');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Visit report');
  await captureLoaded(page, 'care-07-report');
  await scrollDown(page);
  await captureLoaded(page, 'care-08-report-trackers');
  capturePdf(await sharePdf(page, 'Share the report'), 'care-pdf-demo-report');
  capturePdf(await sharePdf(page, /^Share only/), 'care-pdf-demo-medicines');
  await page.getByRole('radio', { name: '30 days' }).click();
  capturePdf(await sharePdf(page, 'Share the report'), 'care-pdf-demo-month');
  await page.setViewportSize({ width: 320, height: 640 });

  await captureLoaded(page, 'care-17-narrow-report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Emergency card for/);
  await captureLoaded(page, 'care-18-narrow-card');
});

test('a new family, offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.goto(`/sick-day-plan/${family.patient.id}`);
  await getText(page, 'Call the care team now').waitFor();
  await captureLoaded(page, 'care-09-no-plan');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await openMenuItem(page, 'Visit report');
  await captureLoaded(page, 'care-10-empty-report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Emergency card for/);
  await captureLoaded(page, 'care-11-empty-card');
  await pressButton(page, 'Set up the card');
  await pressButton(page, 'Next');
  await captureLoaded(page, 'care-12-setup-steroids');
  await page.getByRole('radio', { name: /^Yes/ }).click();
  await pressButton(page, 'Next');
  await captureLoaded(page, 'care-13-setup-name');
  await pressButton(page, 'Next');
  await captureLoaded(page, 'care-14-setup-allergies');
  await pressButton(page, 'Next');
  await captureLoaded(page, 'care-15-setup-contacts');
  await pressButton(page, 'Add a contact');
  await fillField(page, 'Phone number', 'ask reception');
  await pressButton(page, 'Save contact');
  await captureLoaded(page, 'care-16-contact-errors');
});

test('long names and a year of data', async ({ family, page }) => {
  for (const [name, source] of Object.entries(await buildCrowdedDocuments(family))) {
    for (const paper of ['a4', 'letter'] as const) {
      capturePdf(await printDocument(page, source, paper), `care-pdf-${paper}-${name}`);
    }
  }
});
