import type { Page } from '@playwright/test';

import { addTestMedication, buildRegimen, editSchedule } from '@/__tests__/support/medications';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import {
  fillField,
  getButton,
  getText,
  openMenuItem,
  openTab,
  pressButton,
} from '../support/actions';
import { injectDatabaseFault } from '../support/databaseFaults';
import { expect } from '../support/fixtures';
import {
  addConflictingEdits,
  addLowSupply,
  addTakenSteroid,
  test,
} from '../support/medicationFixtures';
import { chooseRadio, openMedication, selectOption } from '../support/medications';
import { allowNotifications, restartWith } from '../support/notifications';
import { captureScreen } from './captureScreen';

/** Makes the browser's notification scheduler throw on each change, until the page reloads. */
function injectSchedulerFault(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === 'notifications') throw new Error('Injected scheduler fault');
      setItem.call(this, key, value);
    };
  });
}

test('medications: the demo family', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await allowNotifications(page);
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-01-list');
  await captureScreen(page, 'medications-02-reminders', getText(page, 'Reminders on this phone'));
  await pressButton(page, /^Prednisolone 22/);
  await captureScreen(page, 'medications-03-medicine');
  await captureScreen(page, 'medications-04-history', getText(page, 'History'));
  await pressButton(page, 'Pause');
  await captureScreen(page, 'medications-05-pause');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Plan a dose change/);
  await captureScreen(page, 'medications-06-plan');
});

test('medications: adding the first one', async ({ openAt }) => {
  const page = await openAt('2027-03-15 15:00');
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-11-empty');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', 'Pre');
  await captureScreen(page, 'medications-12-add');
  await fillField(page, /^Dose/, '1,000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'medications-13-errors', getText(page, 'How it is taken'));
  await pressButton(page, 'Prednisolone');
  await fillField(page, /^Dose/, '20');
  await pressButton(page, 'Add another time');
  await fillField(page, /^Dose 2/, '5');
  await selectOption(page, 'Which days', 'Days on, days off');
  await fillField(page, 'Day number', '4');
  await captureScreen(page, 'medications-14-cycle', getText(page, 'Dose 2 (mg)'));
  await captureScreen(page, 'medications-15-preview', getText(page, 'Coming doses'));
  await pressButton(page, 'Save');
  await getText(page, 'Yes, it was given').waitFor();
  await captureScreen(page, 'medications-16-earlier');
  await pressButton(page, 'Yes, it was given');
  await restartWith(page, { permissions: { status: 'denied', allowsExactAlarms: true } });
  await expect(getText(page, 'Reminders cannot reach you')).toBeVisible();
  await captureScreen(page, 'medications-17-denied');
});

test('medications: other schedules', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await pressButton(page, /^Add Noah’s medicines/);
  await fillField(page, 'Name', 'Deflazacort');
  await pressButton(page, /^Unit:/);
  await captureScreen(page, 'medications-21-unit');
  await chooseRadio(page, 'micrograms');
  await pressButton(page, 'Add another time');
  await selectOption(page, 'Which days', 'Some days of the week');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await captureScreen(page, 'medications-22-weekdays', getText(page, 'Dose 2 (micrograms)'));
  await selectOption(page, 'Which days', 'Every few days');
  await captureScreen(page, 'medications-23-interval', getText(page, 'Which days'));
  await chooseRadio(page, 'As needed');
  await pressButton(page, 'Add a last day');
  await captureScreen(page, 'medications-24-as-needed', getText(page, 'Form'));
  await captureScreen(page, 'medications-25-last-day', getText(page, 'First day'));
});

test('medications: a conflict', async ({ family, openAt }) => {
  await addConflictingEdits(family, await addTakenSteroid(family));
  const page = await openAt('2027-03-14 08:30');
  await pressButton(page, 'Review Deflazacort');
  await expect(getButton(page, /^20 mg at/)).toBeVisible();
  await captureScreen(page, 'medications-31-conflict');
  await pressButton(page, /^20 mg at/);
  await captureScreen(page, 'medications-31-resolve');
  await pressButton(page, 'Close');
  await pressButton(page, /^Count your supply/);
  await captureScreen(page, 'medications-32-supply');
});

test('medications: an edit before a planned change', async ({ family, openAt }) => {
  const history = await addTakenSteroid(family);
  await addLowSupply(family, history);
  const regimen = buildRegimen({ '08:00': 18 });
  await editSchedule(family.phone, family.patient, history, { regimen });
  const page = await openAt('2027-03-14 12:00');
  await openMedication(page);
  await captureScreen(page, 'medications-41-planned', getText(page, 'Planned changes'));
  await pressButton(page, /^Remove the change planned/);
  await captureScreen(page, 'medications-41-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit medicine');
  await chooseRadio(page, 'Today');
  await pressButton(page, 'Add another time');
  await fillField(page, /^Dose 2/, '5');
  await captureScreen(page, 'medications-42-edit', getText(page, 'A new dose or schedule starts'));
  await captureScreen(page, 'medications-43-later-steps', getText(page, 'Changes already planned'));
  await chooseRadio(page, 'Keep them');
  await pressButton(page, 'Save');
  await captureScreen(page, 'medications-44-repeat');
});

test('medications: a long name, paused offline', async ({ family, openWithReminders }) => {
  await addTestMedication(
    family.phone,
    family.patient,
    { regimen: buildRegimen({ '08:00': 1, '12:30': 0.5, '20:00': 2 }), unit: 'sachets' },
    {
      name: 'Macrogol 3350 with electrolytes, paediatric',
      form: 'powder',
      isSteroid: false,
      instructions: 'Stir into half a glass of water, at least an hour apart from other medicines',
    },
  );
  await addTestMedication(family.phone, family.patient, {}, { name: 'Hydrocortisone' });
  const page = await openWithReminders('2027-03-14 07:30');
  await page.context().setOffline(true);
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-51-list-offline', getText(page, 'Active'));
  await pressButton(page, /^Macrogol .* Every day$/);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Pause medicine');
  await captureScreen(page, 'medications-52-paused', getText(page, 'Paused: Today').last());
  await pressButton(page, 'Delete');
  await captureScreen(page, 'medications-53-delete');
});

test('medications: ending and resuming', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 12:00');
  await openMedication(page);
  await pressButton(page, 'End');
  await captureScreen(page, 'medications-54-end');
  await pressButton(page, 'End medicine');
  await getText(page, 'Ended: Today').waitFor();
  await pressButton(page, 'Resume');
  await captureScreen(page, 'medications-55-resume');
});

test('medications: past the last day', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient, { endDate: '2027-03-16' });
  const page = await openAt('2027-03-20 12:00');
  await openMedication(page);
  await captureScreen(page, 'medications-56-ended');
  await pressButton(page, 'Resume');
  await captureScreen(page, 'medications-57-start-again');
});

test('medications: reminder problems', async ({ family, openWithReminders }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openWithReminders('2027-03-14 07:30');
  await openMenuItem(page, 'Settings');
  await page.getByRole('switch', { name: /^Reminders/ }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Medications');
  await getText(page, 'Reminders are off').waitFor();
  await captureScreen(page, 'medications-71-reminders-off');
  await injectSchedulerFault(page);
  await pressButton(page, 'Turn on reminders');
  await getText(page, 'Some reminders could not be set').last().waitFor();
  await captureScreen(page, 'medications-72-reminders-failed');
  await restartWith(page, { permissions: { status: 'granted', allowsExactAlarms: false } });
  await getText(page, 'Reminders may be late').last().waitFor();
  await captureScreen(page, 'medications-73-reminders-late');
});

for (const [fault, state] of [
  ['hang', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`medications: ${state}`, async ({ openAt }) => {
    const page = await openAt('2027-03-14 07:30');
    await injectDatabaseFault(page, fault);
    await openTab(page, 'Medications');
    await captureScreen(page, `medications-61-${state}`);
  });

  test(`medications: one medicine, ${state}`, async ({ family, openAt }) => {
    await addTestMedication(family.phone, family.patient);
    const page = await openAt('2027-03-14 07:30');
    await openTab(page, 'Medications');
    await getText(page, 'Active').waitFor();
    await injectDatabaseFault(page, fault);
    await pressButton(page, /^Deflazacort 15 mg at/);
    await captureScreen(page, `medications-62-medicine-${state}`);
  });
}
