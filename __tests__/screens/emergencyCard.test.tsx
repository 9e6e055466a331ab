import { fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { sickDayPlanKind } from '@/domain/emergency/records';
import { CATALOGUE_KINDS } from '@/domain/trackers/catalogue';
import { saveCardDetails } from '@/services/emergency/cardRecords';

import { addMedicine, CARD_DETAILS } from '../support/care';
import { createOfflinePhone, renderApp } from '../support/renderApp';
import { addEntry, addTracker } from '../support/trackers';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('an expired session opens the card with one tap from Home', async () => {
  const { phone, patient } = await createOfflinePhone();
  await saveCardDetails(phone.account, patient.id, CARD_DETAILS);
  await addMedicine(phone, patient, { startDate: '2026-01-01' });
  await renderApp(phone);

  await fireEvent.press(await screen.findByText('Emergency card for Noah'));

  expect(await screen.findByText('Depends on steroids')).toBeVisible();
  expect(screen.getByText('Allergies: Penicillin')).toBeVisible();
});

test('the steroid and general warnings show even if the records cannot be read', async () => {
  const { phone, patient } = await createOfflinePhone();
  jest.spyOn(phone.account.records, 'listLatestRecords').mockRejectedValue(new Error('I/O error'));

  await renderApp(phone, `/emergency-card/${patient.id}`);

  expect(await screen.findByText(/^The family’s details could not be read/)).toBeVisible();
  expect(screen.getByText('Ask about steroids')).toBeVisible();
  expect(screen.getByText('No succinylcholine (suxamethonium)')).toBeVisible();
});

test('the ambulance advice shows even if the sick-day plan cannot be read', async () => {
  const { phone, patient } = await createOfflinePhone();
  const { records } = phone.account;
  const { listRecords } = records;
  jest
    .spyOn(records, 'listRecords')
    .mockImplementation((kind, filter) =>
      kind.name === sickDayPlanKind.name
        ? Promise.reject(new Error('I/O error'))
        : listRecords(kind, filter),
    );

  await renderApp(phone, `/sick-day-plan/${patient.id}`);

  expect(await screen.findByText('This could not be loaded')).toBeVisible();
  expect(screen.getByText('When to call an ambulance')).toBeVisible();
});

test('a report is not shared without trackers that could not be read', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addTracker(phone, patient);
  jest.spyOn(phone.account.records, 'listDates').mockRejectedValue(new Error('I/O error'));

  await renderApp(phone, '/visit-report');

  await screen.findByText('This could not be loaded');
  expect(screen.getByRole('button', { name: 'Share the report' })).toBeDisabled();
});

test('a report leaves out a thirteenth tracker', async () => {
  const { phone, patient } = await createOfflinePhone();
  for (const kind of CATALOGUE_KINDS.slice(0, 13)) {
    await addEntry(phone, await addTracker(phone, patient, kind), 1);
  }

  await renderApp(phone, '/visit-report');

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(12);
  expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
});

test('a report that cannot be printed shows an error', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('disk full'));
  const { phone } = await createOfflinePhone();
  await renderApp(phone, '/visit-report');
  await screen.findByText(/^No trackers yet/);

  await fireEvent.press(screen.getByRole('button', { name: 'Share the report' }));

  expect(await screen.findByText(/^That did not work/)).toBeVisible();
});
