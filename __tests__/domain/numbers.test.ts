import * as fc from 'fast-check';

import { formatNumberForInput, listReadings, parseCount, parseDecimal } from '@/domain/numbers';

test.each([
  ['0,5', 0.5],
  ['.5', 0.5],
  ['32,5', 32.5],
  ['0,125', 0.125],
  [' 7 ', 7],
  ['5.', 5],
  ['−2', -2],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['1234,567', 1234.567],
  ['٣٫٥', 3.5],
])('parseDecimal reads %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['1e2', 'notANumber'],
  ['5mg', 'notANumber'],
  ['0x10', 'notANumber'],
  ['1 2', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['5²', 'notANumber'],
  ['-', 'notANumber'],
  ['', 'empty'],
  ['9'.repeat(16), 'tooLong'],
])('parseDecimal refuses %j as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ error });
});

test.each([
  ['12,500', 12500],
  ['12.500', 12500],
  ['12\u202f500', 12500],
  ['7,0', 7],
  ['0', 0],
])('parseCount reads %j as %d', (text, value) => {
  expect(parseCount(text)).toEqual({ value });
});

test.each([
  ['7,5', 'notWhole'],
  ['0,500', 'notWhole'],
  ['-1', 'negative'],
  ['1e2', 'notANumber'],
  [' ', 'empty'],
])('parseCount refuses %j as %s', (text, error) => {
  expect(parseCount(text)).toEqual({ error });
});

test.each([
  ['1,000', { decimal: '1', integer: '1000' }],
  ['1,125', { decimal: '1,1250', integer: '1125' }],
])('listReadings offers both readings of %j', (text, expected) => {
  expect(listReadings(text)).toEqual(expected);
});

test('parseDecimal reads back whatever formatNumberForInput writes', () => {
  const thousandths = fc.integer({ min: -1_000_000, max: 1_000_000 });
  fc.assert(
    fc.property(thousandths, fc.constantFrom('.', ','), (count, separator) => {
      expect(parseDecimal(formatNumberForInput(count / 1000, separator))).toEqual({
        value: count / 1000,
      });
    }),
    { seed: 1 },
  );
});
