import {
  generateEntropy,
  listPhraseWords,
  parseRecoveryPhrase,
  pickChallengeIndexes,
} from '@/crypto/recoveryPhrase';

// A BIP-39 reference vector.
const ENTROPY = new Uint8Array(32);
const WORDS = [...Array<string>(23).fill('abandon'), 'art'];

test('entropy is written as its BIP-39 words', () => {
  expect(listPhraseWords(ENTROPY)).toEqual(WORDS);
});

test('a generated phrase has 24 words and parses to its entropy', () => {
  const entropy = generateEntropy();
  const words = listPhraseWords(entropy);

  expect(words).toHaveLength(24);
  expect(parseRecoveryPhrase(words.join(' '))).toEqual(entropy);
});

test.each([
  ['capitals', WORDS.join(' ').toUpperCase()],
  ['a trailing space', `${WORDS.join(' ')} `],
  ['one word a line', WORDS.join('\r\n')],
  ['numbering', WORDS.map((word, index) => `${index + 1}. ${word}`).join(' ')],
  ['commas and no-break spaces', WORDS.join(',\u00a0')],
])('a phrase with %s gives the same entropy', (_description, text) => {
  expect(parseRecoveryPhrase(text)).toEqual(ENTROPY);
});

test.each([
  ['23 words', WORDS.slice(1)],
  ['a bad checksum', [...WORDS.slice(0, 23), 'abandon']],
  ['an unknown word', ['abandoned', ...WORDS.slice(1)]],
  ['12 valid words', [...WORDS.slice(0, 11), 'about']],
])('a phrase with %s gives null', (_description, words) => {
  expect(parseRecoveryPhrase(words.join(' '))).toBeNull();
});

test('a challenge asks for three different words', () => {
  expect(new Set(pickChallengeIndexes()).size).toBe(3);
});
