import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { addMedicine, CARD_DETAILS } from '@/__tests__/support/care';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { saveCardDetails } from '@/services/emergency/cardRecords';
import { deleteMedication } from '@/services/medicationChanges';

import { fillField, getText, openMenuItem, pressButton } from '../support/actions';
import { buildCrowdedDocuments } from '../support/crowdedYear';
import { injectDatabaseFault } from '../support/databaseFaults';
import { printDocument, sharePdf } from '../support/documents';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Writes screenshots/NAME-1.png and so on, one for each page. */
function capturePdf(pdf: Buffer, name: string) {
  mkdirSync('screenshots', { recursive: true });
  execFileSync('pdftoppm', ['-png', '-r', '100', '-', `screenshots/${name}`], { input: pdf });
}

const AS_MAYA = { profileName: 'Maya' };

test('the demo card', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, AS_MAYA);
  await pressButton(page, /^Emergency card for/);
  await captureScreen(page, 'care-01-card');
  await captureScreen(page, 'care-02-card-contacts', getText(page, 'Tap to call'));
  await captureScreen(page, 'care-03-card-plan', getText(page, 'The family’s sick-day plan'));
  capturePdf(await sharePdf(page, 'Share as PDF'), 'care-pdf-demo-card');
  await pressButton(page, 'Edit the card');
  await captureScreen(page, 'care-04-editor');
  await captureScreen(page, 'care-05-editor-contacts', getText(page, 'Contacts and sick-day plan'));
  await pressButton(page, 'Edit the plan');
  await captureScreen(page, 'care-06-plan-sheet');
});

test('the demo report', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, AS_MAYA);
  await openMenuItem(page, 'Visit report');
  await captureScreen(page, 'care-07-report');
  await captureScreen(page, 'care-08-report-options', getText(page, 'Period'));
  capturePdf(await sharePdf(page, 'Share the report'), 'care-pdf-demo-report');
  capturePdf(await sharePdf(page, /^Share only/), 'care-pdf-demo-medicines');
  await page.getByRole('radio', { name: '30 days' }).click();
  capturePdf(await sharePdf(page, 'Share the report'), 'care-pdf-demo-month');
  await pressButton(page, /^Edit question/);
  await captureScreen(page, 'care-09-question');
});

test('a new family, offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, AS_MAYA);
  await page.goto(`/sick-day-plan/${family.patient.id}`);
  await getText(page, 'Call the care team now').waitFor();
  await captureScreen(page, 'care-10-no-plan');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await openMenuItem(page, 'Visit report');
  await captureScreen(page, 'care-11-empty-report');
  await pressButton(page, 'Back');
  await pressButton(page, /^Emergency card for/);
  await captureScreen(page, 'care-12-empty-card');
});

test('the set-up', async ({ family, openPhone }) => {
  const page = await openPhone(family, AS_MAYA);
  await pressButton(page, /^Emergency card for/);
  await pressButton(page, 'Set up the card');
  await pressButton(page, 'Next');
  await captureScreen(page, 'care-13-setup-unanswered');
  await page.getByRole('radio', { name: /^Stopped/ }).click();
  await captureScreen(page, 'care-14-setup-stopped');
  await pressButton(page, 'Next');
  await captureScreen(page, 'care-15-setup-name');
  await pressButton(page, 'Next');
  await captureScreen(page, 'care-16-setup-allergies');
  await pressButton(page, 'Next');
  await captureScreen(page, 'care-17-setup-contacts');
  await pressButton(page, 'Add a contact');
  await fillField(page, 'Phone number', 'ask reception');
  await pressButton(page, 'Save contact');
  await captureScreen(page, 'care-18-contact-errors');
});

test('a deleted steroid', async ({ family, openPhone }) => {
  const { phone, patient } = family;
  await saveCardDetails(phone.account, patient.id, CARD_DETAILS);
  const { medication } = await addMedicine(phone, patient, { startDate: '2026-03-01' });
  await deleteMedication(phone.account, medication);
  const page = await openPhone(family, AS_MAYA);
  await pressButton(page, /^Emergency card for/);
  await captureScreen(page, 'care-19-deleted-steroid');
});

test('long names on screen', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: 'Maximilian-Alexander Oberhaus' });
  await buildCrowdedDocuments(family);
  const page = await openPhone(family, AS_MAYA);
  await pressButton(page, /^Emergency card for/);
  await captureScreen(page, 'care-20-long-card');
  await page.goto(`/sick-day-plan/${family.patient.id}`);
  await getText(page, 'Your clinic’s plan').waitFor();
  await captureScreen(page, 'care-21-long-plan');
});

for (const [fault, state] of [
  ['hang', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`the ${state} state`, async ({ family, openPhone }) => {
    const page = await openPhone(family, AS_MAYA);
    await getText(page, 'Not set up yet').waitFor();
    await injectDatabaseFault(page, fault);
    await pressButton(page, /^Emergency card for/);
    await captureScreen(page, `care-30-card-${state}`);
    await pressButton(page, 'Back');
    await openMenuItem(page, 'Visit report');
    await captureScreen(page, `care-31-report-${state}`);
  });
}

test('long names and a year of data', async ({ family, page }) => {
  for (const [name, source] of Object.entries(await buildCrowdedDocuments(family))) {
    for (const paper of ['a4', 'letter'] as const) {
      capturePdf(await printDocument(page, source, paper), `care-pdf-${paper}-${name}`);
    }
  }
});
