import * as fc from 'fast-check';

import { encodeUtf8 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';
import { FakeFiles } from '@/dev/standIns/fakeFiles';
import { parseExportFile, pickExportFile } from '@/services/exports/readExportFile';

const TRACKER_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';
const ENTRY = {
  id: 'e902893a-9d22-4c7e-a7b8-d6e313b71d9f',
  kind: 'trackerEntry',
  data: {
    trackerId: TRACKER_ID,
    recordedAt: 1_773_570_600_000,
    localDate: '2026-03-15',
    localTime: '11:30',
    value: 7,
    note: 'müde',
  },
};

const PROFILE = {
  id: '3b241101-e2bb-4255-8caf-4136c566a962',
  displayName: 'Noah',
  role: 'patient',
  birthYear: null,
  avatarColor: 'blue',
  timeZone: 'Europe/Berlin',
};

function buildExport({ records = [ENTRY] as unknown[], profile = {}, header = {} } = {}) {
  return JSON.stringify({
    format: 'alongside-export',
    version: 1,
    exportedAt: '2026-03-15T12:00:00.000Z',
    profiles: [{ ...PROFILE, records, ...profile }],
    ...header,
  });
}

const buildEntryExport = (data: object) =>
  buildExport({ records: [{ ...ENTRY, data: { ...ENTRY.data, ...data } }] });

function buildProfilesExport(length: number) {
  const profiles = Array.from({ length }, () => ({ ...PROFILE, id: generateId(), records: [] }));
  return buildExport({ header: { profiles } });
}

/** The record's data is the first level. */
const buildNestedExport = (levelCount: number) =>
  buildEntryExport({ extra: JSON.parse('['.repeat(levelCount - 1) + ']'.repeat(levelCount - 1)) });

const getErrorCode = (bytes: Uint8Array) =>
  parseExportFile(bytes).then(
    () => null,
    (error) => error.code,
  );

test.each([
  ['as exported', buildExport()],
  ['with a byte order mark', `\uFEFF${buildExport()}`],
  [
    'indented, with CRLF',
    JSON.stringify(JSON.parse(buildExport()), null, '\t').replace(/\n/g, '\r\n'),
  ],
])('a file %s is read', async (_name, text) => {
  const file = await parseExportFile(encodeUtf8(text));

  expect(file.profiles[0]?.records).toEqual([ENTRY]);
});

test.each([
  ['an empty file', '', 'import_empty'],
  ['a CSV file', 'Profile,Date\r\nNoah,2026-03-15', 'import_wrong_file'],
  ["another app's JSON", '{"entries":[]}', 'import_wrong_file'],
  ['a later version', buildExport({ header: { version: 2 } }), 'import_newer_version'],
  ['no profiles', buildExport({ header: { profiles: [] } }), 'import_no_profiles'],
  ['an unknown time zone', buildExport({ profile: { timeZone: 'Mars/Base' } }), 'import_damaged'],
  ['an unknown role', buildExport({ profile: { role: 'Patient' } }), 'import_damaged'],
  ['a repeated id', buildExport({ records: [ENTRY, ENTRY] }), 'import_damaged'],
  [
    'a profile among the records',
    buildExport({ records: [{ ...ENTRY, kind: 'profile' }] }),
    'import_damaged',
  ],
  ['an entry without a value', buildEntryExport({ value: undefined }), 'import_damaged'],
  ['an entry on 30 February', buildEntryExport({ localDate: '2026-02-30' }), 'import_damaged'],
  ['an impossible instant', buildEntryExport({ recordedAt: 1e300 }), 'import_damaged'],
  ['a record too large to sync', buildEntryExport({ note: '€'.repeat(17_000) }), 'import_damaged'],
])('%s is refused with its cause', async (_name, text, expectedCode) => {
  expect(await getErrorCode(encodeUtf8(text))).toBe(expectedCode);
});

test.each([
  [20, 'profiles', buildProfilesExport],
  [
    60,
    'characters in a name',
    (length: number) => buildExport({ profile: { displayName: 'N'.repeat(length) } }),
  ],
  [10, 'levels in a record', buildNestedExport],
])('%i %s are read, and one more is refused', async (limit, _name, buildFile) => {
  expect(await getErrorCode(encodeUtf8(buildFile(limit)))).toBeNull();
  expect(await getErrorCode(encodeUtf8(buildFile(limit + 1)))).toBe('import_damaged');
});

test('a file that was saved again as Latin-1 is refused, not read with wrong letters', async () => {
  const bytes = Uint8Array.from(buildExport(), (character) => character.charCodeAt(0));

  expect(await getErrorCode(bytes)).toBe('import_not_text');
});

test('a file that ends anywhere after its format name is reported as cut off', async () => {
  const bytes = encodeUtf8(buildExport());
  const insideUmlaut = bytes.indexOf(0xc3) + 1;

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 28, max: bytes.length - 1 }), async (length) => {
      expect(await getErrorCode(bytes.subarray(0, length))).toBe('import_cut_off');
    }),
    { seed: 1, examples: [[insideUmlaut]] },
  );
});

test('an oversized file is refused', async () => {
  const files = new FakeFiles();
  files.fileToPick = { fileName: 'export.json', bytes: new Uint8Array(100_000_001) };

  await expect(pickExportFile(files)).rejects.toMatchObject({ code: 'import_too_large' });
});
