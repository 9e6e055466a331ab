import { act, fireEvent, screen } from '@testing-library/react-native';

import { doseEventKind } from '@/domain/medications/records';
import { markDoses } from '@/services/doseMarks';
import { loadMedicationHistories } from '@/services/medications';

import {
  addTestMedication,
  buildAsNeededRegimen,
  parseBerlinTime,
  setBerlinTime,
} from '../support/medications';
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

test('the sheet offers no thirteenth time', async () => {
  const { phone } = await createMorningPhone();
  await renderApp(phone);
  await fireEvent.press(await screen.findByText('Add Noah’s medicines'));

  for (let timeCount = 1; timeCount < 12; timeCount++) {
    await fireEvent.press(screen.getByText('Add another time'));
  }

  expect(screen.getByLabelText('Dose 12 (mg)')).toBeVisible();
  expect(screen.queryByText('Add another time')).toBeNull();
});

test('a planned change does not offer the form, which would apply at once', async () => {
  const { phone, patient } = await createMorningPhone();
  const { medication } = await addTestMedication(phone, patient);
  await renderApp(phone, `/medication/${medication.id}`);

  await fireEvent.press(await screen.findByText('Plan a dose change'));

  expect(screen.getByLabelText('Unit: mg')).toBeVisible();
  expect(screen.queryByLabelText('Form: Tablet')).toBeNull();
});

test('an as-needed medicine shows its last dose weeks later', async () => {
  const { phone, patient } = await createMorningPhone();
  const regimen = buildAsNeededRegimen(4);
  const { medication } = await addTestMedication(phone, patient, { regimen });
  const dose = { medication, amount: 250, unit: 'mg' };
  await markDoses(phone.account, { profile: patient, markedBy: 'Maya' }, [dose], 'taken');
  setBerlinTime('2027-04-20 09:00', phone);

  await renderApp(phone);

  expect(await screen.findByText(/^Last: Mon,? (15 Mar|Mar 15), 0?7:00/)).toBeVisible();
});

test('a reminder’s list offers Done only once its doses are marked', async () => {
  const { phone, patient } = await createMorningPhone();
  await addTestMedication(phone, patient);
  await renderApp(phone, `/doses/${parseBerlinTime('2027-03-15 08:00')}`);
  const markButton = await screen.findByLabelText(/^Mark taken: Deflazacort/);
  expect(screen.queryByText('Done')).toBeNull();

  await fireEvent.press(markButton);

  expect(await screen.findByText('Done')).toBeVisible();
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
