import {
  addTestMedication,
  buildRegimen,
  editSchedule,
  markToday,
  setBerlinTime,
} from '@/__tests__/support/medications';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { saveSupplyCount } from '@/services/supply';

import { fillField, getButton, getText, openTab, pressButton } from '../support/actions';
import { expect, test, type Family } from '../support/fixtures';
import {
  addConflictingEdits,
  advanceClock,
  allowNotifications,
  chooseRadio,
  getNotifications,
  restartWith,
  selectOption,
  toIsoText,
} from '../support/medications';
import { captureScreen, scrollDown } from './captureScreen';

async function addBusyDay({ phone, patient }: Family) {
  setBerlinTime('2027-03-15 06:00', phone);
  const steroid = await addTestMedication(phone, patient, {}, { instructions: 'With breakfast' });
  await markToday(phone, patient);
  await markToday(phone, patient, 'Daniel');
  await saveSupplyCount(phone.account, patient, steroid.medication, {
    quantity: 10,
    amountPerItem: 6,
    unit: 'mg',
  });
  const regimen = buildRegimen({ '07:00': 2.5, '12:00': 2.5, '20:00': 5 });
  await addTestMedication(phone, patient, { regimen }, { name: 'Captopril', isSteroid: false });
  await addTestMedication(
    phone,
    patient,
    { regimen: buildRegimen({ '12:00': 1 }), unit: 'sachets' },
    { name: 'Macrogol 3350 with electrolytes, paediatric', form: 'powder', isSteroid: false },
  );
  await editSchedule(phone, patient, steroid, { regimen: buildRegimen({ '08:00': 18 }) });
}

test('medications: the demo family', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await allowNotifications(page);
  await captureScreen(page, 'medications-01-home');
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-02-list');
  await scrollDown(page);
  await captureScreen(page, 'medications-03-reminders');
  await pressButton(page, /^Prednisolone 22/);
  await captureScreen(page, 'medications-04-medicine');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'medications-05-pause');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit medicine');
  await scrollDown(page);
  await captureScreen(page, 'medications-06-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dose Log The last/);
  await expect(page.getByRole('heading', { name: '08:00' })).toBeVisible();
  await captureScreen(page, 'medications-07-log');
  await pressButton(page, 'Previous day');
  await scrollDown(page);
  await captureScreen(page, 'medications-08-log-day');
});

test('medications: adding the first one', async ({ family, openPhone }) => {
  const page = await openPhone(family, {
    profileName: 'Maya',
    time: toIsoText('2027-03-15 15:00'),
  });
  await captureScreen(page, 'medications-11-home-empty');
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-12-empty');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', 'Pre');
  await captureScreen(page, 'medications-13-add');
  await fillField(page, /^Dose/, '1,000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'medications-14-errors');
  await pressButton(page, 'Prednisolone');
  await fillField(page, /^Dose/, '20');
  await pressButton(page, 'Add another time');
  await fillField(page, /^Dose 2/, '5');
  await selectOption(page, 'Which days', 'Days on, days off');
  await fillField(page, 'Day number', '4');
  await captureScreen(page, 'medications-15-cycle');
  await scrollDown(page);
  await captureScreen(page, 'medications-16-preview');
  await pressButton(page, 'Save');
  await captureScreen(page, 'medications-17-earlier');
  await pressButton(page, 'Yes, it was given');
  await restartWith(page, { permissions: { status: 'denied', allowsExactAlarms: true } });
  await expect(getText(page, 'Reminders cannot reach you')).toBeVisible();
  await captureScreen(page, 'medications-18-denied');
});

test('medications: a conflict, a limit and a day off', async ({ family, openPhone }) => {
  const { phone, patient } = family;
  setBerlinTime('2027-03-15 06:00', phone);
  const cycle = {
    type: 'cycle',
    onDayCount: 10,
    offDayCount: 10,
    anchorDate: '2027-03-01',
  } as const;
  const asNeeded = { type: 'asNeeded', amount: 250, maxPerDay: 1 } as const;
  await addConflictingEdits(family, await addTestMedication(phone, patient));
  await addTestMedication(
    phone,
    patient,
    { regimen: buildRegimen(undefined, cycle) },
    { name: 'Prednisone' },
  );
  await addTestMedication(
    phone,
    patient,
    { regimen: asNeeded },
    { name: 'Ibuprofen', isSteroid: false },
  );
  const page = await openPhone(family, {
    profileName: 'Maya',
    time: toIsoText('2027-03-15 08:30'),
    locale: 'en-US',
  });
  await pressButton(page, /^Log dose/);
  await expect(getText(page, /^Last: Today/)).toBeVisible();
  await captureScreen(page, 'medications-21-as-needed');
  await pressButton(page, /^Log dose/);
  await captureScreen(page, 'medications-22-limit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Review Deflazacort');
  await expect(getButton(page, /^20 mg at/)).toBeVisible();
  await captureScreen(page, 'medications-23-conflict');
  await pressButton(page, /^Count your supply/);
  await captureScreen(page, 'medications-24-supply');
  await pressButton(page, 'Close');
  await pressButton(page, /^20 mg at/);
  await pressButton(page, 'Add another time');
  await captureScreen(page, 'medications-25-resolve');
  await selectOption(page, 'Which days', 'Some weekdays');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await captureScreen(page, 'medications-26-weekdays');
});

for (const width of [390, 320]) {
  test(`medications: a busy day, ${width} wide`, async ({ family, openPhone }) => {
    await addBusyDay(family);
    const page = await openPhone(family, {
      profileName: 'Maya',
      time: toIsoText('2027-03-15 11:58'),
      viewport: { width, height: 844 },
    });
    await allowNotifications(page);
    await captureScreen(page, `medications-${width}-1-home`);
    await page.context().setOffline(true);
    await advanceClock(page, '2027-03-15 12:01');
    await getNotifications(page).getByText('Check the 12:00 doses').click();
    await expect(getText(page, /^This phone could not check/)).toBeVisible();
    await expect(getButton(page, /^Mark all taken/).last()).toBeVisible();
    await captureScreen(page, `medications-${width}-2-reminder-offline`);
    await pressButton(page, /^Captopril 2.5/);
    await captureScreen(page, `medications-${width}-3-mark`);
    await pressButton(page, 'Save');
    await pressButton(page, 'Done');
    await scrollDown(page, 600);
    await captureScreen(page, `medications-${width}-4-home-list`);
    await pressButton(page, 'Dose Log for Noah');
    await captureScreen(page, `medications-${width}-5-log`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Update the count');
    await captureScreen(page, `medications-${width}-6-medicine`);
    await pressButton(page, 'Edit medicine');
    await chooseRadio(page, 'Today');
    await pressButton(page, 'Add another time');
    await captureScreen(page, `medications-${width}-7-edit`);
    await fillField(page, /^Dose 2/, '5');
    await scrollDown(page);
    await captureScreen(page, `medications-${width}-8-later-steps`);
  });
}
