import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import {
  deriveKeyCheck,
  deriveMasterKey,
  deriveRecordId,
  generateWrappedDataKey,
  unwrapDataKey,
} from '@/crypto/keys';
import * as random from '@/crypto/random';
import { decryptRecord, encryptRecord, type EncryptedRecord } from '@/crypto/records';

import vectors from './vectors.json';

const entropy = decodeBase64(vectors.entropy);
const dataKey = { bytes: decodeBase64(vectors.dataKey), version: 1 };
const record = vectors.record as EncryptedRecord;

test('the master key and the key check match the vectors', () => {
  expect(encodeBase64(deriveMasterKey(entropy))).toBe(vectors.masterKey);
  expect(deriveKeyCheck(entropy)).toBe(vectors.keyCheck);
});

test("the vector's wrapped key unwraps to its data key", () => {
  expect(encodeBase64(unwrapDataKey(vectors.wrappedDataKey, entropy)!)).toBe(vectors.dataKey);
});

test('other entropy does not unwrap a data key', () => {
  expect(unwrapDataKey(generateWrappedDataKey(entropy), new Uint8Array(32))).toBeNull();
});

test('a derived record id matches the vector', () => {
  expect(deriveRecordId(dataKey, 'example')).toBe(vectors.derivedId);
});

test("the vector's record decrypts to its content", () => {
  expect(decryptRecord(record, dataKey)).toEqual(vectors.content);
});

test("the vector's content and nonce encrypt to its record", () => {
  jest.spyOn(random, 'generateRandomBytes').mockReturnValueOnce(decodeBase64(record.nonce));

  expect(encryptRecord(record, vectors.content, dataKey)).toEqual(record);
});

test('each encryption uses a new nonce', () => {
  const nonces = [1, 2].map(() => encryptRecord(record, vectors.content, dataKey).nonce);

  expect(nonces[0]).not.toBe(nonces[1]);
});

test.each([
  { id: record.profileId },
  { profileId: record.id },
  { type: 'profile' },
  { updatedAt: 1 },
  { isDeleted: true },
  { keyVersion: 2 },
  { ciphertext: record.ciphertext.slice(4) },
  { ciphertext: '!' },
  { nonce: 'AAAA' },
])('an altered record is unreadable (case %#)', (alteration) => {
  expect(decryptRecord({ ...record, ...alteration } as EncryptedRecord, dataKey)).toBeNull();
});
