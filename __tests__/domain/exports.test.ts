import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCsv } from '@/domain/exports/csv';
import type { ExportedProfile } from '@/domain/exports/exportFile';
import { suggestChoices } from '@/domain/exports/importTargets';
import { replaceReferences } from '@/domain/exports/references';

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
