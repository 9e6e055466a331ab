import { fireEvent, screen } from '@testing-library/react-native';

import { MEMBERSHIP_STATE } from '@/services/community/membership';
import { writeSetting } from '@/storage/settings';

import { createOfflinePhone, renderApp } from '../support/renderApp';

async function createMemberPhone({ isSuspended = false } = {}) {
  const { phone, patient } = await createOfflinePhone();
  const memberIds = { [patient.id]: 'member' };
  await writeSetting(phone.account.database, MEMBERSHIP_STATE, { memberIds, isSuspended });
  await phone.restartApp();
  return phone;
}

test('a post with a photo waits on the wall while the session is expired', async () => {
  const phone = await createMemberPhone();
  phone.adapters.photos.filesToPick = [new Uint8Array(1)];
  await renderApp(phone, '/community');

  await fireEvent.press(await screen.findByRole('button', { name: 'New post' }));
  await fireEvent.changeText(await screen.findByLabelText('Your post'), 'Hello');
  await fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
  await screen.findByLabelText('Remove photo 1');
  await fireEvent.press(screen.getByRole('button', { name: 'Post' }));

  expect(await screen.findByText('Sending once you sign in again')).toBeVisible();
  expect(await phone.adapters.photos.listPhotoNames()).toHaveLength(1);
});

test('a suspended account is told so in place of the wall', async () => {
  await renderApp(await createMemberPhone({ isSuspended: true }), '/community');

  expect(await screen.findByText('Community access is paused')).toBeVisible();
});
