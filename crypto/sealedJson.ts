import nacl from 'tweetnacl';

import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from './encoding';
import { generateRandomBytes } from './random';

const PADDING_BLOCK_SIZE = 64;
const SPACE_BYTE = 0x20;

export interface SealedJson {
  nonce: string;
  ciphertext: string;
}

/** Encrypts `value` as JSON, padded with spaces so that its length does not reveal the value. */
export function sealJson(value: unknown, key: Uint8Array): SealedJson {
  const json = encodeUtf8(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / PADDING_BLOCK_SIZE) * PADDING_BLOCK_SIZE);
  padded.fill(SPACE_BYTE).set(json);
  const nonce = generateRandomBytes(nacl.secretbox.nonceLength);
  return {
    nonce: encodeBase64(nonce),
    ciphertext: encodeBase64(nacl.secretbox(padded, nonce, key)),
  };
}

/** Returns the sealed value, or `null` if it is malformed or was not sealed with `key`. */
export function openJson({ nonce, ciphertext }: SealedJson, key: Uint8Array): unknown {
  try {
    const plaintext = nacl.secretbox.open(decodeBase64(ciphertext), decodeBase64(nonce), key);
    return plaintext && JSON.parse(decodeUtf8(plaintext));
  } catch {
    return null;
  }
}
