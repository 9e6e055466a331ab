import { listDoseChanges, type DoseChange } from '@/domain/medications/doseChanges';
import { isVomited, type DoseLog } from '@/domain/medications/doses';
import { getStatus, type MedicationHistory } from '@/domain/medications/history';
import { addDays, type LocalDateTime } from '@/domain/time';
import { summarizeAdherence, summarizeAsNeededUse } from '@/domain/visitReport/doseSummary';
import { groupBy } from '@/utils/collections';
import { buildMarkup, type Markup } from '@/utils/markup';

import type { DocumentLabels } from '../documents/documentLabels';
import { listMedicineLines } from '../documents/medicineLines';

const MAX_VOMITED_DATE_COUNT = 6;
const LAST_DATE = '9999-12-31';

interface Column {
  title: string;
  widthPercent: number;
  isNumeric?: boolean;
}

type Cell = Markup | string;

function renderTable(columns: Column[], rows: Cell[][], emptyText: string): Markup {
  if (rows.length === 0) return buildMarkup`<p class="muted">${emptyText}</p>`;
  const headings = columns.map(
    ({ title, widthPercent, isNumeric }) =>
      buildMarkup`<th class="${isNumeric && 'numeric'}" style="width: ${widthPercent}%">${title}</th>`,
  );
  const renderCell = (cell: Cell, index: number): Markup =>
    buildMarkup`<td class="${columns[index]?.isNumeric && 'numeric'}">${cell}</td>`;
  return buildMarkup`<table class="data"><thead><tr>${headings}</tr></thead>
    <tbody>${rows.map((row) => buildMarkup`<tr>${row.map(renderCell)}</tr>`)}</tbody></table>`;
}

function renderName(name: string, remark: string | false): Markup {
  return buildMarkup`<b>${name}</b> ${remark && buildMarkup`<span class="muted">${remark}</span>`}`;
}

export function renderMedicines(
  histories: readonly MedicationHistory[],
  now: LocalDateTime,
  labels: DocumentLabels,
): Markup {
  const { t } = labels;
  const rows = listMedicineLines(histories, now, labels).map((line) => {
    const { name, form, isSteroid, instructions } = line.medication;
    const remarks = [t(`medicationForms.${form}`), isSteroid && t('reportPdf.steroid')];
    const cycleDay =
      line.cycleDay &&
      t('reportPdf.cycleOn', {
        cycleDay: line.cycleDay,
        date: labels.formatDate(now.date, 'short'),
      });
    return [
      renderName(name, remarks.filter(Boolean).join(', ')),
      line.amounts,
      buildMarkup`${line.frequency} <div class="muted">${cycleDay}</div>
        ${line.notices.map((notice) => buildMarkup`<div class="notice">${notice}</div>`)}`,
      buildMarkup`<span class="typed">${instructions}</span>`,
    ];
  });
  const columns = [
    { title: t('reportPdf.medicine'), widthPercent: 28 },
    { title: t('reportPdf.dose'), widthPercent: 21 },
    { title: t('reportPdf.when'), widthPercent: 25 },
    { title: t('reportPdf.instructions'), widthPercent: 26 },
  ];
  return buildMarkup`<h2>${t('reportPdf.medicinesOn', { date: labels.formatFullDate(now.date) })}</h2>
    ${renderTable(columns, rows, t('emergencyCard.noMedicines'))}`;
}

/** The charts mark a date with dose changes by its position in this list, counted from 1. */
export function listChangeDates(changes: readonly DoseChange[]): string[] {
  return [...new Set(changes.map(({ date }) => date))];
}

export function renderDoseChanges(changes: readonly DoseChange[], labels: DocumentLabels): Markup {
  const { t } = labels;
  const dates = listChangeDates(changes);
  const rows = changes.map((change, index) => {
    const isFirstOfDate = change.date !== changes[index - 1]?.date;
    return buildMarkup`<tr><td class="marker">${isFirstOfDate && dates.indexOf(change.date) + 1}</td>
      <td class="date">${isFirstOfDate && labels.formatFullDate(change.date)}</td>
      <td>${labels.describeDoseChange(change)}</td></tr>`;
  });
  return buildMarkup`<h2>${t('reportPdf.changes')}</h2>
    ${rows.length > 0 ? buildMarkup`<table class="data">${rows}</table>` : buildMarkup`<p class="muted">${t('reportPdf.noChanges')}</p>`}`;
}

/** Renders the later taper steps and end dates of active medicines. A step does not end a pause. */
export function renderPlannedChanges(
  histories: readonly MedicationHistory[],
  now: LocalDateTime,
  labels: DocumentLabels,
): Markup | false {
  const current = histories.filter((history) => getStatus(history, now) === 'active');
  const changes = listDoseChanges(current, { startDate: addDays(now.date, 1), endDate: LAST_DATE });
  const rows = changes.map(
    ({ date, type, medication, schedule }) =>
      buildMarkup`<tr><td class="date">${labels.formatFullDate(date)}</td><td><b>${medication.name}</b>:
        ${type === 'ended' ? labels.t('reportPdf.lastDay') : labels.describeSchedule(schedule)}</td></tr>`,
  );
  return (
    rows.length > 0 &&
    buildMarkup`<h2>${labels.t('reportPdf.plannedChanges')}</h2><table class="data">${rows}</table>`
  );
}

function renderVomitedDates(
  { doses, unscheduledDoses }: DoseLog,
  labels: DocumentLabels,
): Markup[] {
  const vomited = [
    ...doses.filter(isVomited),
    ...unscheduledDoses
      .filter(isVomited)
      .map(({ medication, mark }) => ({ medication, date: mark.localDate })),
  ];
  return [...groupBy(vomited, ({ medication }) => medication)].map(([{ name }, group]) => {
    const dates = [...new Set(group.map(({ date }) => date))].sort();
    const key = dates.length > MAX_VOMITED_DATE_COUNT ? 'latestVomitedOn' : 'vomitedOn';
    const latestDates = dates.slice(-MAX_VOMITED_DATE_COUNT).map(labels.formatFullDate);
    const text = labels.t(`reportPdf.${key}`, { name, dates: latestDates.join(', ') });
    return buildMarkup`<p class="small">${text}</p>`;
  });
}

export function renderAdherence(doseLog: DoseLog, now: number, labels: DocumentLabels): Markup {
  const { t, formatNumber, formatPercent } = labels;
  const countNames = ['scheduled', 'taken', 'vomited', 'skipped', 'unrecorded'] as const;
  const rows = summarizeAdherence(doseLog, now).map((summary) => [
    renderName(summary.medication.name, false),
    ...countNames.map((name) => formatNumber(summary[name])),
    buildMarkup`<b>${formatPercent(summary.percent / 100)}</b>`,
  ]);
  const columns = [
    { title: t('reportPdf.medicine'), widthPercent: 31 },
    ...[...countNames, 'adherence' as const].map((name) => ({
      title: t(`reportPdf.${name}`),
      widthPercent: 11.5,
      isNumeric: true,
    })),
  ];
  return buildMarkup`<h2>${t('reportPdf.scheduledDoses')}</h2>
    ${renderTable(columns, rows, t('reportPdf.noScheduledDoses'))}
    <p class="note muted small">${rows.length > 0 && t('reportPdf.adherenceNote')}</p>
    ${renderVomitedDates(doseLog, labels)}`;
}

export function renderAsNeededUse(doseLog: DoseLog, labels: DocumentLabels): Markup {
  const { t, formatNumber } = labels;
  const rows = summarizeAsNeededUse(doseLog).map((use) => {
    const remarks = [
      use.isExtra && t('reportPdf.extraDoses'),
      use.vomitedCount > 0 && t('reportPdf.vomitedCount', { count: use.vomitedCount }),
      use.overLimitDayCount > 0 && t('reportPdf.overLimit', { count: use.overLimitDayCount }),
    ];
    return [
      renderName(use.medication.name, remarks.filter(Boolean).join(', ')),
      ...[use.doseCount, use.dayCount, use.maxDailyCount].map((count) => formatNumber(count)),
      use.totals.map(labels.formatAmount).join(', '),
      use.lastDate ? labels.formatFullDate(use.lastDate) : '',
    ];
  });
  const columns = [
    { title: t('reportPdf.medicine'), widthPercent: 31 },
    { title: t('reportPdf.doses'), widthPercent: 11.5, isNumeric: true },
    { title: t('reportPdf.days'), widthPercent: 11.5, isNumeric: true },
    { title: t('reportPdf.mostInADay'), widthPercent: 15, isNumeric: true },
    { title: t('reportPdf.totalAmount'), widthPercent: 16, isNumeric: true },
    { title: t('reportPdf.lastUsed'), widthPercent: 15, isNumeric: true },
  ];
  return buildMarkup`<h2>${t('reportPdf.asNeeded')}</h2>
    ${renderTable(columns, rows, t('reportPdf.noAsNeeded'))}`;
}
