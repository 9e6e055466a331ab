import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { deriveMasterKey } from '@/crypto/keys';
import { parseRecoveryPhrase } from '@/crypto/recoveryPhrase';
import { generateLogin } from '@/dev/headlessPhone';
import { trackerKind } from '@/domain/trackers/records';
import { saveCustomTracker } from '@/services/trackers';

import { dumpDatabase, openPhone, sharedServer } from '../support/liveServer';
import { addEntry } from '../support/trackers';

const listEncodings = (bytes: Uint8Array) =>
  (['base64', 'hex', 'latin1'] as const).map((encoding) => Buffer.from(bytes).toString(encoding));

test('no name, note, value, phrase or key is readable outside the secure store', async () => {
  const login = generateLogin();
  const phone = await openPhone(login);
  const { account } = phone;
  const profile = await phone.addProfile({ displayName: 'Quillon Zebedee' });
  const trackerId = await saveCustomTracker(account, profile.id, {
    label: 'Calf circumference',
    valueType: 'number',
    unit: 'furlongs',
  });
  const tracker = (await account.records.findRecord(trackerKind, trackerId))!;
  const entry = await addEntry(phone, tracker, 73190.4567, { note: 'Xylophone cramp at dusk' });
  await phone.synchronize();

  const entropy = parseRecoveryPhrase(login.phrase)!;
  const keys = [
    entropy,
    deriveMasterKey(entropy),
    account.dataKey.bytes,
    Buffer.from(profile.secretKey, 'base64'),
  ];
  const secrets = [
    'Quillon',
    'Calf circumference',
    'furlongs',
    '73190.4567',
    'Xylophone',
    login.phrase.split(' ').slice(0, 3).join(' '),
    ...keys.flatMap(listEncodings),
  ];
  const { directory } = phone.adapters;
  const sources = {
    database: dumpDatabase(),
    requests: JSON.stringify(phone.proxy.requests),
    sqlite: readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name), 'latin1'))
      .join(),
    log: readFileSync(sharedServer.logPath, 'utf8'),
  };

  for (const [name, text] of Object.entries(sources)) {
    expect(text).toContain(name === 'log' ? 'PUT /records' : entry.id);
    expect({ [name]: secrets.filter((secret) => text.includes(secret)) }).toEqual({ [name]: [] });
  }
});
