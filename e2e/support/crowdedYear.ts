import {
  addMedicine,
  addScheduleStep,
  buildMorningMark,
  buildMorningRegimen,
  LABELS,
} from '@/__tests__/support/care';
import { addTracker } from '@/__tests__/support/trackers';
import { createRandom } from '@/dev/demo/demoFamily';
import { addDays, getRangeEndingOn, toInstant } from '@/domain/time';
import type { CatalogueKind } from '@/domain/trackers/catalogue';
import { buildEntryTime } from '@/domain/trackers/forms';
import { entryKind, UNABLE, type EntryValue } from '@/domain/trackers/records';
import { saveCardDetails, saveContact, saveSickDayPlan } from '@/services/emergency/cardRecords';
import { buildCardDocument } from '@/services/emergency/cardDocument';
import { loadEmergencyCard } from '@/services/emergency/loadCard';
import { listTrackers, saveCustomTracker } from '@/services/trackers';
import { loadMedicinesPage, loadVisitReport } from '@/services/visitReport/loadReport';
import { addQuestion } from '@/services/visitReport/questions';
import { buildMedicinesDocument, buildReportDocument } from '@/services/visitReport/reportDocument';
import { buildSave, type RecordWrite } from '@/storage/recordStore';

import type { Family } from './fixtures';

const TODAY = '2026-12-15';
const NOW = Date.parse(`${TODAY}T20:00:00+01:00`);
const YEAR = getRangeEndingOn(TODAY, 365);
const DATES = Array.from({ length: 365 }, (_, index) => addDays(YEAR.startDate, index));
const SENTENCE = 'Ring the neuromuscular team first and tell them exactly what happened and when. ';

export const LONG_FULL_NAME =
  'Maximilian-Alexander Bartholomew Wolfeschlegelsteinhausen-Featherstonehaugh III';
export const PLAN_ENDING = 'This is the last line of the plan.';

function buildText(length: number) {
  return SENTENCE.repeat(20).slice(0, length).trim();
}

async function addMedicines({ phone, patient }: Family) {
  const { startDate } = YEAR;
  const steroid = await addMedicine(phone, patient, {
    name: 'Deflazacort (Emflaza) oral suspension 22.75 mg/mL',
    instructions: 'With breakfast. Shake the bottle and mix with apple juice, never grapefruit.',
    startDate,
  });
  for (const [dayIndex, amount] of [
    [90, 18],
    [200, 21],
    [207, 24],
    [380, 21],
  ] as const) {
    await addScheduleStep(
      phone,
      steroid,
      addDays(startDate, dayIndex),
      buildMorningRegimen(amount),
    );
  }
  const scheduled = [steroid];
  const names = ['Lisinopril', 'Eplerenone', 'Givinostat (Duvyzat)', 'Omeprazole gastro-resistant'];
  for (const name of [
    ...names,
    'Colecalciferol-calciumcarbonat-Kautabletten-mit-Orangengeschmack',
  ]) {
    const regimen = buildMorningRegimen(2.5);
    scheduled.push(
      await addMedicine(phone, patient, { name, isSteroid: false, regimen, startDate }),
    );
  }
  const regimen = { type: 'asNeeded', amount: 250, maxPerDay: 4 } as const;
  const paracetamol = { name: 'Paracetamol', isSteroid: false, regimen, startDate };
  const asNeeded = await addMedicine(phone, patient, paracetamol);
  await addMedicine(phone, patient, {
    name: 'Hydrocortisone emergency injection',
    regimen: { type: 'asNeeded', amount: 100, maxPerDay: 1 },
    startDate,
  });

  const getRandom = createRandom(7);
  const marks = DATES.flatMap((date) => [
    ...scheduled.flatMap((history) => {
      const draw = date === TODAY ? 0.05 : getRandom();
      if (draw < 0.03) return [];
      const details = {
        status: draw < 0.045 ? 'skipped' : 'taken',
        isVomited: draw >= 0.045 && draw < 0.051,
      } as const;
      return [buildMorningMark(patient, history, date, details)];
    }),
    ...(getRandom() < 0.08 ? [buildMorningMark(patient, asNeeded, date)] : []),
  ]);
  await phone.account.records.commitWrites(marks);
}

async function addTrackers({ phone, patient }: Family) {
  const getRandom = createRandom(11);
  const writes: RecordWrite[] = [];
  function addEntries(
    trackerId: string,
    interval: number,
    getValue: (index: number) => EntryValue,
  ) {
    DATES.forEach((date, index) => {
      const isHoliday = interval === 1 && index > 230 && index < 255;
      if (index % interval !== interval - 1 || isHoliday) return;
      const time = buildEntryTime(
        toInstant({ date, time: '18:00' }, patient.timeZone),
        patient.timeZone,
      );
      const note = index === 359 ? buildText(500) : '';
      writes.push(
        buildSave(entryKind, {
          profileId: patient.id,
          trackerId,
          value: getValue(index),
          note,
          ...time,
        }),
      );
    });
  }
  const catalogue: [CatalogueKind, number, (index: number) => EntryValue][] = [
    ['fatigue', 1, (index) => Math.round(2 + index / 120 + 3 * getRandom())],
    ['pain', 1, () => Math.round(4 * getRandom() ** 2)],
    ['mood', 1, () => Math.round(5 + 4 * getRandom())],
    ['nightVentilation', 1, () => Math.round(12 + 6 * getRandom()) / 2],
    ['vitalCapacity', 120, (index) => Math.round(160 - index / 20) / 100],
    ['falls', 1, () => Math.floor(3 * getRandom() ** 5)],
    ['steps', 1, (index) => Math.round(6000 - 8 * index + 2500 * getRandom())],
    ['weight', 14, (index) => Math.round(270 + index / 9 + 5 * getRandom()) / 10],
    ['stretching', 1, () => getRandom() < 0.75],
    ['riseFromFloor', 90, (index) => (index > 300 ? UNABLE : Math.round(50 + index / 4) / 10)],
    ['northStar', 180, (index) => 26 - Math.round(index / 60)],
  ];
  for (const [kind, interval, getValue] of catalogue) {
    addEntries((await addTracker(phone, patient, kind)).id, interval, getValue);
  }
  const custom = {
    label: 'Wadenkrämpfenachdemschwimmunterrichtheut',
    valueType: 'text',
    unit: '',
  } as const;
  addEntries(await saveCustomTracker(phone.account, patient.id, custom), 40, () => buildText(90));
  await phone.account.records.commitWrites(writes);
}

async function addCardAndQuestions({ phone: { account }, patient }: Family) {
  await saveCardDetails(account, patient.id, {
    fullName: LONG_FULL_NAME,
    otherConditions: buildText(200),
    steroids: { answer: 'current', stopDate: null, confirmedDate: TODAY },
    allergies: 'Penicillin, cephalosporins, latex, peanuts and adhesive dressings (severe rash)',
    hasNoKnownAllergies: false,
    mobility: buildText(200),
    ventilation: buildText(200),
  });
  await saveSickDayPlan(account, patient.id, `${`${buildText(240)}\n`.repeat(6)}${PLAN_ENDING}`);
  for (let index = 0; index < 6; index++) {
    await saveContact(account, patient.id, {
      name: 'Professor Anneliese Featherstonehaugh-Cholmondeley',
      relationship: 'Paediatric neuromuscular consultant',
      phoneNumber: `+44 (0)20 7946 013${index}`,
    });
    await addQuestion(account, patient.id, buildText(index === 0 ? 300 : 90));
  }
}

/** Builds the three documents for a year of data, with names and texts near their limits. */
export async function buildCrowdedDocuments(family: Family) {
  const { patient, phone } = family;
  const { records } = phone.account;
  await addMedicines(family);
  await addTrackers(family);
  await addCardAndQuestions(family);
  const card = await loadEmergencyCard(records, patient, NOW);
  const report = await loadVisitReport(
    records,
    patient,
    YEAR,
    await listTrackers(records, patient.id),
  );
  return {
    card: buildCardDocument(card, { now: NOW, lastSyncedAt: NOW }, LABELS),
    report: buildReportDocument(report, NOW, LABELS),
    medicines: buildMedicinesDocument(await loadMedicinesPage(records, patient), NOW, LABELS),
  };
}
