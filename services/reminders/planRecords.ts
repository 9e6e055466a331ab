import type { MedicationHistory } from '@/domain/medications/history';
import { doseEventKind, type DoseEvent } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import type { ReminderSettings } from '@/domain/reminders/settings';
import { DAY_MS, toLocalDateTime } from '@/domain/time';
import { listCheckInQuestions } from '@/domain/trackers/checkIn';
import type { RecordReader } from '@/storage/recordReader';

import { loadMedicationHistories } from '../medications';
import { listProfiles } from '../profiles';
import { listTrackerOverviews } from '../trackers';

/** Reaches the start of yesterday in every time zone. */
const MARK_LOOKBACK_MS = 3 * DAY_MS;

/** The part of the reminder plan's input that comes from the account's records. */
export interface PlanRecords {
  profiles: Profile[];
  histories: MedicationHistory[];
  marks: DoseEvent[];
  checkedInProfileIds: string[];
}

async function isCheckedIn(records: RecordReader, profile: Profile, now: number): Promise<boolean> {
  const today = toLocalDateTime(now, profile.timeZone).date;
  const questions = listCheckInQuestions(await listTrackerOverviews(records, profile.id), today);
  return questions.length > 0 && questions.every(({ answer }) => answer !== null);
}

export async function loadPlanRecords(
  records: RecordReader,
  { checkInTimes }: ReminderSettings,
  now: number,
): Promise<PlanRecords> {
  const profiles = await listProfiles(records);
  const startDate = toLocalDateTime(now - MARK_LOOKBACK_MS, 'UTC').date;
  const marks: DoseEvent[] = [];
  const checkedInProfileIds: string[] = [];
  for (const profile of profiles) {
    marks.push(...(await records.listRecords(doseEventKind, { profileId: profile.id, startDate })));
    if (checkInTimes[profile.id] && (await isCheckedIn(records, profile, now))) {
      checkedInProfileIds.push(profile.id);
    }
  }
  const histories = await loadMedicationHistories(records);
  return { profiles, histories, marks, checkedInProfileIds };
}
