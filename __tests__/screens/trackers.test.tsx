import { fireEvent, screen } from '@testing-library/react-native';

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
