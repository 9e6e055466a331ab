import { addTestMedication } from '@/__tests__/support/medications';
import { changeMedicationStatus } from '@/services/medicationChanges';

import {
  fillField,
  getButton,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
} from './support/actions';
import { expect } from './support/fixtures';
import {
  addConflictingEdits,
  addLowSupply,
  addTakenSteroid,
  MORNING_DOSE,
  test,
} from './support/medicationFixtures';
import {
  advanceClock,
  chooseRadio,
  openMedication,
  selectOption,
  startAdding,
} from './support/medications';

test("adding a medicine at 15:00 asks about the morning's dose", async ({ openAt }) => {
  const page = await openAt('2027-03-15 15:00');
  await startAdding(page, 'Emflaza', '0,5');

  await pressButton(page, 'Save');
  await pressButton(page, 'Yes, it was given');

  await openTab(page, 'Home');
  await expect(getButton(page, 'Emflaza 0.5 mg Taken at 08:00 · marked by Maya')).toBeVisible();
});

test('invalid input gets a message at its field and stays as typed', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Something new', '1,000');

  await pressButton(page, 'Save');

  await expect(getText(page, /^Do you mean 1 or 1000\?/)).toBeVisible();
  await expect(getText(page, 'Choose Yes or No.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Dose/ })).toHaveValue('1,000');
});

test('a cycle is previewed, and Home shows its day on a day off', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Prednisolone', '20');
  await selectOption(page, 'Which days', 'Days on, days off');
  await chooseRadio(page, 'A day off');
  await fillField(page, 'Day number', '4');
  await expect(getText(page, '22 Mar – 31 Mar')).toBeVisible();

  await pressButton(page, 'Save');

  await openTab(page, 'Home');
  await expect(getText(page, 'No dose · Day 4 of 10 off')).toBeVisible();
});

test('a cycle that starts later is set from its first day', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Prednisolone', '20');
  await selectOption(page, 'Which days', 'Days on, days off');
  await pickDateOrTime(page, 'First day', '2027-03-20');

  await pressButton(page, 'Start a new cycle on 20 Mar');

  await expect(getText(page, '20 Mar – 29 Mar')).toBeVisible();
});

test('an edit asks whether a planned taper step stays', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 09:00');
  await openMedication(page);
  await pressButton(page, /^Plan a dose change/);
  await fillField(page, /^Dose/, '12');
  await pressButton(page, 'Save');
  await expect(getText(page, /^From: Sun,? 21 Mar$/)).toBeVisible();

  await pressButton(page, 'Edit medicine');
  await fillField(page, /^Dose/, '18');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Choose whether to keep these changes.')).toBeVisible();
  await chooseRadio(page, 'Remove them');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Remove the change planned/)).toHaveAccessibleName(/Tomorrow$/);
});

test("moving today's time after the dose was taken asks first", async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 09:00');
  await openMedication(page);
  await pressButton(page, 'Edit medicine');
  await chooseRadio(page, 'Today');
  await pickDateOrTime(page, 'Time', '10:00');

  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Another dose today?' })).toBeVisible();
});

test('a paused medicine is resumed from the notice at its top', async ({ family, openAt }) => {
  const { medication } = await addTakenSteroid(family);
  await changeMedicationStatus(family.phone.account, family.patient, medication, 'paused');
  const page = await openAt('2027-03-15 07:00');
  await openMedication(page);

  await getButton(page, 'Resume').first().click();
  await pressButton(page, 'Resume medicine');

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('resuming a finished course asks for a new schedule', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient, { endDate: '2027-03-14' });
  const page = await openAt('2027-03-16 07:00');
  await openMedication(page);

  await pressButton(page, 'Resume');

  await expect(page.getByRole('heading', { name: 'Start again' })).toBeVisible();
});

test('a person settles two edits of one schedule', async ({ family, openAt }) => {
  await addConflictingEdits(family, await addTakenSteroid(family));
  const page = await openAt('2027-03-14 12:00');

  await pressButton(page, 'Review Deflazacort');
  await pressButton(page, /^20 mg at 08:00/);
  await pickDateOrTime(page, 'Time', '10:00');
  await pressButton(page, 'Save');

  await expect(getText(page, '20 mg at 10:00 · Every day')).toBeVisible();
  await expect(getText(page, 'Check this schedule')).toHaveCount(0);
});

test('a counted supply falls with each dose until a refill notice shows', async ({
  family,
  openAt,
}) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:30');
  await openMedication(page);
  await pressButton(page, /^Count your supply/);
  await fillField(page, /^What you have now/, '20');
  await fillField(page, /^Strength of one tablet/, '6');
  await pressButton(page, 'Save');
  await expect(getText(page, '20 tablets left · Enough for 8 days')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await pressButton(page, `Mark taken: ${MORNING_DOSE}`);
  await expect(getButton(page, `Undo: ${MORNING_DOSE}`)).toBeVisible();
  await advanceClock(page, '2027-03-15 07:30');

  // The Medications tab behind Home has the same notice.
  await expect(getText(page, 'Time to refill Noah’s Deflazacort').first()).toBeVisible();
  await expect(getText(page, '17.5 tablets left · Enough for 7 days').first()).toBeVisible();
});

test('the refill notice takes a new count without leaving Home', async ({ family, openAt }) => {
  await addLowSupply(family, await addTakenSteroid(family));
  const page = await openAt('2027-03-14 09:00');

  await pressButton(page, 'Update the count');
  await fillField(page, /^What you have now/, '100');
  await pressButton(page, 'Save');

  await expect(getButton(page, `Undo: ${MORNING_DOSE}`)).toBeVisible();
  await expect(getText(page, /^Time to refill/)).toHaveCount(0);
});
