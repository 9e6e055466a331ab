import { useCallback } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import {
  contactKind,
  deletedSteroidKind,
  emergencyCardKind,
  sickDayPlanKind,
  type Contact,
} from '@/domain/emergency/records';
import { DOSE_KINDS, MEDICATION_KINDS } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { entryKind, trackerKind } from '@/domain/trackers/records';
import { listContacts, loadSickDayPlan } from '@/services/emergency/cardRecords';
import {
  loadCardSetupState,
  loadEmergencyCard,
  type CardSetupState,
  type EmergencyCard,
} from '@/services/emergency/loadCard';
import type { RecordReader } from '@/storage/recordReader';

import { useRecordQuery, type Query } from './useRecordQuery';

const CARD_KINDS = [emergencyCardKind, deletedSteroidKind, sickDayPlanKind, contactKind];

export function useEmergencyCard(profile: Profile): Query<EmergencyCard> {
  const { clock } = useAdapters();
  const load = useCallback(
    (records: RecordReader) => loadEmergencyCard(records, profile, clock.getNow()),
    [profile, clock],
  );
  return useRecordQuery(load, [...CARD_KINDS, ...DOSE_KINDS, trackerKind, entryKind]);
}

export function useCardSetupState({ id, timeZone }: Profile): Query<CardSetupState> {
  const { clock } = useAdapters();
  const load = useCallback(
    (records: RecordReader) => loadCardSetupState(records, { id, timeZone }, clock.getNow()),
    [id, timeZone, clock],
  );
  return useRecordQuery(load, [emergencyCardKind, deletedSteroidKind, ...MEDICATION_KINDS]);
}

export function useSickDayPlan(profileId: string): Query<{ plan: string; contacts: Contact[] }> {
  const load = useCallback(
    async (records: RecordReader) => ({
      plan: await loadSickDayPlan(records, profileId),
      contacts: await listContacts(records, profileId),
    }),
    [profileId],
  );
  return useRecordQuery(load, [sickDayPlanKind, contactKind]);
}
