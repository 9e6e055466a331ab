import type { Contact } from '@/domain/emergency/records';
import type { ListedSteroid, SteroidStatus } from '@/domain/emergency/steroidWarning';
import { getCycleDayOn } from '@/domain/medications/doses';
import { toLocalDateTime } from '@/domain/time';

import type { DocumentLabels } from '../documents/documentLabels';
import { listMedicineLines, type MedicineLine } from '../documents/medicineLines';
import type { EmergencyCard } from './loadCard';

const GENERAL_WARNINGS = ['oxygen', 'anaesthesia', 'fracture', 'bloodTests'] as const;
const STEROID_WARNINGS = { current: 'current', stopped: 'recent', unknown: 'unknown' } as const;

export interface Warning {
  topic: 'steroids' | (typeof GENERAL_WARNINGS)[number];
  title: string;
  text: string;
}

export interface Fact {
  label: string;
  value: string;
  isCritical?: boolean;
}

export interface SteroidDose {
  medicationId: string;
  title: string;
  /** `null` if no dose is recorded. */
  taken: { instant: number; time: string; isVomited: boolean; vomiting: string } | null;
  details: string[];
}

/** The card in words, which the screen and the PDF both show. */
export interface CardContent {
  name: string;
  /** What is read first: allergies, weight, birth year and other conditions. */
  keyFacts: Fact[];
  supportFacts: Fact[];
  warnings: Warning[];
  /** The latest first. */
  steroidDoses: SteroidDose[];
  /** When the phone last synced or, with no steroid on the list, what the family confirmed. */
  steroidNote: string;
  medicines: MedicineLine[];
  plan: string;
  contacts: Contact[];
}

export interface CardMoment {
  now: number;
  lastSyncedAt: number | null;
}

function describeSteroidDose(
  { history, stopDate }: ListedSteroid,
  card: EmergencyCard,
  labels: DocumentLabels,
): SteroidDose {
  const { t } = labels;
  const { id: medicationId, name } = history.medication;
  const stop = stopDate
    ? [t('steroidStatus.stopped', { date: labels.formatFullDate(stopDate) })]
    : [];
  const lastDose = card.lastDoses.get(medicationId);
  if (!lastDose) {
    return { medicationId, title: t('steroidStatus.noDose', { name }), taken: null, details: stop };
  }
  const { mark, isVomited } = lastDose;
  const cycleDay = getCycleDayOn(history, mark.localDate);
  const cycle = cycleDay
    ? [t('steroidStatus.cycleDay', { cycleDay: labels.describeCycleDay(cycleDay) })]
    : [];
  return {
    medicationId,
    title: t('steroidStatus.dose', { name, amount: labels.formatAmount(mark) }),
    taken: {
      instant: mark.actedAt,
      time: labels.formatFullTime({ date: mark.actedDate, time: mark.actedTime }),
      isVomited,
      vomiting: t(isVomited ? 'steroidStatus.vomited' : 'steroidStatus.notVomited'),
    },
    details: [...cycle, ...stop],
  };
}

function describeSteroidSource(
  { details, profile, steroidStatus }: EmergencyCard,
  { lastSyncedAt }: CardMoment,
  { t, formatFullDate, formatFullTime }: DocumentLabels,
): string {
  const { answer, stopDate, listedAnswer, isConfirmed } = steroidStatus;
  const isUnlisted = answer !== null && answer !== listedAnswer;
  const isFromFamily = isUnlisted && isConfirmed;
  const sentences = [
    isUnlisted && !isConfirmed && t('steroidStatus.deleted'),
    isFromFamily &&
      answer === 'current' &&
      details &&
      t('steroidStatus.confirmedCurrent', { date: formatFullDate(details.steroids.confirmedDate) }),
    isFromFamily &&
      stopDate &&
      t('steroidStatus.confirmedStopped', { date: formatFullDate(stopDate) }),
    listedAnswer !== 'none' &&
      lastSyncedAt &&
      t('steroidStatus.lastSynced', {
        time: formatFullTime(toLocalDateTime(lastSyncedAt, profile.timeZone)),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** `unknown` is for a card whose records have not been read, so it needs no stored data. */
export function listWarnings(
  steroidAnswer: SteroidStatus['answer'] | 'unknown',
  { t }: DocumentLabels,
): Warning[] {
  const general = GENERAL_WARNINGS.map((topic) => ({
    topic,
    ...t(`emergencyWarnings.${topic}`, { returnObjects: true }),
  }));
  if (steroidAnswer === 'none') return general;
  const level = steroidAnswer ? STEROID_WARNINGS[steroidAnswer] : 'unconfirmed';
  const wording = t(`emergencyWarnings.steroids.${level}`, { returnObjects: true });
  return [{ topic: 'steroids', ...wording }, ...general];
}

export function buildCardContent(
  card: EmergencyCard,
  moment: CardMoment,
  labels: DocumentLabels,
): CardContent {
  const { t } = labels;
  const { profile, details, histories, steroidStatus: status } = card;
  const localNow = toLocalDateTime(moment.now, profile.timeZone);
  const keyFacts: Fact[] = [
    {
      label: t('emergencyCard.allergies'),
      value: labels.describeAllergies(details),
      isCritical: Boolean(details?.allergies),
    },
    { label: t('emergencyCard.weight'), value: labels.describeWeight(card.weight) },
    { label: t('emergencyCard.birthYear'), value: String(profile.birthYear ?? '') },
    { label: t('emergencyCard.otherConditions'), value: details?.otherConditions ?? '' },
  ];
  const supportFacts: Fact[] = [
    { label: t('emergencyCard.ventilation'), value: details?.ventilation ?? '' },
    { label: t('emergencyCard.mobility'), value: details?.mobility ?? '' },
    {
      label: t('steroidStatus.label'),
      value: status.answer === 'none' ? t('steroidStatus.none') : '',
    },
  ];
  return {
    name: details?.fullName ?? profile.displayName,
    keyFacts: keyFacts.filter(({ value }) => value),
    supportFacts: supportFacts.filter(({ value }) => value),
    warnings: listWarnings(status.answer, labels),
    steroidDoses: status.steroids
      .map((steroid) => describeSteroidDose(steroid, card, labels))
      .sort((a, b) => (b.taken?.instant ?? 0) - (a.taken?.instant ?? 0)),
    steroidNote: describeSteroidSource(card, moment, labels),
    medicines: listMedicineLines(histories, localNow, labels),
    plan: card.plan,
    contacts: card.contacts,
  };
}
