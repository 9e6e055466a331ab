import {
  addTestMedication,
  buildAsNeededRegimen,
  buildRegimen,
} from '@/__tests__/support/medications';

import { listSmallTargets } from './support/accessibility';
import { fillField, getButton, getText, pickDateOrTime, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import { addTakenSteroid, MORNING_DOSE, test } from './support/medicationFixtures';
import { advanceClock, chooseRadio } from './support/medications';

test('acceptance 6: at 10:01 the 08:00 dose is missed and adherence drops', async ({
  family,
  openAt,
}) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-15 09:50');
  await pressButton(page, 'Dose Log for Noah');
  await expect(page.getByRole('img', { name: 'Adherence: 100%' })).toBeVisible();

  await advanceClock(page, '2027-03-15 10:01');
  await page.reload();

  await expect(getText(page, 'Missed: nothing recorded')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 50%' })).toBeVisible();
});

test("one tap marks all of a time's doses offline, and one can be undone", async ({
  family,
  openAt,
}) => {
  await addTestMedication(family.phone, family.patient);
  await addTestMedication(family.phone, family.patient, {}, { name: 'Vitamin D3' });
  const page = await openAt('2027-03-14 08:05');
  await page.context().setOffline(true);

  await pressButton(page, 'Mark all taken for Noah at 08:00');
  await expect(page.getByRole('img', { name: '2 of 2 taken' })).toBeVisible();
  await pressButton(page, `Undo: ${MORNING_DOSE}`);

  await expect(page.getByRole('img', { name: '1 of 2 taken' })).toBeVisible();
});

test("at 00:20 Home still offers last night's 23:00 dose", async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient, { regimen: buildRegimen({ '23:00': 15 }) });
  const page = await openAt('2027-03-15 00:20');

  await pressButton(page, 'Mark taken: Deflazacort at 23:00 on 14 Mar for Noah');

  await expect(getText(page, 'Taken 15 Mar at 00:20 · marked by Maya')).toBeVisible();
  await expect(getButton(page, 'Mark taken: Deflazacort at 23:00 for Noah')).toBeVisible();
});

test('Home shows the new day after a night', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 22:00');
  await pressButton(page, 'Previous day');

  await advanceClock(page, '2027-03-15 07:30');

  await expect(getButton(page, 'Day: Today')).toBeVisible();
  await expect(getText(page, 'Due at 08:00')).toBeVisible();
});

test('an as-needed dose past the daily limit is logged after a warning', async ({
  family,
  openAt,
}) => {
  const regimen = buildAsNeededRegimen(1);
  await addTestMedication(family.phone, family.patient, { regimen }, { name: 'Paracetamol' });
  const page = await openAt('2027-03-15 09:00');
  await pressButton(page, 'Log dose: Paracetamol for Noah');
  await expect(getText(page, 'Last: Today, 09:00')).toBeVisible();

  await pressButton(page, 'Log dose: Paracetamol for Noah');
  await pressButton(page, 'Log it anyway');

  await expect(getText(page, '250 mg · 2 of 1 today')).toBeVisible();
});

test('a past dose is corrected with its real time and who gave it', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-15 07:00');
  await pressButton(page, 'Dose Log for Noah');
  await chooseRadio(page, /14 March: Missed$/);

  await pressButton(page, /^Mark taken: Deflazacort at 08:00 on 14 Mar/);
  await pickDateOrTime(page, 'Time', '08:40');
  await fillField(page, /^Given by/, 'Grandma');
  await pressButton(page, 'Save');

  await expect(getButton(page, /Taken at 08:40 · marked by Maya Given by Grandma$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 100%' })).toBeVisible();
});

test('an extra dose is recorded and leaves adherence alone', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 12:00');
  await pressButton(page, 'Dose Log for Noah');

  await pressButton(page, 'Record another dose');
  await fillField(page, /^Amount/, '7,5');
  await pressButton(page, 'Save');

  await expect(getText(page, '7.5 mg · Extra dose')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 0%' })).toBeVisible();
});

test('flagging a steroid dose as vomited opens the sick-day plan', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 08:30');

  await pressButton(page, /^Deflazacort 15 mg Taken/);
  await page.getByRole('switch', { name: /^Vomited/ }).click();
  await pressButton(page, 'Save');

  await expect(page).toHaveURL(new RegExp(`/sick-day-plan/${family.patient.id}`));
});

for (const width of [320, 373, 374]) {
  test(`Dose Log has 30 days of full size at ${width} wide`, async ({ family, openAt }) => {
    await addTakenSteroid(family);
    const page = await openAt('2027-03-15 07:00');
    await page.setViewportSize({ width, height: 700 });

    await pressButton(page, 'Dose Log for Noah');

    await expect(page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio')).toHaveCount(30);
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
