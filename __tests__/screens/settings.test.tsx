import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { encodeUtf8 } from '@/crypto/encoding';

import { exportJson } from '../support/exports';
import { createOfflinePhone, renderApp } from '../support/renderApp';
import { addEntry, addTracker } from '../support/trackers';

test('the switch turns reminders off', async () => {
  const { phone } = await createOfflinePhone();
  await renderApp(phone, '/settings');

  await fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));

  await waitFor(() => expect(phone.account.reminders.settings.getValue().isEnabled).toBe(false));
});

test('reminders that are on without permission offer to ask for it', async () => {
  const { phone } = await createOfflinePhone();

  await renderApp(phone, '/settings');

  expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeVisible();
});

test('the appearance is read from the key that released versions wrote', async () => {
  const { phone } = await createOfflinePhone();
  await phone.adapters.keyValueStorage.setItem('appearance', '{"mode":"dark","accent":"teal"}');

  await renderApp(phone, '/settings');

  expect(await screen.findByText('Dark · Teal')).toBeVisible();
});

test('a phone with an expired session shares its entries as CSV', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addEntry(phone, await addTracker(phone, patient), 7);
  await renderApp(phone, '/settings/export');

  await fireEvent.press(await screen.findByRole('radio', { name: /Tracker entries/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Export' }));

  await waitFor(() =>
    expect(phone.adapters.files.sharedFiles).toMatchObject([
      { mimeType: 'text/csv', text: expect.stringContaining('Fatigue,7') },
    ]),
  );
});

test('a picked export is summarised before anything is imported', async () => {
  const { phone, patient } = await createOfflinePhone();
  await addEntry(phone, await addTracker(phone, patient), 7);
  phone.adapters.files.fileToPick = {
    fileName: 'a.json',
    bytes: encodeUtf8(await exportJson(phone)),
  };
  await renderApp(phone, '/settings/import');

  await fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByText('1 entry')).toBeVisible();
});
