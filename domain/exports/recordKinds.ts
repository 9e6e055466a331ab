import {
  contactKind,
  deletedSteroidKind,
  emergencyCardKind,
  sickDayPlanKind,
} from '../emergency/records';
import {
  doseEventKind,
  medicationKind,
  scheduleKind,
  statusChangeKind,
  supplyCountKind,
} from '../medications/records';
import type { RecordKind } from '../records';
import { CUSTOM_TRACKER_KIND, entryKind, trackerKind } from '../trackers/records';
import { questionKind } from '../visitReport/questions';

type RecordData = Record<string, unknown>;

/** An import checks these kinds against their schemas. It copies any other kind as it is. */
const KNOWN_KINDS = [
  trackerKind,
  entryKind,
  medicationKind,
  scheduleKind,
  statusChangeKind,
  doseEventKind,
  supplyCountKind,
  emergencyCardKind,
  sickDayPlanKind,
  contactKind,
  deletedSteroidKind,
  questionKind,
] as unknown as RecordKind<object>[];

const KINDS_BY_NAME = new Map(KNOWN_KINDS.map((kind) => [kind.name, kind]));

export function findKnownKind(kindName: string): RecordKind<object> | undefined {
  return KINDS_BY_NAME.get(kindName);
}

/**
 * Returns the label from which the app derives the id of a record that exists only once, or `null`.
 * An import derives the same id, and so finds the record that the profile already has.
 */
export function getIdLabel(kindName: string, profileId: string, data: RecordData): string | null {
  switch (kindName) {
    case trackerKind.name:
      return data.kind === CUSTOM_TRACKER_KIND ? null : `${kindName}/${profileId}/${data.kind}`;
    case supplyCountKind.name:
      return `${kindName}/${data.medicationId}`;
    case emergencyCardKind.name:
    case sickDayPlanKind.name:
      return `${kindName}/${profileId}`;
    default:
      return null;
  }
}
