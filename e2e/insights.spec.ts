import type { Page } from '@playwright/test';

import { addEntry } from '@/__tests__/support/trackers';
import { UNABLE } from '@/domain/trackers/records';

import { fillField, getButton, getText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addChangedMedication,
  addSeries,
  chooseOption,
  getChart,
  getMorningOf,
  MONDAY_NOON,
  openHistory,
} from './support/insights';

const FATIGUE_VALUES = [3, 7, 4, 8, 2, 2, 9, 5, 1, 6, 6, 3, 8, 4];
const SLEEP_VALUES = [7, 4, 7, 2, 8, 9, 2, 5, 8, 5, 4, 6, 3, 6];

test.describe('Duchenne measurements', () => {
  test('a catalogue measurement refuses a value outside its range', async ({
    family,
    openPhone,
  }) => {
    const page = await openPhone(family, MONDAY_NOON);
    await openTab(page, 'Trackers');
    await pressButton(page, 'Add tracker');
    await page.getByRole('switch', { name: /^North Star/ }).click();
    await pressButton(page, 'Done');
    await pressButton(page, /^Log North Star \(NSAA\)\./);

    await fillField(page, 'Value in points', '35');
    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toContainText('Enter a value from 0 to 34.');
  });

  test('"unable" is saved as a result without a number', async ({ family, openPhone }) => {
    await addSeries(family, 'riseFromFloor', '2026-09-01', [8.5]);
    const page = await openPhone(family, MONDAY_NOON);
    await pressButton(page, /^Log Rise from floor for Noah/);

    await page.getByRole('checkbox', { name: 'Unable to do this test' }).click();
    await pressButton(page, 'Save');

    await expect(getButton(page, /^Edit entry/)).toHaveText([/^Unable/, /^8.5 s/]);
    await expect(getChart(page)).toHaveAccessibleName(/First: 8.5. Latest: Unable/);
  });

  test('"unable" can be corrected to a time', async ({ family, openPhone }) => {
    await addSeries(family, 'riseFromFloor', '2027-03-01', [UNABLE]);
    const page = await openPhone(family, MONDAY_NOON);
    await openHistory(page, 'Rise from floor');
    await pressButton(page, /^Edit entry: Unable/);

    await fillField(page, 'Value in s', '12,4');
    await pressButton(page, 'Save');

    await expect(getButton(page, /^Edit entry/)).toHaveText([/^12.4 s/]);
  });

  test('a clinic measurement opens on all of its years', async ({ family, openPhone }) => {
    await addSeries(family, 'northStar', '2023-02-01', [24, 26, 23, 19], 365);
    const page = await openPhone(family, MONDAY_NOON);

    await openHistory(page, 'North Star (NSAA)');

    await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
    await expect(getChart(page)).toHaveAccessibleName(
      /1 Feb 2023 – 15 Mar 2027. First: 24. Change: −5. Latest: 19/,
    );
  });
});

test.describe('connections', () => {
  async function compareWithSleep(page: Page) {
    await openHistory(page);
    await chooseOption(page, '30 days');
    await pressButton(page, 'Compare');
    await chooseOption(page, 'Sleep quality');
  }

  test('one sentence says how two trackers moved together', async ({ family, openPhone }) => {
    await addSeries(family, 'fatigue', '2027-03-01', FATIGUE_VALUES);
    await addSeries(family, 'sleepQuality', '2027-03-01', SLEEP_VALUES);
    const page = await openPhone(family, MONDAY_NOON);

    await compareWithSleep(page);

    await expect(
      getText(
        page,
        'Over 14 shared days, Fatigue tended to be lower on days with higher Sleep quality.',
      ),
    ).toBeVisible();
  });

  test('13 shared days are too little data', async ({ family, openPhone }) => {
    await addSeries(family, 'fatigue', '2027-03-01', FATIGUE_VALUES);
    await addSeries(family, 'sleepQuality', '2027-03-01', SLEEP_VALUES.slice(0, 13));
    const page = await openPhone(family, MONDAY_NOON);

    await compareWithSleep(page);

    await expect(getText(page, /^There is too little data .* 13 shared days/)).toBeVisible();
  });

  test('a dose change is marked on the chart and named at a tap', async ({ family, openPhone }) => {
    await addSeries(family, 'fatigue', '2027-03-09', [4]);
    await addChangedMedication(family);
    const page = await openPhone(family, MONDAY_NOON);
    await openHistory(page);
    await expect(getChart(page).getByTestId('dose-change-markers')).toBeVisible();

    await getChart(page).click();

    await expect(page.getByRole('tooltip')).toHaveText(/12 Mar.*Dose change: Deflazacort/);
    await expect(getText(page, /^Deflazacort changed from 15 mg.* to 18 mg/)).toBeVisible();
  });
});

test.describe('the weekly recap', () => {
  test("counts last week's taken, skipped and unrecorded doses", async ({ family, openPhone }) => {
    await addChangedMedication(family, {
      '2027-03-07': 'taken',
      '2027-03-08': 'taken',
      '2027-03-09': 'taken',
      '2027-03-10': 'skipped',
    });
    const page = await openPhone(family, MONDAY_NOON);

    await pressButton(page, /^Weekly recap for Noah/);

    await expect(page.getByRole('img', { name: '2 of 7 taken' })).toBeVisible();
    await expect(getText(page, 'Skipped').locator('..')).toHaveText('Skipped1');
    await expect(getText(page, 'Not recorded').locator('..')).toHaveText('Not recorded4');
  });

  test('puts a tracker beside the week before', async ({ family, openPhone }) => {
    await addSeries(family, 'fatigue', '2027-03-07', [8, 4, 6]);
    const page = await openPhone(family, MONDAY_NOON);

    await pressButton(page, /^Weekly recap for Noah/);

    await expect(getText(page, 'Average 5 / 10')).toBeVisible();
    await expect(getText(page, 'Week before: 8 / 10')).toBeVisible();
  });

  test("ends with the week's notes", async ({ family, openPhone }) => {
    const tracker = await addSeries(family, 'fatigue', '2027-03-08', [4]);
    await addEntry(family.phone, tracker, 7, {
      note: 'School trip',
      recordedAt: getMorningOf('2027-03-11'),
    });
    const page = await openPhone(family, MONDAY_NOON);
    await pressButton(page, /^Weekly recap for Noah/);

    await pressButton(page, 'Next');

    await expect(getText(page, 'School trip')).toBeVisible();
    await expect(getButton(page, 'Done')).toBeVisible();
  });

  test('leads from an empty last week to this week', async ({ family, openPhone }) => {
    await addSeries(family, 'falls', '2027-03-15', [2]);
    const page = await openPhone(family, MONDAY_NOON);
    await pressButton(page, /^Weekly recap for Noah/);

    await pressButton(page, 'See this week so far');

    await expect(getText(page, 'Total 2')).toBeVisible();
  });
});
