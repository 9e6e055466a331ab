import type { ProfileDetails } from '@/domain/profiles';

import { generateLogin, HeadlessPhone } from '../headlessPhone';
import type { DemoFamily } from './demoFamily';

interface DemoChat {
  contact: Pick<ProfileDetails, 'displayName' | 'role' | 'avatarColor'>;
  messages: [sender: 'parent' | 'contact', text: string][];
  unreadCount: number;
}

const CHATS: DemoChat[] = [
  {
    contact: { displayName: 'Tom', role: 'patient', avatarColor: 'blue' },
    messages: [
      [
        'contact',
        'Our swimming group meets on Saturdays at ten. The pool is warm and has a hoist.',
      ],
      ['parent', 'That sounds perfect. We will come along next week.'],
    ],
    unreadCount: 0,
  },
  {
    contact: { displayName: 'Priya', role: 'parent', avatarColor: 'teal' },
    messages: [
      ['parent', 'Hi Priya, did your son ever get used to his night splints?'],
      ['contact', 'It took about a month. We started with an hour during story time.'],
      ['contact', 'Letting him pick the pattern helped a lot!'],
      ['parent', 'Good idea. I can already tell you it will be dinosaurs.'],
      ['contact', 'How did the fitting go?'],
      ['contact', 'We are at the clinic on Thursday, if you fancy a coffee afterwards.'],
    ],
    unreadCount: 2,
  },
];

async function seedChat({ phone, parent }: DemoFamily, demoChat: DemoChat): Promise<void> {
  const contactPhone = new HeadlessPhone(phone.apiUrl);
  try {
    await contactPhone.signIn(generateLogin());
    const contact = await contactPhone.addProfile(demoChat.contact);
    const parentId = await phone.account.membership.joinCommunity(parent.id);
    const contactId = await contactPhone.account.membership.joinCommunity(contact.id);
    const chats = { parent: phone.account.chat, contact: contactPhone.account.chat };
    const conversations = {
      parent: await chats.parent.openConversation(parent.id, contactId),
      contact: await chats.contact.openConversation(contact.id, parentId),
    };
    for (const [sender, text] of demoChat.messages) {
      await chats[sender].sendMessage(conversations[sender], text);
      await chats[sender].flushQueue();
    }
    await Promise.all([phone.synchronize(), contactPhone.synchronize()]);
    const thread = await chats.parent.readThread(conversations.parent.id);
    const latestRead = thread?.messages.at(-1 - demoChat.unreadCount);
    await chats.parent.markRead(conversations.parent.id, latestRead?.sentAt ?? 0);
    await Promise.all([chats.parent.reportReceipts(), chats.contact.reportReceipts()]);
  } finally {
    await contactPhone.dispose();
  }
}

export async function seedChats(family: DemoFamily): Promise<void> {
  await Promise.all(CHATS.map((demoChat) => seedChat(family, demoChat)));
}
