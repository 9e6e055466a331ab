import type { AccentName } from '@/constants/theme';

import type { ProfileRole } from '../profiles';
import { buildTextSchema } from '../validation';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageTextSchema = buildTextSchema({ min: 1, max: MAX_MESSAGE_LENGTH });

/** The other member of a conversation, as the server last described them. */
export interface Contact {
  id: string;
  displayName: string;
  role: ProfileRole;
  avatarColor: AccentName;
  publicKey: string;
}

export interface ConversationDetails {
  /** The community member id of the account's own profile. */
  memberId: string;
  contact: Contact;
  blockedBy: 'self' | 'contact' | null;
  /** The contact's public keys that this phone trusts: the first seen, then each one accepted. */
  pinnedKeys: string[];
}

export interface Conversation extends ConversationDetails {
  id: string;
  profileId: string;
  draft: string;
  /** The `sentAt` of the latest message that this account has read. */
  readUpTo: number;
  /** The `sentAt` of the latest message that has reached one of the contact's phones. */
  contactReceivedUpTo: number;
}

export type DeliveryState = 'sending' | 'sent' | 'delivered' | 'failed';

export interface Message {
  /** Unique in its conversation. */
  id: string;
  clientId: string;
  isOwn: boolean;
  /** `null` if no pinned key decrypts the message. */
  text: string | null;
  /** Epoch milliseconds: the server's time, or this phone's until the message is sent. */
  sentAt: number;
  state: DeliveryState;
  /** The AppError code of a failed message. */
  failureCode: string | null;
}

export interface ConversationSummary {
  conversation: Conversation;
  latestMessage: Message | null;
  unreadCount: number;
}

export interface Thread {
  conversation: Conversation;
  /** Oldest first. Unsent messages come last. */
  messages: Message[];
  hasEarlierMessages: boolean;
}

export function hasUnconfirmedKey({ contact, pinnedKeys }: ConversationDetails): boolean {
  return !pinnedKeys.includes(contact.publicKey);
}
