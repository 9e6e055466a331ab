import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, toInstant, toLocalDateTime } from '@/domain/time';
import { entryKind } from '@/domain/trackers/records';

import { createOfflinePhone, createSignedOutPhone, renderApp } from '../support/renderApp';
import { addEntry, addTracker } from '../support/trackers';

test('a fresh install opens Welcome', async () => {
  await renderApp(createSignedOutPhone());

  expect(await screen.findByText('Duchenne care, together')).toBeVisible();
});

test('an expired session still logs an entry', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addTracker(phone, patient);
  await renderApp(phone);

  await fireEvent.press(await screen.findByLabelText(/^Log Fatigue for Noah/));
  await fireEvent.changeText(await screen.findByLabelText('Value'), '7');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Entry saved')).toBeVisible();
  expect(await phone.account.records.listRecords(entryKind)).toMatchObject([{ value: 7 }]);
});

test('the history chart draws its axis and has a spoken summary', async () => {
  const { phone, patient } = await createOfflinePhone();
  const tracker = await addTracker(phone, patient);
  for (const value of [4, 6]) await addEntry(phone, tracker, value);
  await renderApp(phone, `/tracker/${tracker.id}`);

  const chart = await screen.findByLabelText(/^Chart of Fatigue.*Average: 5/);
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(JSON.stringify(screen.toJSON())).toContain('RNSVGPath');
});

test('the check-in saves a scale value at one tap', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addTracker(phone, patient);
  await renderApp(phone, `/check-in/${patient.id}`);

  await fireEvent.press(await screen.findByRole('radio', { name: '6' }));

  expect(await screen.findByText('Saved for today')).toBeVisible();
  expect(await phone.account.records.listRecords(entryKind)).toMatchObject([{ value: 6 }]);
});

test('the check-in stays on a question whose answer could not be saved', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addTracker(phone, patient);
  await renderApp(phone, `/check-in/${patient.id}`);
  const option = await screen.findByRole('radio', { name: '6' });
  jest.spyOn(phone.account.records, 'commitWrites').mockRejectedValue(new Error('Disk full'));

  await fireEvent.press(option);

  expect(await screen.findByText(/^That did not work/)).toBeVisible();
  expect(option).not.toBeChecked();
});

test("the recap shows last week's average", async () => {
  const { phone, patient } = await createOfflinePhone();
  const { date } = toLocalDateTime(phone.adapters.clock.getNow(), patient.timeZone);
  const recordedAt = toInstant({ date: addDays(date, -7), time: '12:00' }, patient.timeZone);
  const tracker = await addTracker(phone, patient);
  for (const value of [3, 5]) await addEntry(phone, tracker, value, { recordedAt });

  await renderApp(phone, `/recap/${patient.id}`);

  expect(await screen.findByText('Average 4 / 10')).toBeVisible();
});

test('the check-in says when its reminder cannot arrive', async () => {
  const { phone, patient } = await createOfflinePhone();
  phone.adapters.notifications.updateState({ promptAnswer: 'denied' });
  await renderApp(phone, `/check-in/${patient.id}`);

  await fireEvent.press(await screen.findByRole('switch', { name: /Daily reminder/ }));

  expect(await screen.findByText(/^Notifications are turned off for Alongside, so/)).toBeVisible();
});
