import { z } from 'zod';

import { getOffsetMs } from '../time';
import { findKnownKind } from './recordKinds';

/** Keeps a record's ciphertext within the server's limit. */
const MAX_DATA_BYTE_COUNT = 48_000;
const MAX_NESTING_DEPTH = 10;
const MAX_INSTANT = Date.UTC(3000, 0);

const calendarDateSchema = z.iso.date();
const encoder = new TextEncoder();

export function isTimeZone(timeZone: string): boolean {
  try {
    return Number.isFinite(getOffsetMs(0, timeZone));
  } catch {
    return false;
  }
}

/** The schemas accept 30 February and any number as an instant, which the date code does not. */
function hasValidTimes(value: unknown, fieldName = '', depth = 0): boolean {
  if (typeof value === 'string' && fieldName.endsWith('Date')) {
    return calendarDateSchema.safeParse(value).success;
  }
  if (typeof value === 'number' && fieldName.endsWith('At')) return Math.abs(value) < MAX_INSTANT;
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_NESTING_DEPTH &&
    Object.entries(value).every(([name, child]) => hasValidTimes(child, name, depth + 1))
  );
}

function isWithinSizeLimit(data: object): boolean {
  const json = JSON.stringify(data);
  // A UTF-16 code unit takes at most 3 bytes, so only a long text needs encoding.
  return json.length * 3 < MAX_DATA_BYTE_COUNT || encoder.encode(json).length < MAX_DATA_BYTE_COUNT;
}

export function isValidData(kindName: string, data: object): boolean {
  const matchesSchema = findKnownKind(kindName)?.schema.safeParse(data).success ?? true;
  return matchesSchema && hasValidTimes(data) && isWithinSizeLimit(data);
}
