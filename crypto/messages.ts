import nacl from 'tweetnacl';

import { decodeBase64 } from './encoding';
import { openJson, sealJson, type SealedJson } from './sealedJson';

/**
 * What the server sees of a message. The plaintext repeats it, so the server can neither move a
 * message, repeat it, nor present it as the other member's.
 */
export interface MessageHeader {
  conversationId: string;
  senderId: string;
  clientId: string;
}

export type EncryptedMessage = MessageHeader & SealedJson;

const HEADER_FIELDS = ['conversationId', 'senderId', 'clientId'] as const;

/** Both members derive the same secret. This takes about 20 ms on a phone, so cache the result. */
export function deriveSharedSecret(ownSecretKey: string, contactPublicKey: string): Uint8Array {
  return nacl.box.before(decodeBase64(contactPublicKey), decodeBase64(ownSecretKey));
}

export function encryptMessage(
  { conversationId, senderId, clientId }: MessageHeader,
  text: string,
  sharedSecret: Uint8Array,
): EncryptedMessage {
  const header = { conversationId, senderId, clientId };
  return { ...header, ...sealJson({ ...header, text }, sharedSecret) };
}

/** Returns the text, or `null` if `message` fails to decrypt or its header was altered. */
export function decryptMessage(message: EncryptedMessage, sharedSecret: Uint8Array): string | null {
  const plaintext = openJson(message, sharedSecret) as (MessageHeader & { text: unknown }) | null;
  if (!plaintext || HEADER_FIELDS.some((field) => plaintext[field] !== message[field])) return null;
  return typeof plaintext.text === 'string' ? plaintext.text : null;
}
