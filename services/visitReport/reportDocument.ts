import { listDoseChanges } from '@/domain/medications/doseChanges';
import { getStatus } from '@/domain/medications/history';
import { toLocalDateTime, type LocalDate } from '@/domain/time';
import { formatDateRange } from '@/domain/trackers/labels';
import type { Question } from '@/domain/visitReport/questions';
import { buildMarkup, type Markup } from '@/utils/markup';

import { renderContact } from '../documents/contactMarkup';
import type { DocumentLabels } from '../documents/documentLabels';
import { PRINT_THEME, type PdfDocument } from '../documents/pdfDocument';
import type { MedicinesPage, ReportSubject, VisitReport } from './loadReport';
import {
  listChangeDates,
  renderAdherence,
  renderAsNeededUse,
  renderDoseChanges,
  renderMedicines,
  renderPlannedChanges,
} from './medicineSections';
import { renderTrackers } from './trackerSections';

const { colors } = PRINT_THEME;

const STYLE = `
  header { border-top: 6px solid ${colors.accent}; padding-top: 0.7em; }
  .kicker { color: ${colors.accent}; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  h1 { margin: 0.1em 0; font-size: 2em; line-height: 1.15; }
  h2 { margin: 1.2em 0 0.3em; font-size: 1.25em; color: ${colors.accent}; }
  h3 { font-size: 1.1em; }
  .data th { font-size: 0.85em; color: ${colors.secondaryText}; vertical-align: bottom;
    border-bottom: 1px solid ${colors.secondaryText}; }
  .data th, .data td { padding: 0.25em 0.8em 0.25em 0; }
  .data td { border-bottom: 1px solid ${colors.border}; }
  .data .numeric { padding-right: 0; padding-left: 0.3em; text-align: right; }
  .marker { width: 2.2em; color: ${colors.secondaryText}; font-weight: 700; }
  .date { width: 8em; }
  .notice { color: ${colors.warning}; font-weight: 700; }
  .note { margin-top: 0.4em; }
  .trackers td { padding: 0.6em 1em 0.6em 0; border-bottom: 1px solid ${colors.border}; }
  svg { display: block; width: 100%; height: 10.4em; }
  .figures { display: flex; margin: 0.5em 0 0.2em; }
  .figures div { width: 25%; }
  ol { padding-left: 2em; }
  li { padding: 0.3em 0; border-bottom: 1px solid ${colors.border}; }
  footer { margin-top: 1.2em; }`;

// Two pages with the medicines on the first, if that fits. Otherwise the text flows over three.
const REPORT_LAYOUTS: PdfDocument['layouts'] = [
  { fontSize: 12, maxPageCount: 2, hasPageBreaks: true },
  ...[12, 11, 10, 9].map((fontSize) => ({ fontSize, maxPageCount: 3 })),
];

const MEDICINES_LAYOUTS: PdfDocument['layouts'] = [
  { fontSize: 15, maxPageCount: 1 },
  ...[13, 11.5, 10].map((fontSize) => ({ fontSize, maxPageCount: 1 })),
];

function renderHeader(
  kicker: string,
  { profile, details }: ReportSubject,
  facts: string | Markup,
  labels: DocumentLabels,
): Markup {
  return buildMarkup`<header><p class="kicker">${kicker}</p>
    <h1>${details?.fullName ?? profile.displayName}</h1>
    <p>${facts}</p>
    <p class="typed"><b>${labels.t('emergencyCard.allergies')}:</b> ${labels.describeAllergies(details)}</p></header>`;
}

function renderFooter(
  { profile }: ReportSubject,
  today: LocalDate,
  { t, formatFullDate }: DocumentLabels,
): Markup {
  const values = { name: profile.displayName, date: formatFullDate(today) };
  return buildMarkup`<footer class="muted small">${t('reportPdf.footer', values)}</footer>`;
}

function renderQuestions(questions: readonly Question[], { t }: DocumentLabels): Markup {
  const items = questions.map(({ text }) => buildMarkup`<li class="typed">${text}</li>`);
  return buildMarkup`<h2>${t('reportPdf.questions')}</h2>
    ${items.length > 0 ? buildMarkup`<ol>${items}</ol>` : buildMarkup`<p class="muted">${t('reportPdf.noQuestions')}</p>`}`;
}

export function buildReportDocument(
  report: VisitReport,
  now: number,
  labels: DocumentLabels,
): PdfDocument {
  const { t } = labels;
  const { profile, histories, doseLog } = report;
  const { range } = doseLog;
  const localNow = toLocalDateTime(now, profile.timeZone);
  const changes = listDoseChanges(histories, range);
  const kicker = `${t('visitReport.title')} · ${formatDateRange(labels, range)}`;
  const facts = buildMarkup`${labels.describePatient(profile)} ·
    <b>${t('emergencyCard.weight')}:</b> ${labels.describeWeight(report.weight)}`;
  const body = buildMarkup`
    ${renderHeader(kicker, report, facts, labels)}
    ${renderMedicines(histories, localNow, labels)}
    ${renderPlannedChanges(histories, localNow, labels)}
    ${renderDoseChanges(changes, labels)}
    <div class="unbroken">${renderAdherence(doseLog, now, labels)}</div>
    <div class="unbroken">${renderAsNeededUse(doseLog, labels)}</div>
    <div class="new-page">
      ${renderTrackers(profile.displayName, report.series, { range, changeDates: listChangeDates(changes), labels })}
      ${renderQuestions(report.questions, labels)}
    </div>
    ${renderFooter(report, localNow.date, labels)}`;
  const title = t('reportPdf.title', { name: profile.displayName, date: localNow.date });
  return { title, style: STYLE, body, layouts: REPORT_LAYOUTS };
}

/** For a school or a carer: what to give and when, without the history, trackers or questions. */
export function buildMedicinesDocument(
  page: MedicinesPage,
  now: number,
  labels: DocumentLabels,
): PdfDocument {
  const { t } = labels;
  const { profile, histories, contacts } = page;
  const localNow = toLocalDateTime(now, profile.timeZone);
  const takesSteroid = histories.some(
    (history) => history.medication.isSteroid && getStatus(history, localNow) === 'active',
  );
  const body = buildMarkup`
    ${renderHeader(t('reportPdf.medicines'), page, labels.describePatient(profile), labels)}
    ${renderMedicines(histories, localNow, labels)}
    ${takesSteroid && buildMarkup`<p class="note notice">${t('reportPdf.steroidNotice')}</p>`}
    ${renderPlannedChanges(histories, localNow, labels)}
    ${contacts.length > 0 && buildMarkup`<h2>${t('contacts.title')}</h2>${contacts.map(renderContact)}`}
    ${renderFooter(page, localNow.date, labels)}`;
  const title = t('reportPdf.medicinesTitle', { name: profile.displayName, date: localNow.date });
  return { title, style: STYLE, body, layouts: MEDICINES_LAYOUTS };
}
