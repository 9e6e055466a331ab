import type { AccentName, IconName } from '@/constants/theme';

import type { NumberRule } from '../validation';
import type { TrackerData, ValueType } from './records';

export interface TrackerAppearance {
  icon: IconName;
  color: AccentName;
}

interface CatalogueItem extends TrackerAppearance {
  valueType: ValueType;
  unit?: string;
  min?: number;
  max?: number;
  step?: number;
}

const CATALOGUE_ITEMS = {
  fatigue: { valueType: 'scale0to10', icon: 'battery-half', color: 'orange' },
  pain: { valueType: 'scale0to10', icon: 'bandage', color: 'purple' },
  falls: { valueType: 'count', icon: 'accessibility', color: 'teal' },
  sleepQuality: { valueType: 'scale0to10', icon: 'moon', color: 'blue' },
  breathing: { valueType: 'scale0to10', icon: 'cloud', color: 'teal' },
  mood: { valueType: 'scale0to10', icon: 'happy', color: 'green' },
  weight: {
    valueType: 'number',
    unit: 'kg',
    min: 5,
    max: 250,
    step: 0.1,
    icon: 'scale',
    color: 'blue',
  },
  steps: { valueType: 'count', step: 100, icon: 'footsteps', color: 'green' },
  walkingDistance: {
    valueType: 'number',
    unit: 'm',
    min: 0,
    max: 100_000,
    step: 10,
    icon: 'walk',
    color: 'orange',
  },
} satisfies Record<string, CatalogueItem>;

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

function findCatalogueItem({ kind }: TrackerType): CatalogueItem | undefined {
  return isCatalogueKind(kind) ? CATALOGUE[kind] : undefined;
}

export function getTrackerAppearance(tracker: TrackerType): TrackerAppearance {
  const { icon, color } = findCatalogueItem(tracker) ?? CUSTOM_APPEARANCES[tracker.valueType];
  return { icon, color };
}

/** Returns the valid values of a scale, count or number tracker, and its step buttons' step. */
export function getNumberRule(tracker: TrackerType): NumberRule & { step: number } {
  if (tracker.valueType === 'scale0to10') return { isInteger: true, min: 0, max: 10, step: 1 };
  const item = findCatalogueItem(tracker);
  const isInteger = tracker.valueType === 'count';
  return {
    isInteger,
    min: item?.min ?? (isInteger ? 0 : -MAX_MAGNITUDE),
    max: item?.max ?? MAX_MAGNITUDE,
    step: item?.step ?? 1,
  };
}
