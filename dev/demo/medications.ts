import { generateId } from '@/crypto/random';
import { listScheduledDoses, MISSED_AFTER_MS } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import type { MedicationDetails } from '@/domain/medications/medicationForm';
import {
  medicationKind,
  scheduleKind,
  supplyCountKind,
  type Prescription,
  type Recurrence,
  type Regimen,
} from '@/domain/medications/records';
import { EVERY_DAY } from '@/domain/medications/recurrence';
import { addSchedules, buildEditedSchedules } from '@/domain/medications/scheduleEdits';
import { addDays, MINUTE_MS, toInstant, type LocalTime } from '@/domain/time';
import { buildMarkWrite } from '@/services/doseMarks';
import { buildNewHistory } from '@/services/medicationChanges';
import { buildSave, type RecordWrite } from '@/storage/recordStore';

import { createRandom, type DemoFamily } from './demoFamily';

/** The amounts are fictional, and no guide to a real dose. */
interface DemoMedication {
  details: Pick<MedicationDetails, 'name' | 'form'> & Partial<MedicationDetails>;
  unit: string;
  /** Each regimen with its first day, in days from today. */
  steps: [[number, Regimen], ...[number, Regimen][]];
  endOffset?: number;
}

function buildRegimen(amounts: Record<LocalTime, number>, recurrence = EVERY_DAY): Regimen {
  const times = Object.entries(amounts).map(([time, amount]) => ({ time, amount }));
  return { type: 'scheduled', times, recurrence };
}

function listDemoMedications({ today }: DemoFamily): DemoMedication[] {
  const anchorDate = addDays(today, -3);
  const cycle: Recurrence = { type: 'cycle', onDayCount: 10, offDayCount: 10, anchorDate };
  return [
    {
      details: {
        name: 'Prednisolone',
        form: 'tablet',
        isSteroid: true,
        instructions: 'With breakfast',
      },
      unit: 'mg',
      steps: [
        [-123, buildRegimen({ '08:00': 20 }, cycle)],
        [-23, buildRegimen({ '08:00': 22.5 }, cycle)],
      ],
    },
    {
      details: { name: 'Vitamin D3', form: 'liquid' },
      unit: 'IU',
      steps: [[-120, buildRegimen({ '08:00': 1000 })]],
    },
    {
      details: { name: 'Lisinopril', form: 'tablet' },
      unit: 'mg',
      steps: [
        [-60, buildRegimen({ '19:30': 2.5 })],
        [9, buildRegimen({ '19:30': 5 })],
      ],
    },
    {
      details: { name: 'Paracetamol', form: 'liquid', instructions: 'At least 4 hours apart' },
      unit: 'mg',
      steps: [[-120, { type: 'asNeeded', amount: 360, maxPerDay: 4 }]],
    },
    {
      details: { name: 'Omeprazole', form: 'capsule' },
      unit: 'mg',
      steps: [[-90, buildRegimen({ '07:30': 10 })]],
      endOffset: -63,
    },
  ];
}

function buildDemoHistory({ patient, today }: DemoFamily, demo: DemoMedication): MedicationHistory {
  const { unit, endOffset } = demo;
  const endDate = endOffset === undefined ? null : addDays(today, endOffset);
  const [first, ...later] = demo.steps.map(([offset, regimen]) => ({
    startDate: addDays(today, offset),
    endDate,
    unit,
    regimen,
  })) as [Prescription, ...Prescription[]];
  const now = toInstant({ date: first.startDate, time: '07:00' }, patient.timeZone);
  const details = { isSteroid: false, instructions: '', ...demo.details };
  return later.reduce(
    (history, prescription) => {
      const edit = {
        prescription,
        base: history.timeline[0],
        isCorrection: false,
        keepsLaterSteps: true,
      };
      const context = { today: first.startDate, now, generateId };
      return addSchedules(history, buildEditedSchedules(history, edit, context));
    },
    buildNewHistory(patient, details, first, now),
  );
}

function buildMarks(family: DemoFamily, history: MedicationHistory, seed: number): RecordWrite[] {
  const { phone, parent, patient, today } = family;
  const { medication, timeline } = history;
  const { regimen, unit } = timeline[0];
  const context = { profile: patient, markedBy: parent.displayName };
  if (regimen.type === 'asNeeded') {
    return [-41, -40, -12, -1].map((offset) => {
      const actedAt = toInstant({ date: addDays(today, offset), time: '16:40' }, patient.timeZone);
      const subject = { medication, amount: regimen.amount, unit };
      return buildMarkWrite(context, subject, { status: 'taken', actedAt, note: 'Aching legs' });
    });
  }
  const getRandom = createRandom(seed);
  const range = { startDate: medication.addedDate, endDate: today };
  return listScheduledDoses(history, range, patient.timeZone)
    .filter(({ dueAt }) => dueAt + MISSED_AFTER_MS < phone.adapters.clock.getNow())
    .flatMap((dose) => {
      const chance = medication.isSteroid || dose.date === today ? 1 : getRandom();
      if (chance < 0.04) return [];
      const actedAt = dose.dueAt + Math.floor(getRandom() * 20) * MINUTE_MS;
      return buildMarkWrite(context, dose, {
        status: chance < 0.08 ? 'skipped' : 'taken',
        actedAt,
      });
    });
}

export async function seedMedications(family: DemoFamily): Promise<void> {
  const { phone, patient, today } = family;
  const histories = listDemoMedications(family).map((demo) => buildDemoHistory(family, demo));
  const countDate = addDays(today, -4);
  const writes = histories.flatMap((history, index) => [
    buildSave(medicationKind, history.medication),
    ...history.schedules.map((schedule) => buildSave(scheduleKind, schedule)),
    ...buildMarks(family, history, 20_270_111 * (index + 1)),
  ]);
  const supplyWrites = histories
    .filter(({ medication }) => medication.isSteroid)
    .map(({ medication }) =>
      buildSave(supplyCountKind, {
        profileId: patient.id,
        medicationId: medication.id,
        quantity: 112,
        amountPerItem: 5,
        unit: 'mg',
        countedAt: toInstant({ date: countDate, time: '18:00' }, patient.timeZone),
        localDate: countDate,
      }),
    );
  await phone.account.records.commitWrites([...writes, ...supplyWrites]);
}
