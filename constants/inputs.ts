/** Keeps the keyboard from correcting, learning or autofilling the recovery phrase. */
export const PHRASE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} as const;
