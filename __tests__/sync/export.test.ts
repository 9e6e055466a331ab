import { parse } from 'papaparse';

import { generateId } from '@/crypto/random';
import { generateLogin } from '@/dev/headlessPhone';
import { scheduleKind } from '@/domain/medications/records';
import { entryKind, trackerKind } from '@/domain/trackers/records';
import { i18n } from '@/locales';
import { markDoses } from '@/services/doseMarks';
import { buildDosesCsv, buildEntriesCsv } from '@/services/exports/csvExport';
import { buildJsonExport } from '@/services/exports/jsonExport';
import { saveCustomTracker } from '@/services/trackers';
import { buildDeletion, buildSave } from '@/storage/recordStore';
import { createFormatter } from '@/utils/format';

import { exportJson, ignoreProgress, markMorningDose } from '../support/exports';
import { addTestMedication, buildPrescription, buildRegimen } from '../support/medications';
import { resetKey } from '../support/keyReset';
import { openPhone, sharedServer } from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

const CSV_OPTIONS = {
  t: i18n.t,
  formatter: createFormatter('en-GB', true),
  onProgress: ignoreProgress,
};

function readRows(csv: string) {
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

async function createPatient(displayName = 'Noah') {
  const login = generateLogin();
  const phone = await openPhone(login);
  return { login, phone, patient: await phone.addProfile({ displayName }) };
}

async function createFormulaLikeEntry() {
  const { phone, patient } = await createPatient();
  const details = { label: '@home', valueType: 'number', unit: '' } as const;
  const id = await saveCustomTracker(phone.account, patient.id, details);
  const tracker = (await phone.account.records.findRecord(trackerKind, id))!;
  await addEntry(phone, tracker, -2, { note: '=1+1' });
  return phone;
}

describe('CSV', () => {
  test('a note with a comma, quotes, a line break and an umlaut is one row', async () => {
    const { phone, patient } = await createPatient();
    const note = 'Sehr müde, "kaputt"\nam Abend';
    const recordedAt = Date.parse('2026-03-15T00:30+01:00');
    await addEntry(phone, await addTracker(phone, patient), 7, { note, recordedAt });

    expect(readRows(await buildEntriesCsv(phone.account, CSV_OPTIONS))).toEqual([
      {
        Profile: 'Noah',
        Date: '2026-03-15',
        Time: '00:30',
        Tracker: 'Fatigue',
        Value: '7',
        Unit: 'out of 10',
        Note: note,
      },
    ]);
  });

  test('text that looks like a formula stays text, and a negative number stays a number', async () => {
    const { account } = await createFormulaLikeEntry();

    expect(readRows(await buildEntriesCsv(account, CSV_OPTIONS))).toMatchObject([
      { Tracker: "'@home", Value: '-2', Note: "'=1+1" },
    ]);
  });

  test('each dose shows the amount of its own day, and missed ones are listed', async () => {
    const { phone, patient } = await createPatient();
    phone.adapters.clock.setTime('2026-03-14T07:00+01:00');
    const history = await addTestMedication(phone, patient);
    await markMorningDose(phone, patient, history, '2026-03-14');
    await phone.account.records.commitWrites([
      buildSave(scheduleKind, {
        ...history.timeline[0],
        ...buildPrescription('2026-03-15', { regimen: buildRegimen({ '08:00': 20 }) }),
        id: generateId(),
      }),
    ]);
    phone.adapters.clock.setTime('2026-03-16T09:00+01:00');

    expect(readRows(await buildDosesCsv(phone.account, CSV_OPTIONS))).toMatchObject([
      { Date: '2026-03-14', Status: 'Taken', Amount: '15', 'Recorded time': '08:05' },
      { Date: '2026-03-15', Status: 'Missed', Amount: '20', 'Recorded time': '' },
    ]);
  });

  test('a long history lists each day once, and an extra dose at its time', async () => {
    const { phone, patient } = await createPatient();
    phone.adapters.clock.setTime('2025-01-01T07:00+01:00');
    const { medication } = await addTestMedication(phone, patient);
    const extraDose = { medication, amount: 5, unit: 'mg' };
    await markDoses(phone.account, { profile: patient, markedBy: 'Maya' }, [extraDose], 'taken');
    phone.adapters.clock.setTime('2025-12-31T23:00+01:00');

    const rows = readRows(await buildDosesCsv(phone.account, CSV_OPTIONS));

    expect(rows.map((row) => row.Amount)).toEqual(['5', ...Array(365).fill('15')]);
  });
});

describe('JSON', () => {
  test('text that looks like a formula is unchanged', async () => {
    const [profile] = JSON.parse(await exportJson(await createFormulaLikeEntry())).profiles;

    expect(profile.records).toMatchObject([
      { data: { label: '@home' } },
      { data: { value: -2, note: '=1+1' } },
    ]);
  });

  test("it holds neither the profile's secret key nor a deleted record", async () => {
    const { phone, patient } = await createPatient();
    const entry = await addEntry(phone, await addTracker(phone, patient), 3);
    await phone.account.records.commitWrites([buildDeletion(entryKind, entry)]);

    const text = await exportJson(phone);

    expect([patient.secretKey, entry.id].filter((value) => text.includes(value))).toEqual([]);
  });

  test('online, it holds the posts and the feedback', async () => {
    const { phone, patient } = await createPatient();
    const { api, membership } = phone.account;
    const profileId = patient.id;
    await membership.joinCommunity(profileId);
    const post = { id: generateId(), text: 'Hello', isQuestion: false, imageIds: [] };
    const feedback = { clientId: generateId(), profileId, topic: 'idea', text: 'Idea' } as const;
    await api.sendRequest((client) =>
      client.POST('/posts', { params: { query: { profileId } }, body: post }),
    );
    await api.sendRequest((client) => client.POST('/feedback', { body: feedback }));

    expect(JSON.parse(await exportJson(phone))).toMatchObject({
      posts: [{ text: 'Hello' }],
      feedback: [{ text: 'Idea' }],
    });
  });

  test('offline, it holds the chats and marks the posts and feedback as absent', async () => {
    const [{ phone, patient }, contact] = await Promise.all([
      createPatient(),
      createPatient('Leo'),
    ]);
    const { chat, membership } = phone.account;
    await membership.joinCommunity(patient.id);
    const contactId = await contact.phone.account.membership.joinCommunity(contact.patient.id);
    const conversation = await chat.openConversation(patient.id, contactId);
    phone.setOnline(false);
    await chat.sendMessage(conversation, 'Hi');

    expect(JSON.parse(await exportJson(phone))).toMatchObject({
      chats: [{ contactName: 'Leo', messages: [{ isOwn: true, text: 'Hi' }] }],
      posts: null,
      feedback: null,
    });
  });

  test('a phone with the key from before a reset still exports its data', async () => {
    const { login, phone, patient } = await createPatient();
    await addEntry(phone, await addTracker(phone, patient), 3);
    await resetKey(sharedServer.url, login);
    await phone.account.sync.synchronize();

    expect(JSON.parse(await exportJson(phone)).profiles[0].records).toHaveLength(2);
  });

  test('progress rises to 1', async () => {
    const { phone, patient } = await createPatient();
    phone.setOnline(false);
    const entry = await addEntry(phone, await addTracker(phone, patient), 3);
    await phone.account.records.commitWrites(
      Array.from({ length: 1998 }, () => buildSave(entryKind, { ...entry, id: generateId() })),
    );
    const progress: number[] = [];

    await buildJsonExport(phone.account, (value) => progress.push(value));

    expect(progress).toEqual([0.5, 1]);
  });
});
