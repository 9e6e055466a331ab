import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import nacl from 'tweetnacl';
import { v4 as formatUuid } from 'uuid';

import { decodeBase64, encodeBase64, encodeUtf8 } from './encoding';
import { generateRandomBytes } from './random';

const { keyLength: KEY_LENGTH, nonceLength: NONCE_LENGTH } = nacl.secretbox;
const UUID_LENGTH = 16;

export interface DataKey {
  bytes: Uint8Array;
  version: number;
}

export interface KeyPair {
  publicKey: string;
  secretKey: string;
}

function deriveBytes(secret: Uint8Array, label: string, length: number): Uint8Array {
  return hkdf(sha256, secret, undefined, encodeUtf8(`alongside/v1/${label}`), length);
}

export function deriveMasterKey(entropy: Uint8Array): Uint8Array {
  return deriveBytes(entropy, 'master-key', KEY_LENGTH);
}

/** Returns the verifier that the server stores. It reveals nothing of the master key. */
export function deriveKeyCheck(entropy: Uint8Array): string {
  return encodeBase64(deriveBytes(entropy, 'key-check', KEY_LENGTH));
}

/** Returns a new random data key, encrypted with the master key: base64 of nonce and box. */
export function generateWrappedDataKey(entropy: Uint8Array): string {
  const nonce = generateRandomBytes(NONCE_LENGTH);
  const box = nacl.secretbox(generateRandomBytes(KEY_LENGTH), nonce, deriveMasterKey(entropy));
  return encodeBase64(Uint8Array.from([...nonce, ...box]));
}

export function unwrapDataKey(wrappedDataKey: string, entropy: Uint8Array): Uint8Array | null {
  const bytes = decodeBase64(wrappedDataKey);
  const nonce = bytes.subarray(0, NONCE_LENGTH);
  return nacl.secretbox.open(bytes.subarray(NONCE_LENGTH), nonce, deriveMasterKey(entropy));
}

/**
 * Returns the record id that every phone of the account derives from `label`. It is keyed, so the
 * server cannot recover `label` by guessing.
 */
export function deriveRecordId(dataKey: DataKey, label: string): string {
  return formatUuid({ random: deriveBytes(dataKey.bytes, `record-id/${label}`, UUID_LENGTH) });
}

export function generateKeyPair(): KeyPair {
  const pair = nacl.box.keyPair.fromSecretKey(generateRandomBytes(nacl.box.secretKeyLength));
  return { publicKey: encodeBase64(pair.publicKey), secretKey: encodeBase64(pair.secretKey) };
}
