import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import { generateKeyPair } from '@/crypto/keys';
import { decryptMessage, deriveSharedSecret, encryptMessage } from '@/crypto/messages';
import * as random from '@/crypto/random';
import { sealJson } from '@/crypto/sealedJson';

import vectors from './messageVectors.json';

const { sender, recipient, message, text } = vectors;
const sharedSecret = decodeBase64(vectors.sharedSecret);

test("both members derive the vector's shared secret", () => {
  const secrets = [
    deriveSharedSecret(sender.secretKey, recipient.publicKey),
    deriveSharedSecret(recipient.secretKey, sender.publicKey),
  ];

  expect(secrets.map(encodeBase64)).toEqual([vectors.sharedSecret, vectors.sharedSecret]);
});

test("the vector's message decrypts to its text", () => {
  expect(decryptMessage(message, sharedSecret)).toBe(text);
});

test("the vector's text and nonce encrypt to its message", () => {
  jest.spyOn(random, 'generateRandomBytes').mockReturnValueOnce(decodeBase64(message.nonce));

  expect(encryptMessage(message, text, sharedSecret)).toEqual(message);
});

test('a third key pair cannot decrypt a message', () => {
  const otherSecret = deriveSharedSecret(generateKeyPair().secretKey, sender.publicKey);

  expect(decryptMessage(message, otherSecret)).toBeNull();
});

test.each([
  { conversationId: message.clientId },
  { senderId: message.clientId },
  { clientId: message.senderId },
  { ciphertext: message.ciphertext.slice(4) },
  { nonce: 'AAAA' },
])('an altered message is unreadable (case %#)', (alteration) => {
  expect(decryptMessage({ ...message, ...alteration }, sharedSecret)).toBeNull();
});

test('a plaintext whose text is not a string is unreadable', () => {
  const sealed = sealJson({ ...message, text: { length: 1 } }, sharedSecret);

  expect(decryptMessage({ ...message, ...sealed }, sharedSecret)).toBeNull();
});
