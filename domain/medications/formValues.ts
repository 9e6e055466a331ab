import { formatNumberForInput } from '../numbers';
import { addDays, type LocalDate, type LocalTime } from '../time';
import type { MedicationDetails, MedicationFormInput } from './medicationForm';
import type { Prescription, Regimen } from './records';
import { getCycleDay, getPeriodIndex, isEveryDay } from './recurrence';

export function buildEmptyFormInput(today: LocalDate): MedicationFormInput {
  return {
    name: '',
    isSteroid: null,
    form: 'tablet',
    instructions: '',
    unit: 'mg',
    type: 'scheduled',
    times: [{ time: '08:00', amount: '' }],
    maxPerDay: '',
    frequency: 'daily',
    weekdays: [],
    intervalDayCount: '2',
    nextDoseDate: today,
    onDayCount: '10',
    offDayCount: '10',
    cyclePhase: 'on',
    cycleDay: '',
    cycleDate: today,
    startDate: today,
    endDate: null,
    keepsLaterSteps: null,
  };
}

function buildRecurrenceInput(
  regimen: Extract<Regimen, { type: 'scheduled' }>,
  today: LocalDate,
): Partial<MedicationFormInput> {
  const { recurrence } = regimen;
  switch (recurrence.type) {
    case 'weekdays':
      return isEveryDay(recurrence) ? {} : { frequency: 'weekdays', weekdays: recurrence.weekdays };
    case 'interval': {
      const { anchorDate, dayCount } = recurrence;
      const daysUntilDose = getPeriodIndex(today, dayCount, anchorDate);
      return {
        frequency: 'interval',
        intervalDayCount: String(dayCount),
        nextDoseDate: addDays(today, daysUntilDose),
      };
    }
    case 'cycle': {
      const cycleDay = getCycleDay(regimen, today);
      return {
        frequency: 'cycle',
        onDayCount: String(recurrence.onDayCount),
        offDayCount: String(recurrence.offDayCount),
        cyclePhase: cycleDay?.isOn ? 'on' : 'off',
        cycleDay: String(cycleDay?.day),
      };
    }
  }
}

/** Returns the form's values for an existing medication. */
export function buildFormInput(
  { name, form, instructions, isSteroid }: MedicationDetails,
  { startDate, endDate, unit, regimen }: Prescription,
  today: LocalDate,
  decimalSeparator: string,
): MedicationFormInput {
  const formatAmount = (amount: number): string => formatNumberForInput(amount, decimalSeparator);
  const regimenInput =
    regimen.type === 'asNeeded'
      ? {
          times: [{ time: '08:00', amount: formatAmount(regimen.amount) }],
          maxPerDay: String(regimen.maxPerDay),
        }
      : {
          times: regimen.times.map(({ time, amount }) => ({ time, amount: formatAmount(amount) })),
          ...buildRecurrenceInput(regimen, today),
        };
  return {
    ...buildEmptyFormInput(today),
    ...{ name, form, instructions, isSteroid, unit, startDate, endDate, type: regimen.type },
    ...regimenInput,
  };
}

const COMMON_TIMES = ['08:00', '20:00', '12:00', '16:00'];

/** Returns a common time that is not among `usedTimes`, for a new row of the form. */
export function suggestNextTime(usedTimes: readonly LocalTime[]): LocalTime {
  return COMMON_TIMES.find((time) => !usedTimes.includes(time)) ?? '22:00';
}
