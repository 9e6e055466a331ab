import { WARNING_SOURCES } from '@/domain/emergency/sources';
import { toLocalDateTime } from '@/domain/time';
import { buildMarkup, type Markup } from '@/utils/markup';

import { renderContact } from '../documents/contactMarkup';
import type { DocumentLabels } from '../documents/documentLabels';
import type { MedicineLine } from '../documents/medicineLines';
import { PRINT_THEME, type PdfDocument } from '../documents/pdfDocument';
import {
  buildCardContent,
  type CardContent,
  type CardMoment,
  type Fact,
  type SteroidDose,
} from './cardContent';
import type { EmergencyCard } from './loadCard';

const { colors } = PRINT_THEME;

// The name, allergies and warning titles have minimum sizes, so they stay large on a full page.
const STYLE = `
  header { border-top: 8px solid ${colors.danger}; padding-top: 0.6em; }
  .kicker { color: ${colors.danger}; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  h1 { font-size: max(26px, 2em); line-height: 1.15; }
  .diagnosis { font-size: max(19px, 1.4em); font-weight: 700; margin-bottom: 0.3em; }
  h2 { margin: 0.9em 0 0.3em; padding-bottom: 0.15em; font-size: 0.9em; letter-spacing: 0.06em;
    text-transform: uppercase; border-bottom: 1.5px solid ${colors.text}; }
  h3 { font-size: max(16px, 1.1em); color: ${colors.danger}; }
  .critical { color: ${colors.danger}; font-weight: 700; }
  .warnings { margin-top: 0.7em; border: 2.5px solid ${colors.danger}; }
  .warnings td { padding: 0.45em 0.7em; border: 1px solid ${colors.danger}; }
  .steroids h3 { font-size: max(20px, 1.5em); }
  .columns > tbody > tr { break-inside: auto; page-break-inside: auto; }
  .columns > tbody > tr > td:first-child { padding-right: 1.4em; }
  header .critical { font-size: max(15px, 1.1em); }
  footer { margin-top: 1em; padding-top: 0.4em; border-top: 1px solid ${colors.controlBorder}; font-size: 9px; }`;

const LAYOUTS: PdfDocument['layouts'] = [
  { fontSize: 16, maxPageCount: 1 },
  ...[14, 12.5, 11, 10, 9, 8].map((fontSize) => ({ fontSize, maxPageCount: 1 })),
];

function renderFact({ label, value, isCritical }: Fact): Markup {
  return buildMarkup`<p class="item typed ${isCritical && 'critical'}"><b>${label}:</b> ${value}</p>`;
}

function renderSteroidDose({ title, taken, details }: SteroidDose): Markup {
  return buildMarkup`<p class="item"><b>${title}</b><br>${taken && buildMarkup`<b>${taken.time}.</b>`}
    ${details.map((detail) => `${detail}. `)}
    ${taken && buildMarkup`<span class="${taken.isVomited && 'critical'}">${taken.vomiting}.</span>`}</p>`;
}

function renderWarnings(content: CardContent, { t }: DocumentLabels): Markup {
  const { warnings, steroidDoses, steroidNote } = content;
  const cells = warnings.map(({ title, text }) => buildMarkup`<h3>${title}</h3><p>${text}</p>`);
  const steroidCell = warnings[0]?.topic === 'steroids' && cells.shift();
  const doses =
    steroidDoses.length > 0 &&
    buildMarkup`<p class="kicker small">${t('steroidStatus.lastDose')}</p>
      ${steroidDoses.map(renderSteroidDose)}`;
  const steroidRow =
    steroidCell &&
    buildMarkup`<tr class="steroids"><td colspan="${doses || steroidNote ? 1 : 2}">${steroidCell}</td>
      ${(doses || steroidNote) && buildMarkup`<td>${doses}<p class="small">${steroidNote}</p></td>`}</tr>`;
  return buildMarkup`<table class="warnings">${steroidRow}
    <tr><td>${cells[0]}</td><td>${cells[1]}</td></tr>
    <tr><td>${cells[2]}</td><td>${cells[3]}</td></tr></table>`;
}

function renderMedicine({ medication, amounts, frequency, notices }: MedicineLine): Markup {
  return buildMarkup`<p class="item"><b>${medication.name}</b><br>${amounts} · ${frequency}
    <span class="critical">${notices.join(' · ')}</span></p>`;
}

export function buildCardDocument(
  card: EmergencyCard,
  moment: CardMoment,
  labels: DocumentLabels,
): PdfDocument {
  const { t } = labels;
  const content = buildCardContent(card, moment, labels);
  const { contacts, medicines, supportFacts } = content;
  const { timeZone } = card.profile;
  const time = labels.formatFullTime(toLocalDateTime(moment.now, timeZone));
  const sources = WARNING_SOURCES.map(
    ({ address }) => buildMarkup`<a href="https://${address}">${address}</a> &nbsp; `,
  );
  const body = buildMarkup`
    <header>
      <p class="kicker">${t('emergencyCard.title')} · ${t('emergencyCard.printed', { time })}</p>
      <h1>${content.name}</h1>
      <p class="diagnosis">${t('emergencyCard.diagnosis')}</p>
      ${content.keyFacts.map(renderFact)}
    </header>
    ${renderWarnings(content, labels)}
    <table class="columns"><tr>
      <td><h2>${t('emergencyCard.medicines')}</h2>
        ${medicines.length > 0 ? medicines.map(renderMedicine) : t('emergencyCard.noMedicines')}</td>
      <td><h2>${t('contacts.title')}</h2>
        ${contacts.length > 0 ? contacts.map(renderContact) : t('emergencyCard.notRecorded')}
        ${supportFacts.length > 0 && buildMarkup`<h2>${t('emergencyCard.support')}</h2>`}
        ${supportFacts.map(renderFact)}</td>
    </tr></table>
    <h2>${t('emergencyCard.plan')}</h2>
    <p class="typed">${content.plan || t('emergencyCard.noPlan')}</p>
    <footer class="muted">${t('emergencyCard.disclaimer')} ${t('emergencyCard.mayBeOutdated', { timeZone })}
      ${t('emergencyCard.sources')}: ${sources}</footer>`;
  return {
    title: t('emergencyCard.ofProfile', { name: card.profile.displayName }),
    style: STYLE,
    body,
    layouts: LAYOUTS,
  };
}
