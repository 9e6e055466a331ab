import { LRUCache } from 'lru-cache';

import { AppError } from '@/api/errors';
import {
  decryptMessage,
  deriveSharedSecret,
  encryptMessage,
  type EncryptedMessage,
} from '@/crypto/messages';
import { hasUnconfirmedKey, type Conversation } from '@/domain/chat/conversations';
import type { Profile } from '@/domain/profiles';

const MAX_CACHED_SECRET_COUNT = 1000;
const MAX_CACHED_TEXT_COUNT = 5000;

/** Encrypts and decrypts with pinned keys only. `profile` is the one that owns `conversation`. */
export interface MessageCipher {
  encryptText(
    profile: Profile,
    conversation: Conversation,
    clientId: string,
    text: string,
  ): EncryptedMessage;
  decryptText(
    profile: Profile,
    conversation: Conversation,
    message: EncryptedMessage,
  ): string | null;
}

export function createMessageCipher(): MessageCipher {
  const sharedSecrets = new LRUCache<string, Uint8Array>({ max: MAX_CACHED_SECRET_COUNT });
  const texts = new LRUCache<string, string>({ max: MAX_CACHED_TEXT_COUNT });

  function getSharedSecret(profile: Profile, contactKey: string): Uint8Array {
    const cacheKey = `${profile.publicKey}/${contactKey}`;
    const secret = sharedSecrets.get(cacheKey) ?? deriveSharedSecret(profile.secretKey, contactKey);
    sharedSecrets.set(cacheKey, secret);
    return secret;
  }

  return {
    encryptText(profile, conversation, clientId, text) {
      if (hasUnconfirmedKey(conversation)) throw new AppError('contact_key_changed');
      const header = { conversationId: conversation.id, senderId: conversation.memberId, clientId };
      return encryptMessage(header, text, getSharedSecret(profile, conversation.contact.publicKey));
    },
    decryptText(profile, conversation, message) {
      const cacheKey = `${message.conversationId}/${message.senderId}/${message.clientId}`;
      const cachedText = texts.get(cacheKey);
      if (cachedText !== undefined) return cachedText;
      for (const contactKey of conversation.pinnedKeys) {
        const text = decryptMessage(message, getSharedSecret(profile, contactKey));
        if (text === null) continue;
        texts.set(cacheKey, text);
        return text;
      }
      return null;
    },
  };
}
