import { contactKind, emergencyCardKind, sickDayPlanKind } from '@/domain/emergency/records';
import { profileKind, type Profile } from '@/domain/profiles';
import type { RecordKind } from '@/domain/records';
import { questionKind } from '@/domain/visitReport/questions';
import {
  findCardDetails,
  saveCardDetails,
  saveContact,
  saveSickDayPlan,
} from '@/services/emergency/cardRecords';
import { buildCardContent } from '@/services/emergency/cardContent';
import { loadEmergencyCard } from '@/services/emergency/loadCard';
import { deleteMedication } from '@/services/medicationChanges';
import { addQuestion, listQuestions } from '@/services/visitReport/questions';
import { buildDeletion } from '@/storage/recordStore';

import { addMedicine, buildMorningMark, CARD_DETAILS, LABELS } from '../support/care';
import { exportJson, importJson } from '../support/exports';
import { createFamily, synchronizeAll, type TestPhone } from '../support/liveServer';

const CONTACT = { name: 'Tom', relationship: '', phoneNumber: '07700 900218' };
const KINDS = [
  emergencyCardKind,
  sickDayPlanKind,
  contactKind,
  questionKind,
] as RecordKind<object>[];

async function createOfflineFamily() {
  const family = await createFamily();
  family.phoneA.setOnline(false);
  family.phoneB.setOnline(false);
  return family;
}

async function addOneOfEachKind({ account }: TestPhone, profileId: string) {
  await saveCardDetails(account, profileId, CARD_DETAILS);
  await saveSickDayPlan(account, profileId, 'Ring the team');
  await saveContact(account, profileId, CONTACT);
  await addQuestion(account, profileId, 'Next scan?');
}

function countRecords({ account }: TestPhone) {
  return Promise.all(KINDS.map(async (kind) => (await account.records.listRecords(kind)).length));
}

test('two offline phones that set up the card write one', async () => {
  const { phoneA, phoneB, patient } = await createOfflineFamily();
  await saveCardDetails(phoneA.account, patient.id, CARD_DETAILS);
  await saveCardDetails(phoneB.account, patient.id, CARD_DETAILS);

  await synchronizeAll(phoneA, phoneB);

  expect(await phoneA.account.records.listRecords(emergencyCardKind)).toHaveLength(1);
});

test('offline edits of the card, the plan and the contacts all survive', async () => {
  const { phoneA, phoneB, patient } = await createOfflineFamily();
  await saveCardDetails(phoneA.account, patient.id, CARD_DETAILS);
  await saveContact(phoneA.account, patient.id, CONTACT);
  await saveSickDayPlan(phoneB.account, patient.id, 'Ring the team');
  await saveContact(phoneB.account, patient.id, { ...CONTACT, name: 'Maya' });

  await synchronizeAll(phoneA, phoneB);

  expect(await loadEmergencyCard(phoneA.account.records, patient, Date.now())).toMatchObject({
    details: { allergies: 'Penicillin' },
    plan: 'Ring the team',
    contacts: [{ name: 'Tom' }, { name: 'Maya' }],
  });
});

test('the last dose is vomited if either phone recorded that', async () => {
  const { phoneA, phoneB, patient } = await createFamily();
  const steroid = await addMedicine(phoneA, patient, { startDate: '2026-03-01' });
  const later = { actedAt: Date.parse('2026-03-02T09:00Z') };
  await phoneA.account.records.commitWrites([
    buildMorningMark(patient, steroid, '2026-03-02', { isVomited: true }),
  ]);
  await phoneB.account.records.commitWrites([
    buildMorningMark(patient, steroid, '2026-03-02', later),
  ]);

  await synchronizeAll(phoneA, phoneB);

  const card = await loadEmergencyCard(phoneB.account.records, patient, Date.now());
  expect(card.lastDoses.get(steroid.medication.id)?.isVomited).toBe(true);
});

describe('deleting a steroid that the family never confirmed', () => {
  async function createFamilyWithDeletedSteroid() {
    const family = await createFamily();
    const { phoneA, patient } = family;
    await saveCardDetails(phoneA.account, patient.id, CARD_DETAILS);
    const { medication } = await addMedicine(phoneA, patient, { startDate: '2026-03-01' });
    await deleteMedication(phoneA.account, medication);
    return family;
  }

  async function loadCardContent({ account }: TestPhone, patient: Profile) {
    const card = await loadEmergencyCard(account.records, patient, Date.now());
    return buildCardContent(card, { now: Date.now(), lastSyncedAt: null }, LABELS);
  }

  test('keeps the warning on every phone, with its reason', async () => {
    const { phoneA, phoneB, patient } = await createFamilyWithDeletedSteroid();

    await synchronizeAll(phoneA, phoneB);

    const { warnings, steroidNote } = await loadCardContent(phoneB, patient);
    expect(warnings[0]?.title).toBe('Depends on steroids');
    expect(steroidNote).toMatch(/^A steroid was deleted/);
  });

  test('ends the warning once the family answers "no"', async () => {
    const { phoneA, patient } = await createFamilyWithDeletedSteroid();

    await saveCardDetails(phoneA.account, patient.id, CARD_DETAILS);

    const { warnings } = await loadCardContent(phoneA, patient);
    expect(warnings.map(({ topic }) => topic)).not.toContain('steroids');
  });
});

test('a seventh contact is refused', async () => {
  const { phoneA, patient } = await createOfflineFamily();
  for (let index = 0; index < 6; index++) await saveContact(phoneA.account, patient.id, CONTACT);

  await expect(saveContact(phoneA.account, patient.id, CONTACT)).rejects.toMatchObject({
    code: 'too_many_contacts',
  });
});

test('a 31st open question is refused', async () => {
  const { phoneA, patient } = await createOfflineFamily();
  for (let index = 0; index < 30; index++) await addQuestion(phoneA.account, patient.id, 'Why?');

  await expect(addQuestion(phoneA.account, patient.id, 'Why?')).rejects.toMatchObject({
    code: 'too_many_questions',
  });
});

test('deleting a profile removes its card, plan, contacts and questions from the other phone', async () => {
  const { phoneA, phoneB, patient } = await createFamily();
  await addOneOfEachKind(phoneA, patient.id);
  await synchronizeAll(phoneA, phoneB);
  expect(await countRecords(phoneB)).toEqual([1, 1, 1, 1]);

  await phoneA.account.records.commitWrites([buildDeletion(profileKind, patient)]);
  await synchronizeAll(phoneA, phoneB);

  expect(await countRecords(phoneB)).toEqual([0, 0, 0, 0]);
});

describe('an import into another account', () => {
  async function exportFamily() {
    const { phoneA, patient } = await createFamily();
    await addOneOfEachKind(phoneA, patient.id);
    return exportJson(phoneA);
  }

  test('restores the card, the plan, the contacts and the questions', async () => {
    const { phoneA, patient } = await createFamily();

    await importJson(phoneA, await exportFamily());

    const { records } = phoneA.account;
    expect(await loadEmergencyCard(records, patient, Date.now())).toMatchObject({
      details: CARD_DETAILS,
      plan: 'Ring the team',
      contacts: [CONTACT],
    });
    expect(await listQuestions(records, patient.id)).toMatchObject([{ text: 'Next scan?' }]);
  });

  test('keeps the card that the profile already has', async () => {
    const { phoneA, patient } = await createFamily();
    await saveCardDetails(phoneA.account, patient.id, { ...CARD_DETAILS, allergies: 'Latex' });

    await importJson(phoneA, await exportFamily());

    expect(await countRecords(phoneA)).toEqual([1, 1, 1, 1]);
    expect((await findCardDetails(phoneA.account.records, patient.id))?.allergies).toBe('Latex');
  });

  test('gives a card that a later edit replaces', async () => {
    const { phoneA, patient } = await createFamily();
    await importJson(phoneA, await exportFamily());

    await saveCardDetails(phoneA.account, patient.id, { ...CARD_DETAILS, allergies: 'Latex' });

    expect(await phoneA.account.records.listRecords(emergencyCardKind)).toMatchObject([
      { allergies: 'Latex' },
    ]);
  });
});
