import { fireEvent, screen } from '@testing-library/react-native';

import { generateKeyPair } from '@/crypto/keys';
import { deriveSharedSecret, encryptMessage } from '@/crypto/messages';
import { replaceConversations } from '@/storage/chat/conversationTable';
import { storeSentMessages } from '@/storage/chat/messageTable';

import { createOfflinePhone, renderApp } from '../support/renderApp';

/** An offline phone whose patient has one unread message from Priya. */
async function createPhoneWithChat() {
  const { phone, patient } = await createOfflinePhone();
  const { database, dataKey } = phone.account;
  const { publicKey, secretKey } = generateKeyPair();
  await replaceConversations(database, dataKey, [
    {
      id: 'conversation',
      profileId: patient.id,
      memberId: 'noah',
      contact: {
        id: 'priya',
        displayName: 'Priya',
        role: 'parent',
        avatarColor: 'teal',
        publicKey,
      },
      blockedBy: null,
      receipt: { receivedUpTo: 0, readUpTo: 0 },
      contactReceivedUpTo: 0,
    },
  ]);
  const header = { conversationId: 'conversation', senderId: 'priya', clientId: 'first' };
  const message = encryptMessage(header, 'Hello', deriveSharedSecret(secretKey, patient.publicKey));
  await storeSentMessages(database, [{ ...message, sentAt: 1 }]);
  return phone;
}

test('Home shows the unread count', async () => {
  await renderApp(await createPhoneWithChat());

  expect(await screen.findByLabelText('Chats, 1 unread message')).toBeVisible();
});

test('a message written without a session is shown as sending', async () => {
  await renderApp(await createPhoneWithChat(), '/chat/conversation');
  await screen.findByLabelText(/^Priya: Hello/);

  await fireEvent.changeText(screen.getByLabelText('Message'), 'Hi Priya');
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByLabelText(/^You: Hi Priya, .*Sending$/)).toBeVisible();
});
