import { createRandom } from '@/dev/demo/demoFamily';
import { addDays } from '@/domain/time';
import { calculateConnection, type Connection } from '@/domain/trackers/connection';
import { createTrackerLabels } from '@/domain/trackers/labels';
import { i18n } from '@/locales';
import { createFormatter } from '@/utils/format';

import referenceCases from './connectionReference.json';

const DATES = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
const TRIAL_COUNT = 400;

const buildSeries = (means: number[], dayIndexes?: number[]) =>
  means.map((mean, index) => ({ date: DATES[dayIndexes?.[index] ?? index]!, mean }));

const isConnected = ({ result }: Connection) =>
  result === 'sameDirection' || result === 'oppositeDirection';

const toScale = (values: number[]) =>
  values.map((value) => Math.min(10, Math.max(0, Math.round(5 + 2 * value))));

/** Returns a generator of AR(1) series of variance 1; `carryOver` is the lag-1 autocorrelation. */
function createSeriesGenerator(seed: number) {
  const getRandom = createRandom(seed);
  const getNormal = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return (dayCount: number, carryOver: number) => {
    let value = getNormal();
    return Array.from({ length: dayCount }, () => {
      value = carryOver * value + Math.sqrt(1 - carryOver ** 2) * getNormal();
      return value;
    });
  };
}

type Generate = (carryOver: number) => number[];

const UNRELATED_SERIES: Record<string, (generate: Generate) => number[]> = {
  'no carry-over': (generate) => toScale(generate(0)),
  'carry-over 0.5': (generate) => toScale(generate(0.5)),
  'carry-over 0.8': (generate) => toScale(generate(0.8)),
  'carry-over 0.99': (generate) => generate(0.99),
  'carry-over 0.9 under noise': (generate) => {
    const noise = generate(0);
    return toScale(generate(0.9).map((value, index) => 0.8 * value + 0.6 * noise[index]!));
  },
  'a shared decline': (generate) =>
    toScale(
      generate(0.3).map((value, index, all) => 0.7 * value + 1.2 - (2.4 * index) / all.length),
    ),
  'rare events': (generate) => generate(0.5).map((value) => Number(value > 1.1)),
};

function calculateConnectedShare(runTrial: () => Connection): number {
  return Array.from({ length: TRIAL_COUNT }, runTrial).filter(isConnected).length / TRIAL_COUNT;
}

test.each(referenceCases)('matches SciPy and statsmodels on $name', (expected) => {
  const { statistic } = calculateConnection(
    buildSeries(expected.first, expected.days),
    buildSeries(expected.second, expected.days),
  );

  expect(statistic).toEqual({
    correlation: expect.closeTo(expected.correlation, 9),
    partialCorrelation: expect.closeTo(expected.partialCorrelation, 9),
    zScore: expect.closeTo(expected.zScore, 9),
  });
});

describe.each([14, 30, 90])('over %i days', (dayCount) => {
  test.each(Object.entries(UNRELATED_SERIES))(
    'unrelated series with %s are connected in no more than about 1 of 20 trials',
    (_name, generateValues) => {
      const generate = createSeriesGenerator(20_270_000 + dayCount);
      const generateSeries = () =>
        buildSeries(generateValues((carryOver) => generate(dayCount, carryOver)));

      const share = calculateConnectedShare(() =>
        calculateConnection(generateSeries(), generateSeries()),
      );

      expect(share).toBeLessThanOrEqual(0.055);
    },
  );
});

test('unrelated years with missing days are connected in no more than 1 of 20 trials', () => {
  const generate = createSeriesGenerator(20_270_001);
  const getRandom = createRandom(20_270_002);
  const generateSeries = () =>
    buildSeries(toScale(generate(365, 0.8))).filter(() => getRandom() < 0.7);

  const share = calculateConnectedShare(() =>
    calculateConnection(generateSeries(), generateSeries()),
  );

  expect(share).toBeLessThanOrEqual(0.05);
});

test('a correlation of 0.7 over 30 days is found in at least 3 of 4 trials', () => {
  const generate = createSeriesGenerator(20_270_003);

  const share = calculateConnectedShare(() => {
    const first = generate(30, 0.7);
    const second = generate(30, 0.3).map((noise, index) => 0.7 * (first[index]! + noise));
    return calculateConnection(buildSeries(toScale(first)), buildSeries(toScale(second)));
  });

  expect(share).toBeGreaterThanOrEqual(0.75);
});

describe('the result', () => {
  const MEANS = [3, 7, 4, 8, 2, 2, 9, 5, 1, 6, 6, 3, 8, 4];

  test.each([
    ['sameDirection', MEANS],
    ['oppositeDirection', MEANS.map((mean) => 10 - mean)],
    ['tooFewDays', MEANS.slice(0, 13)],
    ['tooLittleVariation', MEANS.map(() => 0)],
    ['tooLittleVariation', MEANS.map((mean) => Number(mean === 9))],
  ])('is %s in case %#', (expected, means) => {
    expect(calculateConnection(buildSeries(MEANS), buildSeries(means)).result).toBe(expected);
  });

  test('counts only the days that both series have', () => {
    const { sharedDayCount } = calculateConnection(
      buildSeries(MEANS),
      buildSeries([1, 2, 3], [0, 5, 20]),
    );

    expect(sharedDayCount).toBe(2);
  });

  test('is none for two series that only rise with time', () => {
    const rising = buildSeries(MEANS.map((_, index) => index));

    expect(calculateConnection(rising, rising).result).toBe('none');
  });
});

describe('the sentence', () => {
  const { describeConnection } = createTrackerLabels(i18n.t, createFormatter('en-GB', true));
  const PAIN = { kind: 'pain', label: '', valueType: 'scale0to10', unit: null } as const;
  const STRETCHING = { ...PAIN, kind: 'stretching', valueType: 'boolean' } as const;
  const DIARY = { ...PAIN, kind: 'custom', label: 'Diary', valueType: 'text' } as const;

  test.each([
    [
      PAIN,
      STRETCHING,
      'oppositeDirection',
      'Over 20 shared days, Pain tended to be lower on days with a yes for Stretching.',
    ],
    [
      STRETCHING,
      PAIN,
      'sameDirection',
      'Over 20 shared days, Stretching was more often a yes on days with higher Pain.',
    ],
    [
      PAIN,
      DIARY,
      'tooLittleVariation',
      'Pain and Diary have 20 shared days, but written entries have no values to compare.',
    ],
  ] as const)('suits the value types of case %#', (first, second, result, expected) => {
    expect(describeConnection(first, second, { result, sharedDayCount: 20, statistic: null })).toBe(
      expected,
    );
  });
});
