import type { Page } from '@playwright/test';

import {
  addMedicine,
  buildMorningMark,
  buildMorningRegimen,
  CARD_DETAILS,
} from '@/__tests__/support/care';
import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { saveCardDetails, saveContact, saveSickDayPlan } from '@/services/emergency/cardRecords';

import {
  fillField,
  getButton,
  getText,
  openMenuItem,
  pickDateOrTime,
  pressButton,
} from './support/actions';
import { readPaperName, readPdfPages, sharePdf } from './support/documents';
import { API_URL } from './support/environment';
import { expect, test, type Family } from './support/fixtures';

const AS_MAYA = { profileName: 'Maya', time: '2026-03-14T11:30:00+01:00' };
const PLAN = 'Ring the team and fetch the red pouch.';

function openCard(page: Page) {
  return pressButton(page, /^Emergency card for Noah/);
}

async function setUpCard({ phone: { account }, patient }: Family, details = CARD_DETAILS) {
  await saveCardDetails(account, patient.id, details);
  await saveSickDayPlan(account, patient.id, PLAN);
  const contact = { name: 'Tom', relationship: 'Father', phoneNumber: '+44 (0)7700 900218' };
  await saveContact(account, patient.id, contact);
}

test('before any set-up, one tap from Home shows the Duchenne warnings', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, AS_MAYA);

  await openCard(page);

  await expect(getText(page, 'Duchenne muscular dystrophy')).toBeVisible();
  await expect(page.getByRole('listitem').getByRole('heading')).toHaveText([
    'Ask about steroids',
    'Oxygen only with CO₂ monitoring',
    'No succinylcholine (suxamethonium)',
    'After a fall: think of fat embolism',
    'ALT and AST are usually high',
  ]);
  await expect(getText(page, 'Allergies: Not recorded')).toBeVisible();
});

test('the set-up does not go on until steroids are confirmed', async ({ family, openPhone }) => {
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);
  await pressButton(page, 'Set up the card');

  await pressButton(page, 'Next');

  await expect(getText(page, /^Please confirm this/)).toBeVisible();
  await expect(getText(page, 'Please check the marked fields above.')).toBeInViewport();
});

test('the card shows what was entered in the set-up', async ({ family, openPhone }) => {
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);
  await pressButton(page, 'Set up the card');

  await page.getByRole('radio', { name: 'Stopped in the past year' }).click();
  await pickDateOrTime(page, 'Last day of steroids', '2025-11-02');
  await pressButton(page, 'Next');
  await fillField(page, 'Full name', 'Noah Lindqvist');
  await pressButton(page, 'Next');
  await fillField(page, 'Allergies', 'Latex');
  await pressButton(page, 'Next');
  await pressButton(page, 'Add a contact');
  await fillField(page, 'Name', 'Tom');
  await fillField(page, 'Phone number', '07700 900218');
  await pressButton(page, 'Save contact');
  await pressButton(page, 'Write the plan');
  await fillField(page, 'What your clinic told you to do', PLAN);
  await pressButton(page, 'Save plan');
  await pressButton(page, 'Save the card');

  await expect(getText(page, 'Noah Lindqvist')).toBeVisible();
  await expect(getText(page, 'Allergies: Latex')).toBeVisible();
  await expect(getText(page, 'Steroids in the past year')).toBeVisible();
  await expect(getText(page, 'The family says that steroids stopped on 2 Nov 2025.')).toBeVisible();
  await expect(getButton(page, 'Call Tom, 07700 900218')).toBeVisible();
  await expect(getText(page, PLAN)).toBeVisible();
});

test('the last steroid dose shows its cycle day, vomiting and the last sync', async ({
  family,
  openPhone,
}) => {
  const { phone, patient } = family;
  const cycle = {
    type: 'cycle',
    onDayCount: 10,
    offDayCount: 10,
    anchorDate: '2026-03-11',
  } as const;
  const regimen = buildMorningRegimen(15, cycle);
  const steroid = await addMedicine(phone, patient, { startDate: '2026-03-11', regimen });
  await phone.account.records.commitWrites([
    buildMorningMark(patient, steroid, '2026-03-13'),
    buildMorningMark(patient, steroid, '2026-03-14', { isVomited: true }),
  ]);
  const page = await openPhone(family, AS_MAYA);

  await openCard(page);

  await expect(getText(page, 'Deflazacort: 15 mg')).toBeVisible();
  await expect(getText(page, '14 Mar 2026, 08:00 (3 hours ago)')).toBeVisible();
  await expect(getText(page, 'Cycle at that dose: Day 4 of 10')).toBeVisible();
  await expect(getText(page, 'This dose was vomited')).toBeVisible();
  await expect(getText(page, /^This phone last synced: 14 Mar 2026, 11:3\d/)).toBeVisible();
});

test('the card shows the latest weight with its date', async ({ family, openPhone }) => {
  const weight = await addTracker(family.phone, family.patient, 'weight');
  await addEntry(family.phone, weight, 31.5, { recordedAt: Date.parse('2026-03-02T09:00Z') });
  await addEntry(family.phone, weight, 29, { recordedAt: Date.parse('2025-09-02T09:00Z') });
  const page = await openPhone(family, AS_MAYA);

  await openCard(page);

  await expect(getText(page, 'Weight: 31.5 kg on 2 Mar 2026')).toBeVisible();
});

test('a steroid added on another phone brings the warning to an open card', async ({
  family,
  openPhone,
}) => {
  await setUpCard(family);
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);
  await expect(getText(page, 'None in the past year')).toBeVisible();

  await addMedicine(family.phone, family.patient, { startDate: '2026-03-01' });

  await expect(getText(page, 'Depends on steroids')).toBeVisible();
});

test('the warning stays eleven months after a steroid ended', async ({ family, openPhone }) => {
  await setUpCard(family);
  await addMedicine(family.phone, family.patient, {
    startDate: '2024-01-01',
    endDate: '2025-04-14',
  });
  const page = await openPhone(family, AS_MAYA);

  await openCard(page);

  await expect(getText(page, 'Steroids in the past year')).toBeVisible();
  await expect(getText(page, 'Stopped on 14 Apr 2025')).toBeVisible();
});

test('a tap on a contact calls the number', async ({ family, openPhone }) => {
  await setUpCard(family);
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);
  const messages: string[] = [];
  page.on('dialog', (dialog) => void dialog.dismiss().then(() => messages.push(dialog.message())));

  await pressButton(page, /^Call Tom/);

  await expect.poll(() => messages).toEqual(['A phone would call +447700900218']);
});

test('the card opens offline with an expired session', async ({ family, openPhone }) => {
  await setUpCard(family);
  const page = await openPhone(family, AS_MAYA);
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(`${API_URL}/**`, (route) => {
    const isRefresh = route.request().url().endsWith('/auth/refresh');
    const code = isRefresh ? 'session_expired' : 'invalid_token';
    return route.fulfill({ status: 401, headers, json: { code } });
  });
  await page.reload();
  await expect(getText(page, /^Sign in again to share changes/)).toBeVisible();
  await page.context().setOffline(true);

  await openCard(page);

  await expect(getText(page, 'Allergies: Penicillin')).toBeVisible();
});

test('an edit keeps what another phone changed while the form was open', async ({
  family,
  openPhone,
}) => {
  await setUpCard(family);
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);
  await pressButton(page, 'Edit the card');
  await fillField(page, 'Mobility (optional)', 'Powered wheelchair');

  await saveCardDetails(family.phone.account, family.patient.id, {
    ...CARD_DETAILS,
    allergies: 'Latex',
  });
  await expect(page.getByRole('textbox', { name: 'Allergies' })).toHaveValue('Latex');
  await pressButton(page, 'Save the card');

  await expect(getText(page, 'Allergies: Latex')).toBeVisible();
  await expect(getText(page, 'Powered wheelchair')).toBeVisible();
});

test('with two patients, the More menu asks whose card to open', async ({ family, openPhone }) => {
  await setUpCard(family);
  await family.phone.addProfile({ displayName: 'Elias' });
  const page = await openPhone(family, AS_MAYA);

  await openMenuItem(page, 'Emergency card');
  await pressButton(page, 'Elias');

  await expect(page.getByRole('heading', { name: 'Elias', exact: true })).toBeVisible();
  await expect(getText(page, 'Allergies: Not recorded')).toBeVisible();
});

test('the card is shared as one page, with typed markup shown as typed', async ({
  family,
  openPhone,
}) => {
  await setUpCard(family, { ...CARD_DETAILS, allergies: '<img src=x>' });
  await addMedicine(family.phone, family.patient, { startDate: '2026-03-01' });
  const page = await openPhone(family, AS_MAYA);
  await openCard(page);

  const pages = readPdfPages(await sharePdf(page, 'Share as PDF'));

  expect(pages).toHaveLength(1);
  for (const text of [
    'Noah Lindqvist',
    '<img src=x>',
    'Depends on steroids',
    '15 mg at 08:00',
    PLAN,
  ]) {
    expect(pages[0]).toContain(text);
  }
});

for (const [locale, paperName] of [
  ['en-GB', 'A4'],
  ['en-US', 'letter'],
]) {
  test(`a phone set to ${locale} shares on ${paperName} paper`, async ({ family, openPhone }) => {
    await setUpCard(family);
    const page = await openPhone(family, { ...AS_MAYA, locale });
    await openCard(page);

    expect(readPaperName(await sharePdf(page, 'Share as PDF'))).toBe(paperName);
  });
}

test("flagging a steroid dose as vomited shows the family's plan and contacts", async ({
  family,
  openPhone,
}) => {
  const { phone, patient } = family;
  await setUpCard(family);
  const steroid = await addMedicine(phone, patient, { startDate: '2026-03-14' });
  await phone.account.records.commitWrites([buildMorningMark(patient, steroid, '2026-03-14')]);
  const page = await openPhone(family, AS_MAYA);

  await pressButton(page, /^Deflazacort 15 mg Taken/);
  await page.getByRole('switch', { name: /^Vomited/ }).click();
  await pressButton(page, 'Save');

  await expect(getText(page, PLAN)).toBeVisible();
  await expect(getButton(page, /^Call Tom/)).toBeVisible();
});

test('Home asks for a new confirmation once a steroid is added', async ({ family, openPhone }) => {
  await setUpCard(family);
  await addMedicine(family.phone, family.patient, { startDate: '2026-03-01' });
  const page = await openPhone(family, AS_MAYA);
  await expect(getText(page, /^Steroids have changed/)).toBeVisible();

  await openCard(page);
  await pressButton(page, 'Confirm steroids');
  await page.getByRole('radio', { name: 'Yes, takes steroids now' }).click();
  await pressButton(page, 'Save the card');
  await expect(getButton(page, 'Share as PDF')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Emergency card for Noah')).toBeVisible();
});

test('without a sick-day plan, its screen says whom to call', async ({ family, openPhone }) => {
  const page = await openPhone(family, AS_MAYA);

  await page.goto(`/sick-day-plan/${family.patient.id}`);

  await expect(getText(page, 'Call the care team now')).toBeVisible();
  await expect(getButton(page, 'Write the plan')).toBeVisible();
});
