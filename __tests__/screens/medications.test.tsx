import { act, fireEvent, screen } from '@testing-library/react-native';

import { doseEventKind } from '@/domain/medications/records';
import { loadMedicationHistories } from '@/services/medications';

import { addTestMedication, parseBerlinTime, setBerlinTime } from '../support/medications';
import { createOfflinePhone, renderApp } from '../support/renderApp';

async function createMorningPhone() {
  const { phone, patient } = await createOfflinePhone();
  setBerlinTime('2027-03-15 07:00', phone);
  return { phone, patient };
}

test('the sheet adds a steroid from a suggestion', async () => {
  const { phone } = await createMorningPhone();
  await renderApp(phone, '/medications');

  await fireEvent.press(await screen.findByRole('button', { name: 'Add medicine' }));
  await fireEvent.changeText(screen.getByLabelText('Name'), 'vam');
  await fireEvent.press(screen.getByText('Vamorolone (Agamree)'));
  await fireEvent.changeText(screen.getByLabelText('Dose (mg)'), '120');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Vamorolone added')).toBeVisible();
  expect(await loadMedicationHistories(phone.account.records)).toMatchObject([
    { medication: { name: 'Vamorolone', isSteroid: true } },
  ]);
});

test('one tap on Home marks a dose as taken', async () => {
  const { phone, patient } = await createMorningPhone();
  await addTestMedication(phone, patient);
  await renderApp(phone);

  await fireEvent.press(await screen.findByLabelText(/^Mark taken: Deflazacort/));

  expect(await screen.findByText('All taken')).toBeVisible();
  expect(await phone.account.records.listRecords(doseEventKind)).toMatchObject([
    { markedBy: 'Noah' },
  ]);
});

test('the reminder that launched the app opens its doses', async () => {
  const { phone, patient } = await createMorningPhone();
  await addTestMedication(phone, patient);
  const target = { type: 'doses', dueAt: parseBerlinTime('2027-03-15 08:00') } as const;
  jest
    .spyOn(phone.adapters.notifications, 'subscribeToResponses')
    .mockImplementationOnce((listener) => {
      listener({ action: 'open', target });
      return () => undefined;
    });

  await renderApp(phone);

  expect(await screen.findByText(/^0?8:00.* doses$/)).toBeVisible();
});

test('Home shows the new day when the app is resumed in the morning', async () => {
  const { phone, patient } = await createMorningPhone();
  await addTestMedication(phone, patient);
  setBerlinTime('2027-03-15 22:00', phone);
  await renderApp(phone);
  await screen.findByText('Missed: nothing recorded');

  setBerlinTime('2027-03-16 07:30', phone);
  await act(() => phone.adapters.enterForeground());

  expect(await screen.findByText(/^Due at 0?8:00/)).toBeVisible();
});
