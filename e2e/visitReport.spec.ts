import type { Page } from '@playwright/test';

import {
  addMedicine,
  addScheduleStep,
  buildMorningMark,
  buildMorningRegimen,
} from '@/__tests__/support/care';
import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { UNABLE } from '@/domain/trackers/records';
import { addQuestion } from '@/services/visitReport/questions';

import {
  fillField,
  getButton,
  getText,
  openMenuItem,
  pickDateOrTime,
  pressButton,
} from './support/actions';
import { readPdfPages, sharePdf } from './support/documents';
import { expect, test as base } from './support/fixtures';

const QUESTION = 'When is the next bone scan?';
const ON_MARCH_10 = { recordedAt: Date.parse('2026-03-10T12:00Z') };

const test = base.extend<{ openReportScreen(): Promise<Page> }>({
  async openReportScreen({ family, openPhone }, provide) {
    await provide(async () => {
      const page = await openPhone(family, { profileName: 'Maya', time: '2026-03-14T11:30+01:00' });
      await openMenuItem(page, 'Visit report');
      return page;
    });
  },
});

async function shareReportText(page: Page) {
  return readPdfPages(await sharePdf(page, 'Share the report')).join(' ');
}

test('a short report has the medicines on page one and the questions on page two', async ({
  family,
  openReportScreen,
}) => {
  await addMedicine(family.phone, family.patient, { startDate: '2026-03-10' });
  await addQuestion(family.phone.account, family.patient.id, QUESTION);
  const page = await openReportScreen();

  const pages = readPdfPages(await sharePdf(page, 'Share the report'));

  expect(pages).toEqual([
    expect.stringContaining('15 mg at 08:00'),
    expect.stringContaining(QUESTION),
  ]);
});

test('adherence counts vomited, skipped and unrecorded doses apart', async ({
  family,
  openReportScreen,
}) => {
  const { phone, patient } = family;
  const steroid = await addMedicine(phone, patient, { startDate: '2026-03-05' });
  await phone.account.records.commitWrites([
    ...['05', '06', '07', '08'].map((day) => buildMorningMark(patient, steroid, `2026-03-${day}`)),
    buildMorningMark(patient, steroid, '2026-03-09', { isVomited: true }),
    ...['10', '11'].map((day) =>
      buildMorningMark(patient, steroid, `2026-03-${day}`, { status: 'skipped' }),
    ),
  ]);

  const text = await shareReportText(await openReportScreen());

  expect(text).toContain(
    'Scheduled Taken Vomited Skipped Unrecorded Adherence Deflazacort 10 4 1 2 3 50%',
  );
});

test('the report lists dose changes', async ({ family, openReportScreen }) => {
  const steroid = await addMedicine(family.phone, family.patient, { startDate: '2025-01-01' });
  await addScheduleStep(family.phone, steroid, '2026-02-01', buildMorningRegimen(18));

  const text = await shareReportText(await openReportScreen());

  expect(text).toContain('1 Feb 2026 Deflazacort changed from 15 mg at 08:00 to 18 mg at 08:00');
});

test('the report sums up as-needed use', async ({ family, openReportScreen }) => {
  const { phone, patient } = family;
  const medicine = await addMedicine(phone, patient, {
    name: 'Paracetamol',
    isSteroid: false,
    startDate: '2026-03-01',
    regimen: { type: 'asNeeded', amount: 250, maxPerDay: 4 },
  });
  await phone.account.records.commitWrites(
    ['03', '03', '09'].map((day) => buildMorningMark(patient, medicine, `2026-03-${day}`)),
  );

  const text = await shareReportText(await openReportScreen());

  expect(text).toContain('Last used Paracetamol 3 2 2 750 mg 9 Mar 2026');
});

test('only the chosen trackers are in the report', async ({
  family: { phone, patient },
  openReportScreen,
}) => {
  await addEntry(phone, await addTracker(phone, patient, 'fatigue'), 4, ON_MARCH_10);
  await addEntry(phone, await addTracker(phone, patient, 'mood'), 8, ON_MARCH_10);
  const page = await openReportScreen();

  await page.getByRole('checkbox', { name: 'Mood' }).click();
  const text = await shareReportText(page);

  expect(text).toMatch(/Fatigue Daily average.* Average 4 /);
  expect(text).not.toContain('Mood');
});

test('chosen dates leave out the entries outside them', async ({
  family: { phone, patient },
  openReportScreen,
}) => {
  const fatigue = await addTracker(phone, patient);
  await addEntry(phone, fatigue, 2, { recordedAt: Date.parse('2026-02-28T12:00Z') });
  await addEntry(phone, fatigue, 8, ON_MARCH_10);
  const page = await openReportScreen();

  await pickDateOrTime(page, 'From', '2026-02-01');
  await pickDateOrTime(page, 'To', '2026-02-28');
  const text = await shareReportText(page);

  expect(text).toMatch(/1 Feb – 28 Feb 2026.* Average 2 .*Days logged 1 /i);
});

test('the period can start five years ago', async ({ openReportScreen }) => {
  const page = await openReportScreen();

  await pickDateOrTime(page, 'From', '2021-03-10');

  await expect(getButton(page, 'From: 10 Mar 2021')).toBeVisible();
});

test('the period cannot start a day past the five-year limit', async ({ openReportScreen }) => {
  const page = await openReportScreen();
  await pickDateOrTime(page, 'From', '2026-02-01');

  await pickDateOrTime(page, 'From', '2021-03-09');

  await expect(getButton(page, 'From: 1 Feb 2026')).toBeVisible();
});

test('a clinic measurement is listed beside its result from before the period', async ({
  family: { phone, patient },
  openReportScreen,
}) => {
  const rise = await addTracker(phone, patient, 'riseFromFloor');
  await addEntry(phone, rise, 9.5, { recordedAt: Date.parse('2025-06-02T12:00Z') });
  await addEntry(phone, rise, UNABLE, ON_MARCH_10);

  const text = await shareReportText(await openReportScreen());

  expect(text).toContain('2 Jun 2025 9.5 s 10 Mar 2026 Unable');
});

test('a note with markup is shown as typed', async ({
  family: { phone, patient },
  openReportScreen,
}) => {
  await addEntry(phone, await addTracker(phone, patient), 4, {
    ...ON_MARCH_10,
    note: '<img src=x>',
  });

  expect(await shareReportText(await openReportScreen())).toContain('10 Mar 2026: <img src=x>');
});

test('a question added offline is in the report', async ({ openReportScreen }) => {
  const page = await openReportScreen();
  await page.context().setOffline(true);

  await pressButton(page, /^Add a question/);
  await fillField(page, 'Question', QUESTION);
  await pressButton(page, 'Save question');

  expect(await shareReportText(page)).toContain(QUESTION);
});

test('a question ticked as asked is left out of the report', async ({
  family,
  openReportScreen,
}) => {
  await addQuestion(family.phone.account, family.patient.id, QUESTION);
  const page = await openReportScreen();

  await page.getByRole('checkbox', { name: `Asked: ${QUESTION}` }).click();

  await expect(getButton(page, 'Show asked questions (1)')).toBeVisible();
  expect(await shareReportText(page)).not.toContain(QUESTION);
});

test('Undo restores a deleted question', async ({ family, openReportScreen }) => {
  await addQuestion(family.phone.account, family.patient.id, QUESTION);
  const page = await openReportScreen();
  await pressButton(page, /^Edit question/);
  await pressButton(page, 'Delete question');
  await expect(getText(page, 'Question deleted')).toBeVisible();
  await expect(getButton(page, /^Edit question/)).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(getText(page, QUESTION)).toBeVisible();
});

test('the medicines page is shared alone, without history or questions', async ({
  family,
  openReportScreen,
}) => {
  const { phone, patient } = family;
  await addMedicine(phone, patient, { startDate: '2026-03-01', instructions: 'With breakfast' });
  await addEntry(phone, await addTracker(phone, patient), 4, ON_MARCH_10);
  await addQuestion(phone.account, patient.id, QUESTION);
  const page = await openReportScreen();

  const pages = readPdfPages(await sharePdf(page, /^Share only the medicines page/));

  expect(pages).toEqual([expect.stringMatching(/Deflazacort.*15 mg at 08:00.*With breakfast/)]);
  expect(pages[0]).not.toMatch(/Adherence|Fatigue|bone scan/);
});
