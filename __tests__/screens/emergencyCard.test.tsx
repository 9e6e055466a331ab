import { fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { saveCardDetails } from '@/services/emergency/cardRecords';

import { addMedicine, CARD_DETAILS } from '../support/care';
import { createOfflinePhone, renderApp } from '../support/renderApp';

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

test('the general warnings show even if the records cannot be read', async () => {
  const { phone, patient } = await createOfflinePhone();
  jest.spyOn(phone.account.records, 'listLatestRecords').mockRejectedValue(new Error('I/O error'));

  await renderApp(phone, `/emergency-card/${patient.id}`);

  expect(await screen.findByText('This could not be loaded')).toBeVisible();
  expect(screen.getByText('No succinylcholine (suxamethonium)')).toBeVisible();
});

test('a report that cannot be printed shows an error', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('disk full'));
  const { phone } = await createOfflinePhone();
  await renderApp(phone, '/visit-report');
  await screen.findByText(/^No trackers yet/);

  await fireEvent.press(screen.getByRole('button', { name: 'Share the report' }));

  expect(await screen.findByText(/^That did not work/)).toBeVisible();
});
