import {
  addTestMedication,
  buildAsNeededRegimen,
  buildRegimen,
  loadDoses,
  markToday,
  parseBerlinTime,
  TEN_ON_TEN_OFF,
} from '@/__tests__/support/medications';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { buildMarkWrite } from '@/services/doseMarks';

import { fillField, getButton, getText, pressButton } from '../support/actions';
import { injectDatabaseFault } from '../support/databaseFaults';
import { expect, type Family } from '../support/fixtures';
import { addLowSupply, addTakenSteroid, test } from '../support/medicationFixtures';
import { advanceClock, toIsoText } from '../support/medications';
import { allowNotifications, getNotifications } from '../support/notifications';
import { captureScreen } from './captureScreen';

/** Adds a dose that was marked twice, a low supply, a missed dose and two doses at 12:00. */
async function addBusyDay(family: Family) {
  const { phone, patient } = family;
  await addLowSupply(family, await addTakenSteroid(family));
  await markToday(phone, patient, 'Daniel');
  const regimen = buildRegimen({ '07:00': 2.5, '12:00': 2.5, '20:00': 5 });
  await addTestMedication(phone, patient, { regimen }, { name: 'Hydrocortisone' });
  await addTestMedication(
    phone,
    patient,
    { regimen: buildRegimen({ '12:00': 1 }), unit: 'sachets' },
    { name: 'Macrogol 3350 with electrolytes, paediatric', form: 'powder', isSteroid: false },
  );
}

test('doses: the demo family', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await allowNotifications(page);
  await captureScreen(page, 'doses-01-home');
  await pressButton(page, 'Dose Log for Noah');
  await captureScreen(page, 'doses-02-log');
  await captureScreen(page, 'doses-03-calendar', page.getByRole('radiogroup', { name: 'Day' }));
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'doses-04-log-day', getButton(page, 'Previous day'));
  await captureScreen(page, 'doses-05-by-medicine', getText(page, 'By medicine'));
  await pressButton(page, 'Record another dose');
  await captureScreen(page, 'doses-06-which-medicine');
});

test('doses: a busy day with long names', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: 'Maximilian Alexander' });
  family.phone.adapters.clock.setTime(toIsoText('2027-03-14 07:00'));
  await addBusyDay(family);
  const page = await openPhone(family, {
    profileName: 'Maya',
    time: toIsoText('2027-03-14 11:58'),
  });
  await captureScreen(page, 'doses-11-home', getButton(page, 'Previous day'));
  await captureScreen(page, 'doses-12-taken-twice', getButton(page, /marked by Daniel$/));
  await captureScreen(page, 'doses-13-refill', getText(page, /^Time to refill/));
});

test('doses: a reminder, offline', async ({ family, openWithReminders }) => {
  await addBusyDay(family);
  const page = await openWithReminders('2027-03-14 11:55');
  await page.context().setOffline(true);
  await advanceClock(page, '2027-03-14 12:01');
  await getNotifications(page).getByText('Check the 12:00 doses').click();
  await expect(getText(page, /^This phone could not check/)).toBeVisible();
  await captureScreen(page, 'doses-21-reminder-offline');
  await pressButton(page, /^Hydrocortisone 2.5/);
  await captureScreen(page, 'doses-22-mark');
  await fillField(page, /^Amount/, '5mg');
  await page.getByRole('switch', { name: /^Vomited/ }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'doses-23-mark-error', page.getByRole('switch'));
});

test('doses: as needed, a day off and two corrections', async ({ family, openPhone }) => {
  const { phone, patient } = family;
  await addTestMedication(phone, patient);
  const dayOff = { regimen: buildRegimen(undefined, TEN_ON_TEN_OFF) };
  await addTestMedication(phone, patient, dayOff, { name: 'Prednisone' });
  const asNeeded = { regimen: buildAsNeededRegimen(1) };
  await addTestMedication(phone, patient, asNeeded, { name: 'Paracetamol', isSteroid: false });
  const corrections = (await loadDoses(phone, patient)).doses.flatMap((dose) =>
    [{ givenBy: 'Grandma' }, { isVomited: true, note: 'After ten minutes' }].map((changes) =>
      buildMarkWrite({ profile: patient, markedBy: 'Maya' }, dose, {
        status: 'taken',
        actedAt: dose.dueAt,
        originalId: 'first',
        ...changes,
      }),
    ),
  );
  await phone.account.records.commitWrites(corrections);
  const time = toIsoText('2027-03-14 08:30');
  const page = await openPhone(family, { profileName: 'Maya', time, locale: 'en-US' });
  await captureScreen(page, 'doses-31-corrected-twice', getText(page, 'Noah’s doses'));
  await pressButton(page, /^Log dose/);
  await expect(getText(page, /^Last: Today/)).toBeVisible();
  await captureScreen(page, 'doses-32-as-needed', getText(page, 'Prednisone'));
  await pressButton(page, /^Log dose/);
  await captureScreen(page, 'doses-33-limit');
});

test('doses: empty', async ({ family, openAt }) => {
  const page = await openAt('2027-03-14 15:00');
  await captureScreen(page, 'doses-41-home-empty', getText(page, 'Add Noah’s medicines'));
  await page.goto(`/dose-log/${family.patient.id}`);
  await expect(getText(page, 'No medicines yet')).toBeVisible();
  await captureScreen(page, 'doses-42-log-empty');
  await page.goto(`/doses/${parseBerlinTime('2027-03-14 08:00')}`);
  await expect(getText(page, 'Nothing is due at this time')).toBeVisible();
  await captureScreen(page, 'doses-43-reminder-empty');
});

for (const [fault, state] of [
  ['hang', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`doses: ${state}`, async ({ family, openWithReminders }) => {
    await addTestMedication(family.phone, family.patient);
    const page = await openWithReminders('2027-03-14 07:50');
    await injectDatabaseFault(page, fault);
    await pressButton(page, 'Dose Log for Noah');
    await captureScreen(page, `doses-51-log-${state}`);
    await advanceClock(page, '2027-03-14 08:00');
    await getNotifications(page).getByText('Check the 08:00 doses').click();
    await captureScreen(page, `doses-52-reminder-${state}`);
  });
}
