import { z } from 'zod';

import { calculateSum, groupBy } from '@/utils/collections';

import { addDays, countDaysBetween, toLocalDateTime } from '../time';
import { buildNumberSchema } from '../validation';
import {
  compareMarks,
  findDecidingMark,
  getDoseKey,
  getMarkKey,
  iterateScheduledDoses,
  MISSED_AFTER_MS,
} from './doses';
import { getNearestSchedule, getStatus, type MedicationHistory } from './history';
import { amountSchema } from './medicationForm';
import type { DoseEvent, MedicationForm, SupplyCount } from './records';

const REFILL_NOTICE_DAY_COUNT = 7;
const MAX_FORECAST_DAY_COUNT = 365;
const MAX_QUANTITY = 100_000;
/** Absorbs floating-point error, as in 0.3 - 3 × 0.1. */
const TOLERANCE = 1e-6;

/** Dose units that are counted as they are, with no strength to convert by. */
const COUNTABLE_UNITS = ['mL', 'tablets', 'sachets', 'puffs', 'g'];

const ITEM_UNITS: Record<MedicationForm, string> = {
  tablet: 'tablets',
  capsule: 'capsules',
  liquid: 'mL',
  powder: 'sachets',
  injection: 'vials',
  infusion: 'vials',
  inhaler: 'puffs',
  other: 'items',
};

export interface Supply {
  count: SupplyCount;
  /** In the count's items. Never below 0. */
  remaining: number;
  /** The days until the first dose that it does not cover. `null` if no such dose is in sight. */
  daysLeft: number | null;
  /** `recount` means that doses are in another unit than the count, so nothing can be computed. */
  state: 'enough' | 'low' | 'recount';
}

export const supplyFormSchema = z.object({
  quantity: buildNumberSchema({ isInteger: false, min: 0, max: MAX_QUANTITY }),
  amountPerItem: amountSchema,
});

export type SupplyDetails = z.output<typeof supplyFormSchema>;

/** Returns the unit that a supply is counted in, for doses that are measured in `doseUnit`. */
export function getItemUnit(form: MedicationForm, doseUnit: string): string {
  return COUNTABLE_UNITS.includes(doseUnit) ? doseUnit : ITEM_UNITS[form];
}

/** Returns one mark for each dose that was taken after `count`, however many phones marked it. */
function listUsedMarks(count: SupplyCount, marks: readonly DoseEvent[]): DoseEvent[] {
  return [...groupBy([...marks].sort(compareMarks), getMarkKey).values()]
    .flatMap((doseMarks) => findDecidingMark(doseMarks) ?? [])
    .filter(({ status, actedAt }) => status === 'taken' && actedAt > count.countedAt);
}

interface SupplyInput {
  history: MedicationHistory;
  count: SupplyCount;
  /** The medication's marks since shortly before the count. */
  marks: readonly DoseEvent[];
  timeZone: string;
  now: number;
}

function forecastDaysLeft(input: SupplyInput, availableAmount: number): number | null {
  const { history, count, marks, timeZone, now } = input;
  const today = toLocalDateTime(now, timeZone).date;
  const markedKeys = new Set(marks.map(getMarkKey));
  const endDate = addDays(today, MAX_FORECAST_DAY_COUNT);
  let amountLeft = availableAmount;
  for (const dose of iterateScheduledDoses(history, timeZone, addDays(today, -1), endDate)) {
    if (dose.dueAt + MISSED_AFTER_MS <= now || markedKeys.has(getDoseKey(dose))) continue;
    amountLeft -= dose.amount;
    if (amountLeft < -TOLERANCE || dose.unit !== count.unit) {
      return Math.max(countDaysBetween(today, dose.date), 0);
    }
  }
  return null;
}

export function calculateSupply(input: SupplyInput): Supply {
  const { history, count, marks, timeZone, now } = input;
  const localNow = toLocalDateTime(now, timeZone);
  const { unit, regimen } = getNearestSchedule(history, localNow.date);
  const usedMarks = listUsedMarks(count, marks);
  const usedAmount = calculateSum(usedMarks.map(({ amount }) => amount));
  const availableAmount = Math.max(count.quantity * count.amountPerItem - usedAmount, 0);
  const remaining = availableAmount / count.amountPerItem;
  if (unit !== count.unit || usedMarks.some((mark) => mark.unit !== count.unit)) {
    return { count, remaining, daysLeft: null, state: 'recount' };
  }

  const isActive = getStatus(history, localNow) === 'active';
  const daysLeft = isActive ? forecastDaysLeft(input, availableAmount) : null;
  const isLow =
    regimen.type === 'asNeeded'
      ? availableAmount < regimen.amount * regimen.maxPerDay - TOLERANCE
      : daysLeft !== null && daysLeft <= REFILL_NOTICE_DAY_COUNT;
  return { count, remaining, daysLeft, state: isActive && isLow ? 'low' : 'enough' };
}
