import { addDays, toInstant, type LocalDate, type LocalTime } from '@/domain/time';
import type { CatalogueKind } from '@/domain/trackers/catalogue';
import { buildEntryTime } from '@/domain/trackers/forms';
import { entryKind, trackerKind, UNABLE, type EntryValue } from '@/domain/trackers/records';
import { i18n } from '@/locales';
import { enableCatalogueTracker, saveCustomTracker } from '@/services/trackers';
import { buildSave, buildUpdate, type RecordWrite } from '@/storage/recordStore';

import { createRandom, type DemoFamily } from './demoFamily';

const DAY_COUNT = 365;
const TIRED_NOTES = ['Long school day', 'Swimming in the afternoon', 'Birthday party', 'Physio'];
/** How many days ago each clinic visit was, and the results of those visits. */
const VISIT_DAYS_AGO = [1130, 945, 765, 580, 395, 215, 33];
const VISIT_RESULTS: [CatalogueKind, EntryValue[]][] = [
  ['northStar', [24, 26, 26, 25, 23, 21, 19]],
  ['riseFromFloor', [4.1, 3.9, 4.4, 5.6, 7.8, 12.4, UNABLE]],
  ['vitalCapacityPercent', [96, 98, 95, 97, 94, 93, 92]],
];

function clampScale(value: number): number {
  return Math.min(10, Math.max(0, Math.round(value)));
}

export async function seedTrackers({ phone, patient, today }: DemoFamily): Promise<void> {
  const { account } = phone;
  const getRandom = createRandom(20_270_110);
  const getNoise = (): number => getRandom() + getRandom() - 1;
  const addTracker = (kind: CatalogueKind): Promise<string> =>
    enableCatalogueTracker(account, patient.id, kind, i18n.t(`catalogue.${kind}.name`));
  const trackerIds = {
    fatigue: await addTracker('fatigue'),
    sleepQuality: await addTracker('sleepQuality'),
    falls: await addTracker('falls'),
    weight: await addTracker('weight'),
    mood: await addTracker('mood'),
    stretching: await addTracker('stretching'),
    swimming: await saveCustomTracker(account, patient.id, {
      label: 'Swimming',
      valueType: 'boolean',
      unit: '',
    }),
  };

  const writes: RecordWrite[] = [
    buildUpdate(
      trackerKind,
      { id: trackerIds.swimming, profileId: patient.id },
      { isDaily: false },
    ),
  ];
  function addEntryOn(
    date: LocalDate,
    trackerId: string,
    time: LocalTime,
    value: EntryValue,
    note = '',
  ): void {
    const recordedAt = toInstant({ date, time }, patient.timeZone);
    if (recordedAt > account.adapters.clock.getNow()) return;
    const entryTime = buildEntryTime(recordedAt, patient.timeZone);
    writes.push(
      buildSave(entryKind, { profileId: patient.id, trackerId, value, note, ...entryTime }),
    );
  }

  for (const [kind, results] of VISIT_RESULTS) {
    const trackerId = await addTracker(kind);
    results.forEach((value, index) =>
      addEntryOn(addDays(today, -(VISIT_DAYS_AGO[index] ?? 0)), trackerId, '10:30', value),
    );
  }

  let sleepTrend = 0;
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = addDays(today, dayIndex + 1 - DAY_COUNT);
    const addEntry = (trackerId: string, time: LocalTime, value: EntryValue, note = ''): void =>
      addEntryOn(date, trackerId, time, value, note);

    if (dayIndex % 7 === 0) {
      addEntry(
        trackerIds.weight,
        '07:30',
        Number((27.4 + dayIndex / 110 + getNoise() * 0.3).toFixed(1)),
      );
      const hasSwum = getRandom() < 0.8;
      addEntry(
        trackerIds.swimming,
        '16:30',
        hasSwum,
        hasSwum ? 'With his sister' : 'The pool was closed',
      );
    }
    // Today stays open, so that the demo has a check-in to do.
    if (date === today || getRandom() < 0.06) continue;
    sleepTrend = 0.75 * sleepTrend + 1.6 * getNoise();
    const fatigue = clampScale(4.2 - 0.8 * sleepTrend + 1.8 * getNoise());
    const note = fatigue >= 6 ? TIRED_NOTES[dayIndex % TIRED_NOTES.length] : '';
    addEntry(trackerIds.sleepQuality, '07:15', clampScale(6.8 + sleepTrend));
    addEntry(trackerIds.fatigue, '18:30', fatigue, note);
    if (dayIndex % 5 === 2) addEntry(trackerIds.fatigue, '12:30', clampScale(fatigue - 2));
    addEntry(trackerIds.mood, '19:00', clampScale(9 - 0.4 * fatigue + 1.5 * getNoise()));
    addEntry(trackerIds.stretching, '19:30', getRandom() < 0.85);
    addEntry(trackerIds.falls, '19:05', Math.floor(getRandom() ** 4 * (1 + fatigue / 2.5)));
  }
  await account.records.commitWrites(writes);
}
