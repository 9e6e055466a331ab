import { useCallback } from 'react';

import { contactKind, sickDayPlanKind, type Contact } from '@/domain/emergency/records';
import { listContacts, loadSickDayPlan } from '@/services/emergency/cardRecords';
import type { RecordReader } from '@/storage/recordReader';

import { useRecordQuery, type Query } from './useRecordQuery';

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
