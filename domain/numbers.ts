export type NumberError =
  'empty' | 'notANumber' | 'ambiguous' | 'notWhole' | 'negative' | 'tooLong';
export type NumberResult = { value: number } | { error: NumberError };

const MAX_DIGIT_COUNT = 15;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** One separator before exactly three digits: a decimal mark or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** Arabic-Indic, Persian and full-width digits, whose code points end in their value. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

function splitSign(text: string): { sign: number; magnitude: string } {
  const normalized = normalizeDigits(text)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/\u2019/g, "'")
    .replace(/[\u066b\uff0e]/g, '.');
  const isNegative = /^[-\u2212]/.test(normalized);
  return { sign: isNegative ? -1 : 1, magnitude: normalized.replace(/^[-+\u2212] ?/, '') };
}

/** Reads an ambiguous separator as a thousands separator. */
function parseNumber(text: string): NumberResult {
  if (text.trim() === '') return { error: 'empty' };
  const { sign, magnitude } = splitSign(text);
  const [, groupedDigits, , fraction = ''] = GROUPED_NUMBER.exec(magnitude) ?? [];
  const plainText = groupedDigits ? `${groupedDigits.replace(/\D/g, '')}.${fraction}` : magnitude;
  if (!PLAIN_NUMBER.test(plainText)) return { error: 'notANumber' };
  if (plainText.replace(/\D/g, '').length > MAX_DIGIT_COUNT) return { error: 'tooLong' };
  // Adding 0 turns -0 into 0.
  return { value: sign * Number(plainText.replace(',', '.')) + 0 };
}

/** Parses a typed number with a decimal point or comma, whatever the phone's locale. */
export function parseDecimal(text: string): NumberResult {
  return AMBIGUOUS_NUMBER.test(splitSign(text).magnitude)
    ? { error: 'ambiguous' }
    : parseNumber(text);
}

/** Parses a typed integer of 0 or more. A count has no decimals, so `12,500` is 12500. */
export function parseCount(text: string): NumberResult {
  const result = parseNumber(text);
  if ('error' in result) return result;
  if (result.value < 0) return { error: 'negative' };
  return Number.isInteger(result.value) ? result : { error: 'notWhole' };
}

/** Returns text that parseDecimal reads back as `value`: 1.125 becomes `1.1250`. */
export function formatNumberForInput(value: number, decimalSeparator = '.'): string {
  const text = value.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 14 });
  const suffix = AMBIGUOUS_NUMBER.test(splitSign(text).magnitude) ? '0' : '';
  return text.replace('.', decimalSeparator) + suffix;
}

/** Returns both readings of an ambiguous `text`, each written so that it parses unambiguously. */
export function listReadings(text: string): { decimal: string; integer: string } {
  const { sign, magnitude } = splitSign(text);
  const integer = sign * Number(magnitude.replace(/\D/g, ''));
  const separator = magnitude.includes(',') ? ',' : '.';
  return { decimal: formatNumberForInput(integer / 1000, separator), integer: String(integer) };
}
