import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCsv } from '@/domain/exports/csv';
import { matchDuplicateMedications } from '@/domain/exports/duplicateMedications';
import type { ExportedProfile } from '@/domain/exports/exportFile';
import { suggestChoices } from '@/domain/exports/importTargets';
import { replaceReferences } from '@/domain/exports/references';
import type { MedicationHistory } from '@/domain/medications/history';

import { addStatusChange, buildTestHistory } from '../support/medications';

describe('buildCsv', () => {
  test('the file has the byte order mark and line ends that Excel expects', () => {
    expect(buildCsv([['müde', 32.5, null]], '.')).toBe('\uFEFFmüde,32.5,\r\n');
  });

  test('with a decimal comma, cells are separated by semicolons', () => {
    expect(buildCsv([['a, b', -32.5, 'c; d']], ',')).toBe('\uFEFFa, b;-32,5;"c; d"\r\n');
  });

  test.each(['=1+1', '+49 30', '-x', '@home', '\t=1', '=1\n+1'])('%j is marked as text', (text) => {
    expect(parse(buildCsv([[text, 1]], '.'), { delimiter: ',' }).data[0]).toEqual([
      `'${text}`,
      '1',
    ]);
  });

  test('any note is read back as one cell', () => {
    const note = fc.string({ unit: fc.constantFrom(...'aü,;"\n\r =\'') }).map((text) => `x${text}`);
    fc.assert(
      fc.property(note, (text) => {
        const options = { delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
        expect(parse(buildCsv([[text, 1]], '.'), options).data).toEqual([[text, '1']]);
      }),
      { seed: 1 },
    );
  });
});

describe('replaceReferences', () => {
  const newIds = new Map([['old', 'new']]);

  test('fields that end in Id or Ids are mapped at any depth', () => {
    const data = { trackerId: 'old', steps: [{ replacedIds: ['old', 'gone'] }] };

    expect(replaceReferences(data, newIds)).toEqual({
      trackerId: 'new',
      steps: [{ replacedIds: ['new', 'gone'] }],
    });
  });

  test('other text is left alone, even if it equals an id', () => {
    const data = { note: 'old', isSteroid: true, unit: null };

    expect(replaceReferences(data, newIds)).toEqual(data);
  });
});

describe('suggestChoices', () => {
  const buildProfile = (id: string, displayName = id) => ({ id, displayName }) as ExportedProfile;

  function listTargets(sources: ExportedProfile[], profiles: ExportedProfile[]) {
    let idCount = 0;
    return suggestChoices(sources, profiles, () => `new-${++idCount}`).map(({ target }) =>
      target.type === 'skip' ? 'skip' : target.profileId,
    );
  }

  test('the same profile is preferred to one of the same name', () => {
    const profiles = [buildProfile('a', 'Noah'), buildProfile('b', 'Renamed')];

    expect(listTargets([buildProfile('b', 'Noah')], profiles)).toEqual(['b']);
  });

  test('two people of one name do not go to one profile', () => {
    const sources = [buildProfile('x', 'Sam'), buildProfile('y', 'Sam')];

    expect(listTargets(sources, [buildProfile('a', 'sam')])).toEqual(['a', 'new-1']);
  });

  test('new profiles stop at the limit of five', () => {
    const profiles = ['a', 'b', 'c', 'd'].map((id) => buildProfile(id));
    const sources = ['x', 'y', 'a'].map((id) => buildProfile(id));

    expect(listTargets(sources, profiles)).toEqual(['new-1', 'skip', 'a']);
  });
});

describe('matchDuplicateMedications', () => {
  const AS_NEEDED = { regimen: { type: 'asNeeded', amount: 10, maxPerDay: 4 } } as const;

  function buildMedicine(name: string, { isSteroid = false, changes = {} } = {}) {
    const history = buildTestHistory('2027-03-01 07:00', changes);
    return { ...history, medication: { ...history.medication, name, isSteroid } };
  }
  const buildSteroid = (name: string, changes = {}) =>
    buildMedicine(name, { isSteroid: true, changes });

  const listDuplicateNames = (exported: MedicationHistory[], existing: MedicationHistory[]) =>
    matchDuplicateMedications(exported, existing, { date: '2027-03-15', time: '12:00' }).map(
      (duplicate) => duplicate.exported.medication.name,
    );

  test('names match whatever their case and spacing', () => {
    const exported = [buildMedicine('Vitamin D'), buildMedicine('Lisinopril')];

    expect(listDuplicateNames(exported, [buildMedicine('vitamin  d ')])).toEqual(['Vitamin D']);
  });

  test('a scheduled steroid matches one of another name', () => {
    const existing = [buildSteroid('Deflazacort')];

    expect(listDuplicateNames([buildSteroid('Emflaza')], existing)).toEqual(['Emflaza']);
  });

  test('a second steroid does not match one that has a match by name', () => {
    const exported = [buildSteroid('Vamorolone'), buildSteroid('Hydrocortisone')];

    expect(listDuplicateNames(exported, [buildSteroid('Vamorolone')])).toEqual(['Vamorolone']);
  });

  test('an as-needed steroid does not match a scheduled one', () => {
    const exported = [buildSteroid('Prednisolone', AS_NEEDED)];

    expect(listDuplicateNames(exported, [buildSteroid('Prednisolone')])).toEqual([]);
  });

  test.each([
    ['paused', ['Deflazacort']],
    ['ended', []],
  ] as const)('an existing medicine that is %s matches %j', (status, expectedNames) => {
    const existing = addStatusChange(buildSteroid('Deflazacort'), status, '2027-03-10 09:00');

    expect(listDuplicateNames([buildSteroid('Deflazacort')], [existing])).toEqual(expectedNames);
  });
});
