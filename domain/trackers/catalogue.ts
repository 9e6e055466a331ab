import type { AccentName, IconName } from '@/constants/theme';

import type { NumberRule } from '../validation';
import type { Tracker, TrackerData, ValueType } from './records';

export const CATALOGUE_GROUPS = ['everyday', 'care', 'clinic'] as const;
export type CatalogueGroup = (typeof CATALOGUE_GROUPS)[number];

export interface TrackerAppearance {
  icon: IconName;
  color: AccentName;
}

interface CatalogueItem extends TrackerAppearance {
  valueType: ValueType;
  unit?: string;
  /** `min` and `max` catch typing errors. They are not clinical thresholds. */
  min?: number;
  max?: number;
  step?: number;
  isInteger?: boolean;
  /** Accepts UNABLE in place of a number. */
  isTimedTest?: boolean;
}

function defineMeasurement(
  unit: string,
  [min, max, step]: [min: number, max: number, step: number],
  details: TrackerAppearance & Pick<CatalogueItem, 'isInteger' | 'isTimedTest'>,
): CatalogueItem {
  return { valueType: 'number', unit, min, max, step, ...details };
}

const ITEMS_BY_GROUP = {
  everyday: {
    fatigue: { valueType: 'scale0to10', icon: 'battery-half', color: 'orange' },
    pain: { valueType: 'scale0to10', icon: 'bandage', color: 'purple' },
    falls: { valueType: 'count', icon: 'accessibility', color: 'teal' },
    sleepQuality: { valueType: 'scale0to10', icon: 'moon', color: 'blue' },
    breathing: { valueType: 'scale0to10', icon: 'cloud', color: 'teal' },
    mood: { valueType: 'scale0to10', icon: 'happy', color: 'green' },
    weight: defineMeasurement('kg', [5, 250, 0.1], { icon: 'scale', color: 'blue' }),
    steps: { valueType: 'count', step: 100, icon: 'footsteps', color: 'green' },
    walkingDistance: defineMeasurement('m', [0, 100_000, 10], { icon: 'walk', color: 'orange' }),
  },
  care: {
    stretching: { valueType: 'boolean', icon: 'move', color: 'purple' },
    nightSplints: { valueType: 'boolean', icon: 'bed', color: 'blue' },
    nightVentilation: defineMeasurement('h', [0, 24, 0.5], { icon: 'cloudy-night', color: 'teal' }),
  },
  clinic: {
    northStar: defineMeasurement('points', [0, 34, 1], {
      icon: 'star',
      color: 'purple',
      isInteger: true,
    }),
    riseFromFloor: defineMeasurement('s', [0.5, 180, 0.1], {
      icon: 'stopwatch',
      color: 'orange',
      isTimedTest: true,
    }),
    tenMetreWalk: defineMeasurement('s', [1, 180, 0.1], {
      icon: 'timer',
      color: 'orange',
      isTimedTest: true,
    }),
    sixMinuteWalk: defineMeasurement('m', [1, 1000, 5], {
      icon: 'trail-sign',
      color: 'green',
      isTimedTest: true,
    }),
    vitalCapacity: defineMeasurement('L', [0.05, 8, 0.05], { icon: 'balloon', color: 'teal' }),
    vitalCapacityPercent: defineMeasurement('%', [1, 160, 1], { icon: 'pie-chart', color: 'teal' }),
    peakCoughFlow: defineMeasurement('L/min', [10, 1000, 10], {
      icon: 'speedometer',
      color: 'teal',
    }),
    oxygenSaturation: defineMeasurement('%', [50, 100, 1], { icon: 'water', color: 'blue' }),
    ejectionFraction: defineMeasurement('%', [5, 90, 1], { icon: 'heart', color: 'purple' }),
    height: defineMeasurement('cm', [40, 230, 0.5], { icon: 'resize', color: 'green' }),
  },
} satisfies Record<CatalogueGroup, Record<string, CatalogueItem>>;

const CATALOGUE_ITEMS = {
  ...ITEMS_BY_GROUP.everyday,
  ...ITEMS_BY_GROUP.care,
  ...ITEMS_BY_GROUP.clinic,
};

export type CatalogueKind = keyof typeof CATALOGUE_ITEMS;
export const CATALOGUE: Record<CatalogueKind, CatalogueItem> = CATALOGUE_ITEMS;
export const CATALOGUE_KINDS = Object.keys(CATALOGUE) as CatalogueKind[];

const CUSTOM_APPEARANCES: Record<ValueType, TrackerAppearance> = {
  scale0to10: { icon: 'speedometer', color: 'orange' },
  count: { icon: 'add-circle', color: 'teal' },
  number: { icon: 'analytics', color: 'blue' },
  boolean: { icon: 'checkmark-circle', color: 'green' },
  text: { icon: 'document-text', color: 'purple' },
};

const MAX_MAGNITUDE = 1_000_000;

type TrackerType = Pick<TrackerData, 'kind' | 'valueType'>;

export function isCatalogueKind(kind: string): kind is CatalogueKind {
  return CATALOGUE_KINDS.includes(kind as CatalogueKind);
}

export function listCatalogueKinds(group: CatalogueGroup): CatalogueKind[] {
  return Object.keys(ITEMS_BY_GROUP[group]) as CatalogueKind[];
}

function findCatalogueItem({ kind }: TrackerType): CatalogueItem | undefined {
  return isCatalogueKind(kind) ? CATALOGUE[kind] : undefined;
}

export function getTrackerAppearance(tracker: TrackerType): TrackerAppearance {
  const { icon, color } = findCatalogueItem(tracker) ?? CUSTOM_APPEARANCES[tracker.valueType];
  return { icon, color };
}

export function isClinicMeasurement({ kind }: TrackerType): boolean {
  return isCatalogueKind(kind) && kind in ITEMS_BY_GROUP.clinic;
}

export function isTimedTest(tracker: TrackerType): boolean {
  return findCatalogueItem(tracker)?.isTimedTest ?? false;
}

/** Returns whether the daily check-in asks for `tracker`: the family's choice, or the default. */
export function isDailyTracker(tracker: TrackerData): boolean {
  const isDailyByDefault = isCatalogueKind(tracker.kind)
    ? !isClinicMeasurement(tracker) && tracker.kind !== 'weight'
    : tracker.valueType !== 'number' && tracker.valueType !== 'text';
  return tracker.isDaily ?? isDailyByDefault;
}

/** Returns the valid values of a scale, count or number tracker, and its step buttons' step. */
export function getNumberRule(tracker: TrackerType): NumberRule & { step: number } {
  if (tracker.valueType === 'scale0to10') return { isInteger: true, min: 0, max: 10, step: 1 };
  const item = findCatalogueItem(tracker);
  const isInteger = item?.isInteger ?? tracker.valueType === 'count';
  return {
    isInteger,
    min: item?.min ?? (isInteger ? 0 : -MAX_MAGNITUDE),
    max: item?.max ?? MAX_MAGNITUDE,
    step: item?.step ?? 1,
  };
}

function getCatalogueIndex({ kind }: TrackerType): number {
  return isCatalogueKind(kind) ? CATALOGUE_KINDS.indexOf(kind) : CATALOGUE_KINDS.length;
}

/** Orders by creation time, then as in the catalogue, then custom trackers by name. */
export function compareTrackers(a: Tracker, b: Tracker): number {
  return (
    a.createdAt - b.createdAt ||
    getCatalogueIndex(a) - getCatalogueIndex(b) ||
    a.label.localeCompare(b.label) ||
    a.id.localeCompare(b.id)
  );
}
