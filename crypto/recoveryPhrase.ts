import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import { generateRandomBytes } from './random';

export const PHRASE_WORD_COUNT = 24;
const ENTROPY_BYTE_COUNT = 32;
const CHALLENGE_WORD_COUNT = 3;

export function generateEntropy(): Uint8Array {
  return generateRandomBytes(ENTROPY_BYTE_COUNT);
}

export function listPhraseWords(entropy: Uint8Array): string[] {
  return entropyToMnemonic(entropy, wordlist).split(' ');
}

/** Returns the words of typed or pasted `text`, without case, numbering or punctuation. */
export function extractWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

/** Returns the entropy of a 24-word phrase, or `null`, which tells nothing of the cause. */
export function parseRecoveryPhrase(text: string): Uint8Array | null {
  const words = extractWords(text);
  const phrase = words.join(' ');
  const isValid = words.length === PHRASE_WORD_COUNT && validateMnemonic(phrase, wordlist);
  return isValid ? mnemonicToEntropy(phrase, wordlist) : null;
}

export function suggestWords(prefix: string, maxCount: number): string[] {
  return wordlist.filter((word) => word.startsWith(prefix.toLowerCase())).slice(0, maxCount);
}

/** Returns three distinct random word indexes, ascending. */
export function pickChallengeIndexes(): number[] {
  const indexes = new Set<number>();
  while (indexes.size < CHALLENGE_WORD_COUNT) {
    indexes.add(Math.floor(Math.random() * PHRASE_WORD_COUNT));
  }
  return [...indexes].sort((a, b) => a - b);
}
