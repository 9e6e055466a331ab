import { deletedSteroidKind, type CardDetails, type Contact } from '@/domain/emergency/records';
import { getSteroidStatus, type SteroidStatus } from '@/domain/emergency/steroidWarning';
import { getMarkKey } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import { doseEventKind, type DoseEvent } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { entryKind, type Entry, type Tracker } from '@/domain/trackers/records';
import type { RecordReader } from '@/storage/recordReader';

import { findLastTakenMark, loadMedicationHistories } from '../medications';
import { listTrackers } from '../trackers';
import { findCardDetails, listContacts, loadSickDayPlan } from './cardRecords';

export interface LastDose {
  mark: DoseEvent;
  /** Whether any mark of that dose says so: two phones may each have marked it. */
  isVomited: boolean;
}

export interface Weight {
  tracker: Tracker;
  entry: Entry;
}

export interface CardSetupState {
  /** `null` until the card is set up. */
  details: CardDetails | null;
  histories: MedicationHistory[];
  steroidStatus: SteroidStatus;
}

export interface EmergencyCard extends CardSetupState {
  profile: Profile;
  /** By medication id, for the steroids of the past year. */
  lastDoses: Map<string, LastDose>;
  weight: Weight | null;
  plan: string;
  contacts: Contact[];
}

async function findLastDose(records: RecordReader, medicationId: string): Promise<LastDose | null> {
  const mark = await findLastTakenMark(records, medicationId);
  if (!mark) return null;
  const marksOfDay = await records.listRecords(doseEventKind, {
    parentId: medicationId,
    startDate: mark.localDate,
    endDate: mark.localDate,
  });
  const marksOfDose = marksOfDay.filter((other) => getMarkKey(other) === getMarkKey(mark));
  return { mark, isVomited: marksOfDose.some(({ isVomited }) => isVomited) };
}

export async function findLatestWeight(
  records: RecordReader,
  profileId: string,
): Promise<Weight | null> {
  const trackers = (await listTrackers(records, profileId)).filter(({ kind }) => kind === 'weight');
  const trackerIds = trackers.map(({ id }) => id);
  const entries = await records.listLatestRecords(entryKind, trackerIds, 1);
  const [entry] = entries.sort((a, b) => b.recordedAt - a.recordedAt);
  const tracker = trackers.find(({ id }) => id === entry?.trackerId);
  return entry && tracker ? { tracker, entry } : null;
}

export async function loadCardSetupState(
  records: RecordReader,
  { id: profileId, timeZone }: Pick<Profile, 'id' | 'timeZone'>,
  now: number,
): Promise<CardSetupState> {
  const [details, histories, deletedSteroids] = await Promise.all([
    findCardDetails(records, profileId),
    loadMedicationHistories(records, profileId),
    records.listRecords(deletedSteroidKind, { profileId }),
  ]);
  const evidence = { histories, deletedSteroids, confirmation: details?.steroids ?? null };
  const steroidStatus = getSteroidStatus(evidence, toLocalDateTime(now, timeZone));
  return { details, histories, steroidStatus };
}

/** Reads only this phone's database, so it needs no connection and no session. */
export async function loadEmergencyCard(
  records: RecordReader,
  profile: Profile,
  now: number,
): Promise<EmergencyCard> {
  const [setupState, weight, plan, contacts] = await Promise.all([
    loadCardSetupState(records, profile, now),
    findLatestWeight(records, profile.id),
    loadSickDayPlan(records, profile.id),
    listContacts(records, profile.id),
  ]);
  const lastDoses = new Map<string, LastDose>();
  for (const { history } of setupState.steroidStatus.steroids) {
    const lastDose = await findLastDose(records, history.medication.id);
    if (lastDose) lastDoses.set(history.medication.id, lastDose);
  }
  return { ...setupState, profile, lastDoses, weight, plan, contacts };
}
