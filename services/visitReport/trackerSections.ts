import { isClinicMeasurement } from '@/domain/trackers/catalogue';
import type { Entry } from '@/domain/trackers/records';
import { summarizeSeries } from '@/domain/trackers/series';
import { countCharacters } from '@/domain/validation';
import { getBucketDayCount } from '@/domain/visitReport/chartPoints';
import { buildMarkup, type Markup } from '@/utils/markup';

import type { DocumentLabels } from '../documents/documentLabels';
import { renderChart, type ChartContext } from './chartSvg';
import type { ReportSeries } from './loadReport';

const MAX_LISTED_RESULT_COUNT = 4;
const MAX_NOTE_COUNT = 2;
const MAX_NOTE_LENGTH = 110;

type Figure = [label: string, value: string];

/** Clinic measurements are few, and a doctor wants each result rather than an average. */
function listResults(
  { tracker, entries, earlierResults }: ReportSeries,
  labels: DocumentLabels,
): Figure[] {
  return [...entries, ...earlierResults]
    .slice(0, MAX_LISTED_RESULT_COUNT)
    .reverse()
    .map(({ localDate, value }) => [
      labels.formatFullDate(localDate),
      labels.formatValue(tracker, value),
    ]);
}

function listFigures(series: ReportSeries, labels: DocumentLabels): Figure[] {
  const { t, formatNumber } = labels;
  const { tracker, points } = series;
  const summary = summarizeSeries(points);
  if (!summary || isClinicMeasurement(tracker)) return listResults(series, labels);
  const formatMean = (mean = 0): string => labels.formatMean(tracker, mean);
  const average: Figure = [t('reportPdf.average'), formatMean(summary.mean)];
  const days: Figure = [t('reportPdf.daysLogged'), formatNumber(summary.dayCount)];
  switch (tracker.valueType) {
    case 'scale0to10':
      return [
        average,
        [t('reportPdf.lowest'), formatMean(summary.min)],
        [t('reportPdf.highest'), formatMean(summary.max)],
        days,
      ];
    case 'number':
      return [
        [t('reportPdf.first'), formatMean(points[0]?.mean)],
        [t('reportPdf.latest'), formatMean(points.at(-1)?.mean)],
        average,
        days,
      ];
    case 'count':
      return [
        [t('reportPdf.total'), formatNumber(summary.total)],
        [t('reportPdf.mostInADay'), formatNumber(Math.max(...points.map(({ total }) => total)))],
        average,
        days,
      ];
    case 'boolean':
      return [[t('common.yes'), formatMean(summary.mean)], days];
    case 'text':
      return [[t('reportPdf.entries'), formatNumber(summary.entryCount)], days];
  }
}

function getEntryText({ value, note }: Entry): string {
  return typeof value === 'string' ? value : note;
}

function renderNotes({ entries }: ReportSeries, labels: DocumentLabels): Markup[] {
  return entries
    .filter(getEntryText)
    .slice(0, MAX_NOTE_COUNT)
    .map((entry) => {
      const text = getEntryText(entry);
      const excerpt = Array.from(text).slice(0, MAX_NOTE_LENGTH).join('');
      const ellipsis = countCharacters(text) > MAX_NOTE_LENGTH && '…';
      return buildMarkup`<p class="small"><span class="muted">${labels.formatFullDate(entry.localDate)}:</span> ${excerpt}${ellipsis}</p>`;
    });
}

function describeChart({ tracker, points }: ReportSeries, { range, labels }: ChartContext): string {
  const { t } = labels;
  if (tracker.valueType === 'text') return t('reportPdf.daysWithEntries');
  if (isClinicMeasurement(tracker)) return t('reportPdf.results', { unit: tracker.unit });
  const period = getBucketDayCount(points, range) === 1 ? 'daily' : 'weekly';
  if (tracker.valueType === 'boolean') return t(`reportPdf.shareOfYes.${period}`);
  const [low, high] = labels.getScaleEnds(tracker);
  const unit =
    tracker.valueType === 'scale0to10' ? t('reportPdf.scale', { low, high }) : tracker.unit;
  return [t(`reportPdf.averages.${period}`), unit].filter(Boolean).join(' · ');
}

function renderTracker(series: ReportSeries, context: ChartContext): Markup {
  const { labels } = context;
  const name = labels.getTrackerName(series.tracker);
  const figures = listFigures(series, labels).map(
    ([label, value]) => buildMarkup`<div><p class="muted small">${label}</p><b>${value}</b></div>`,
  );
  const chart =
    series.entries.length > 0
      ? buildMarkup`<p class="muted small">${describeChart(series, context)}</p>${renderChart(series, context)}`
      : buildMarkup`<p class="muted">${labels.t('reportPdf.noEntries')}</p>`;
  return buildMarkup`<td><h3>${name}</h3>${chart}
    <div class="figures">${figures}</div>${renderNotes(series, labels)}</td>`;
}

/** Two trackers a row. The heading is inside the first row's block, so it never ends a page. */
export function renderTrackers(
  name: string,
  allSeries: readonly ReportSeries[],
  context: ChartContext,
): Markup[] {
  const { t } = context.labels;
  const heading = buildMarkup`<h2>${t('trackers.ofProfile', { name })}</h2>
    <p class="muted small">${t('reportPdf.chartNote')}
      ${context.changeDates.length > 0 && t('reportPdf.markerNote')}</p>`;
  const cells = allSeries.map((series) => renderTracker(series, context));
  const rows: Markup[] = [];
  for (let index = 0; index < cells.length; index += 2) {
    rows.push(buildMarkup`<div class="unbroken">${index === 0 && heading}
      <table class="trackers"><tr>${cells[index]}${cells[index + 1] ?? buildMarkup`<td></td>`}</tr></table></div>`);
  }
  return rows;
}
