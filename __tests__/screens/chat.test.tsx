import { fireEvent, screen } from '@testing-library/react-native';

import { generateKeyPair } from '@/crypto/keys';
import { deriveSharedSecret, encryptMessage } from '@/crypto/messages';
import { MAX_DISCLOSED_MESSAGE_COUNT } from '@/domain/chat/reports';
import { replaceConversations } from '@/storage/chat/conversationTable';
import { storeSentMessages } from '@/storage/chat/messageTable';

import { createOfflinePhone, renderApp } from '../support/renderApp';

/** An offline phone whose patient has `messageCount` unread messages from Priya. */
async function createPhoneWithChat({ messageCount = 1 } = {}) {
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
  const secret = deriveSharedSecret(secretKey, patient.publicKey);
  const messages = Array.from({ length: messageCount }, (_, index) => {
    const header = { conversationId: 'conversation', senderId: 'priya', clientId: String(index) };
    return { ...encryptMessage(header, 'Hello', secret), sentAt: index + 1 };
  });
  await storeSentMessages(database, messages);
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

test('a message of 2,001 characters cannot be sent', async () => {
  await renderApp(await createPhoneWithChat(), '/chat/conversation');

  await fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a report cannot disclose a 51st message', async () => {
  const messageCount = MAX_DISCLOSED_MESSAGE_COUNT + 1;
  await renderApp(await createPhoneWithChat({ messageCount }), '/chat/conversation');
  await fireEvent.press(await screen.findByRole('button', { name: 'Show earlier messages' }));
  await screen.findByText(/This chat is private/);
  await fireEvent.press(screen.getByRole('button', { name: 'Chat options' }));
  await fireEvent.press(screen.getByText('Report this chat'));
  while (screen.queryByText('Show earlier messages')) {
    await fireEvent.press(screen.getByText('Show earlier messages'));
  }

  for (const checkbox of screen.getAllByRole('checkbox')) await fireEvent.press(checkbox);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(messageCount - 1);
  expect(screen.getByRole('checkbox', { checked: false })).toBeDisabled();
});
