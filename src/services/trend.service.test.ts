import * as fc from 'fast-check';
import { createServiceContext } from './serviceContext';
import { createTrendService } from './trend.service';
import { upsertMeasurements } from '@/database/measurement.repository';
import { getTakenLocalMs } from '@/domain/measurements/measurement';
import { fromCalendarDate, getEpochDay } from '@/domain/time/localTime';
import { MAX_BUCKET_COUNT, countBuckets, type Period } from '@/domain/trends/period';
import { createFakeAdapters } from '@test/fakes/adapters';
import { buildPastMeasurement } from '@test/fakes/records';

const TODAY = fromCalendarDate({ year: 2027, month: 1, day: 11 });

const buildPain = (value: number) => ({ scaleType: 'nrs11', value });
const buildUnits = (value: number, unitLabel) => ({ scaleType: 'units', value, unitLabel });

async function createService(measurements) {
  const adapters = await createFakeAdapters();
  const context = await createServiceContext(adapters);
  await upsertMeasurements(adapters.database, measurements);
  return { service: createTrendService(context), database: adapters.database };
}

async function listTrends(measurements) {
  return (await createService(measurements)).service.listTrends('week', TODAY);
}

async function findDetail(measurements, period: Period = 'week') {
  const { scaleType, unitLabel = null } = measurements[0].value;
  const { service } = await createService(measurements);
  return (await service.findTrendDetail({ scaleType, unitLabel }, { period, today: TODAY }))!;
}

function listAverages(buckets) {
  return buckets.map(({ firstDay, average }) => [TODAY - firstDay, average.primary]);
}

test('a day without entries has no bucket, and a recorded zero has one', async () => {
  const trend = await findDetail([
    buildPastMeasurement(buildPain(0), 2),
    buildPastMeasurement(buildPain(6)),
  ]);

  expect(listAverages(trend.buckets)).toEqual([
    [2, 0],
    [0, 6],
  ]);
});

test('the period before ends on the day before the period starts', async () => {
  const measurements = [
    [1, 6],
    [3, 7],
    [5, 13],
    [10, 14],
  ].map(([value, daysAgo]) => buildPastMeasurement(buildPain(value), daysAgo));

  const trend = await findDetail(measurements);

  expect(trend.statistics?.average.primary).toBe(1);
  expect(trend.previousStatistics?.average.primary).toBe(4);
});

test('units are totalled by day, separately for each label', async () => {
  const trends = await listTrends([
    buildPastMeasurement(buildUnits(2, 'Coffee'), 1),
    buildPastMeasurement(buildUnits(1, 'Coffee'), 1),
    buildPastMeasurement(buildUnits(5, 'Coffee'), 3),
    buildPastMeasurement(buildUnits(20, 'Cigarettes')),
  ]);

  expect(
    trends.map(({ series, statistics }) => [series.unitLabel, statistics?.average.primary]),
  ).toEqual([
    ['Cigarettes', 20],
    ['Coffee', 4],
  ]);
});

test.each([
  ['coffee', 'Coffee'],
  ['CAFÉ', 'Café'],
  ['WEISSBIER', 'Weißbier'],
  ['ΚΑΦΈΣ', 'Καφές'],
])('the labels %s and %s are one series, named by the later one', async (earlier, later) => {
  const trends = await listTrends([
    buildPastMeasurement(buildUnits(1, earlier), 1),
    buildPastMeasurement(buildUnits(3, later)),
  ]);

  expect(trends).toMatchObject([
    { series: { unitLabel: later, firstDay: TODAY - 1 }, statistics: { measurementCount: 2 } },
  ]);
});

test('a label that looks like SQL stays text', async () => {
  const label = `') OR 1=1 --%?`;

  const trend = await findDetail([
    buildPastMeasurement(buildUnits(1, label)),
    buildPastMeasurement(buildUnits(9, 'Tea')),
  ]);

  expect(trend.statistics?.max.primary).toBe(1);
});

test('unlabelled units are returned singly, with no totals to draw', async () => {
  const measurements = [
    buildPastMeasurement(buildUnits(2, null), 0, 9),
    buildPastMeasurement(buildUnits(7, null), 0, 8),
  ];

  expect(await findDetail(measurements)).toMatchObject({
    measurements,
    buckets: [],
    days: [],
    dayParts: [],
  });
});

test('a series that is older than the period shows the period of its last entry', async () => {
  const [trend] = await listTrends([buildPastMeasurement(buildPain(3), 400)]);

  expect(trend).toMatchObject({
    timeline: { lastDay: TODAY - 400 },
    statistics: { measurementCount: 1 },
  });
});

test('an entry dated tomorrow by a zone further east is in the current period', async () => {
  const trend = await findDetail([
    buildPastMeasurement(buildPain(2), -1, 1, 13 * 60),
    buildPastMeasurement(buildPain(4)),
  ]);

  expect(trend.statistics?.measurementCount).toBe(2);
});

test('blood pressure aggregates both pressures', async () => {
  const measurements = [
    [120, 90],
    [140, 70],
  ].map(([systolic, diastolic]) =>
    buildPastMeasurement({ scaleType: 'bp', systolic, diastolic, pulse: null }),
  );

  expect((await findDetail(measurements)).statistics).toMatchObject({
    min: { primary: 120, secondary: 70 },
    average: { primary: 130, secondary: 80 },
    max: { primary: 140, secondary: 90 },
  });
});

test('a distribution counts the entries of each value', async () => {
  const measurements = [4, 2, 4].map((value) =>
    buildPastMeasurement({ scaleType: 'bristol', value }),
  );

  expect((await findDetail(measurements)).valueCounts).toEqual([
    { value: 2, measurementCount: 1 },
    { value: 4, measurementCount: 2 },
  ]);
});

test('the parts of the day follow the local time of each entry', async () => {
  const trend = await findDetail([
    buildPastMeasurement(buildPain(2), 0, 6, -8 * 60),
    buildPastMeasurement(buildPain(4), 1, 11, 9 * 60),
    buildPastMeasurement(buildPain(9), 1, 23, 0),
  ]);

  expect(trend.dayParts.map(({ index, value }) => [index, value.primary])).toEqual([
    [1, 3],
    [3, 9],
  ]);
});

test('buckets are the same when numbers are bound as REAL, as on iOS', async () => {
  const { service, database } = await createService([
    buildPastMeasurement(buildPain(2), 1, 8),
    buildPastMeasurement(buildPain(4), 0, 9),
  ]);
  const findYear = () =>
    service.findTrendDetail(
      { scaleType: 'nrs11', unitLabel: null },
      { period: 'year', today: TODAY },
    );
  const expected = await findYear();
  const { selectRows } = database;
  database.selectRows = (sql, parameters = []) => {
    const types = parameters.map((parameter) => typeof parameter);
    return selectRows(
      sql.replace(/\?/g, () => (types.shift() === 'number' ? '(? * 1.0)' : '?')),
      parameters,
    );
  };

  expect(await findYear()).toEqual(expected);
});

test('"all" puts every entry in the bucket of its own local date, in a bounded number of buckets', async () => {
  const measurementArbitrary = fc
    .tuple(
      fc.integer({ min: 0, max: 10 }),
      fc.oneof(fc.nat(3), fc.nat(25_000)),
      fc.nat(23),
      fc.integer({ min: -18 * 60, max: 18 * 60 }),
    )
    .map(([value, ...time]) => buildPastMeasurement(buildPain(value), ...time));
  const property = fc.asyncProperty(
    fc.array(measurementArbitrary, { minLength: 1 }),
    async (measurements) => {
      const { buckets, timeline, statistics } = await findDetail(measurements, 'all');

      const days = measurements.map((measurement) => getEpochDay(getTakenLocalMs(measurement)));
      expect(statistics?.measurementCount).toBe(measurements.length);
      expect(countBuckets(timeline)).toBeLessThanOrEqual(MAX_BUCKET_COUNT);
      expect(buckets.map(({ measurementCount }) => measurementCount)).toEqual(
        buckets.map(
          ({ firstDay, lastDay }) => days.filter((day) => day >= firstDay && day <= lastDay).length,
        ),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('each query seeks in the index of its series', async () => {
  const { service, database } = await createService(
    [buildPain(1), buildUnits(1, 'Tea'), buildUnits(1, 'tea'), buildUnits(1, null)].map((value) =>
      buildPastMeasurement(value),
    ),
  );
  const { selectRows } = database;
  const selectSpy = jest.spyOn(database, 'selectRows');
  await service.listTrends('month', TODAY);
  await service.findTrendDetail(
    { scaleType: 'units', unitLabel: 'Tea' },
    { period: 'month', today: TODAY },
  );

  expect(selectSpy).toHaveBeenCalled();
  for (const [sql, parameters] of selectSpy.mock.calls) {
    const plan = await selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    const indexName = sql.includes("'units'") ? 'by_unit_label' : 'by_scale';
    for (const { detail } of plan.filter((row) => row.detail.includes('measurements'))) {
      expect(detail).toMatch(new RegExp(`^SEARCH .*${indexName}`));
    }
  }
});

test('the unfinished total of today does not lower the statistics of units', async () => {
  const trend = await findDetail([
    buildPastMeasurement(buildUnits(4, 'Coffee'), 1),
    buildPastMeasurement(buildUnits(1, 'Coffee')),
  ]);

  expect(trend.statistics).toMatchObject({
    measurementCount: 2,
    min: { primary: 4 },
    average: { primary: 4 },
  });
});
