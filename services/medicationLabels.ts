import type { TFunction } from 'i18next';

import type { DoseChange } from '@/domain/medications/doseChanges';
import type { Prescription, Recurrence } from '@/domain/medications/records';
import { isEveryDay, type CycleDay } from '@/domain/medications/recurrence';
import { addDays } from '@/domain/time';
import type { DateStyle, Formatter } from '@/utils/format';

type Dosing = Pick<Prescription, 'unit' | 'regimen'>;

export interface MedicationLabels {
  /** "mg" or "tablets". */
  getUnitName(unit: string, count?: number): string;
  /** "15 mg" or "1 tablet". */
  formatAmount(dose: { amount: number; unit: string }): string;
  /** `weekday` is 1 for Monday. */
  formatWeekday(weekday: number, style?: DateStyle): string;
  /** "15 mg at 08:00, 10 mg at 20:00", or "250 mg" for an as-needed medicine. */
  describeAmounts(schedule: Dosing, separator?: string): string;
  /** "Every day", "10 days on, 10 days off" or "As needed, up to 4 a day". */
  describeFrequency(schedule: Dosing): string;
  /** The amounts and the frequency. */
  describeSchedule(schedule: Dosing): string;
  /** "Day 4 of 10" or "Day 4 of 10 off". */
  describeCycleDay(cycleDay: CycleDay): string;
  /** "Deflazacort changed from 15 mg at 08:00 to 18 mg at 08:00". */
  describeDoseChange(change: DoseChange): string;
}

const REFERENCE_SUNDAY = '2023-12-31';

export function createMedicationLabels(t: TFunction, formatter: Formatter): MedicationLabels {
  const { formatDate, formatNumber, formatTime } = formatter;

  function getUnitName(unit: string, count = 2): string {
    return t(`doseUnits.${unit}`, { count, defaultValue: unit });
  }

  function formatAmount({ amount, unit }: { amount: number; unit: string }): string {
    return `${formatNumber(amount)} ${getUnitName(unit, amount)}`;
  }

  function formatWeekday(weekday: number, style: DateStyle = 'weekday'): string {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  function describeRecurrence(recurrence: Recurrence): string {
    switch (recurrence.type) {
      case 'weekdays':
        return isEveryDay(recurrence)
          ? t('schedules.everyDay')
          : t('schedules.onWeekdays', {
              weekdays: recurrence.weekdays.map((weekday) => formatWeekday(weekday)).join(', '),
            });
      case 'interval':
        return t('schedules.everyDays', { count: recurrence.dayCount });
      case 'cycle':
        return t('schedules.cycle', {
          on: t('schedules.days', { count: recurrence.onDayCount }),
          off: t('schedules.days', { count: recurrence.offDayCount }),
        });
    }
  }

  function describeAmounts({ regimen, unit }: Dosing, separator = ', '): string {
    if (regimen.type === 'asNeeded') return formatAmount({ amount: regimen.amount, unit });
    return regimen.times
      .map(({ time, amount }) =>
        t('schedules.amountAt', { amount: formatAmount({ amount, unit }), time: formatTime(time) }),
      )
      .join(separator);
  }

  function describeFrequency({ regimen }: Dosing): string {
    return regimen.type === 'asNeeded'
      ? t('schedules.asNeeded', { count: regimen.maxPerDay })
      : describeRecurrence(regimen.recurrence);
  }

  function describeSchedule(schedule: Dosing): string {
    return `${describeAmounts(schedule)} · ${describeFrequency(schedule)}`;
  }

  function describeDoseChange(change: DoseChange): string {
    const { medication, type, schedule, previousSchedule } = change;
    const hasSameFrequency =
      previousSchedule !== null &&
      describeFrequency(previousSchedule) === describeFrequency(schedule);
    const describe = hasSameFrequency ? describeAmounts : describeSchedule;
    const from = previousSchedule ? describe(previousSchedule) : '';
    const to = describe(schedule);
    // Only the anchor of an interval or a cycle differs.
    const key = from === to ? 'shifted' : type;
    return t(`schedules.changes.${key}`, { name: medication.name, from, to });
  }

  return {
    getUnitName,
    formatAmount,
    formatWeekday,
    describeAmounts,
    describeFrequency,
    describeSchedule,
    describeCycleDay: ({ isOn, day, dayCount }) =>
      t(isOn ? 'schedules.dayOn' : 'schedules.dayOff', { day, dayCount }),
    describeDoseChange,
  };
}
