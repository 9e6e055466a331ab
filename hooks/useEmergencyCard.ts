import { useCallback } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import {
  contactKind,
  emergencyCardKind,
  sickDayPlanKind,
  type CardDetails,
  type Contact,
} from '@/domain/emergency/records';
import { getSteroidStatus, type SteroidStatus } from '@/domain/emergency/steroidWarning';
import { DOSE_KINDS, MEDICATION_KINDS } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { entryKind, trackerKind } from '@/domain/trackers/records';
import { findCardDetails, listContacts, loadSickDayPlan } from '@/services/emergency/cardRecords';
import { loadEmergencyCard, type EmergencyCard } from '@/services/emergency/loadCard';
import { loadMedicationHistories } from '@/services/medications';
import type { RecordReader } from '@/storage/recordReader';

import { useRecordQuery, type Query } from './useRecordQuery';

const CARD_KINDS = [emergencyCardKind, sickDayPlanKind, contactKind];

export interface CardSetupState {
  details: CardDetails | null;
  steroidStatus: SteroidStatus;
}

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
    async (records: RecordReader) => {
      const details = await findCardDetails(records, id);
      const histories = await loadMedicationHistories(records, id);
      const now = toLocalDateTime(clock.getNow(), timeZone);
      return {
        details,
        steroidStatus: getSteroidStatus(histories, details?.steroids ?? null, now),
      };
    },
    [id, timeZone, clock],
  );
  return useRecordQuery(load, [emergencyCardKind, ...MEDICATION_KINDS]);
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
