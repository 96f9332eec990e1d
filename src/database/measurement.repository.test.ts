import * as fc from 'fast-check';
import { createConnection } from './connection';
import {
  selectFrequentScaleTypes,
  selectMeasurementPage,
  upsertMeasurements,
} from './measurement.repository';
import { fromCalendarDate } from '@/domain/time/localTime';
import { openMemoryDatabase } from '@test/fakes/database';
import { buildMeasurement } from '@test/fakes/records';
import { VALUE_RANGES } from '@test/support/valueRanges';

async function createDatabase(measurements) {
  const database = await openMemoryDatabase();
  await createConnection(database);
  await upsertMeasurements(database, measurements);
  return database;
}

async function readAllPages(database, { filter = {}, order = 'oldestFirst', rowCount = 100 } = {}) {
  const measurements = [];
  let cursor = null;
  do {
    const page = await selectMeasurementPage(database, { filter, order, cursor, rowCount });
    measurements.push(...page.measurements);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return measurements;
}

test.each(VALUE_RANGES)('stores both ends of the %s range', async (_name, min, max, buildValue) => {
  const measurements = [min, max].map((number) => buildMeasurement({ value: buildValue(number) }));

  expect(await readAllPages(await createDatabase(measurements))).toEqual(measurements);
});

test.each([
  { scaleType: 'nrs11', value: 11 },
  { scaleType: 'nrs11', value: null },
  { scaleType: 'bp', systolic: 80, diastolic: 90, pulse: null },
  { scaleType: 'swl', items: [7, 7] },
  { scaleType: 'unknown', value: 1 },
])('a CHECK constraint rejects %j', async (value) => {
  await expect(createDatabase([buildMeasurement({ value })])).rejects.toThrow('CHECK constraint');
});

test('paging neither repeats nor skips rows with equal times', async () => {
  const timesArbitrary = fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(timesArbitrary, fc.integer({ min: 1, max: 7 }), async (times, rowCount) => {
      const measurements = times.map((takenAt) => buildMeasurement({ takenAt }));
      const database = await createDatabase(measurements);

      expect(await readAllPages(database, { order: 'newestFirst', rowCount })).toEqual(
        measurements.toSorted((a, b) => a.takenAt - b.takenAt).reverse(),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each([
  ['%', ['100% fine']],
  ['_', ['a_b']],
  ["'; --", ["it's'; -- text"]],
  ['ÜBEL', ['Übelkeit']],
  ['cafe', ['Café']],
  ['боль', ['Боль']],
])('a search for %j finds %j', async (noteQuery, expected) => {
  const notes = ['100% fine', 'a_b', "it's'; -- text", 'Übelkeit', 'Café', 'Боль', ''];
  const database = await createDatabase(notes.map((note) => buildMeasurement({ note })));

  const matches = await readAllPages(database, { filter: { noteQuery } });

  expect(matches.map(({ note }) => note)).toEqual(expected);
});

test('a day range uses the local date of each measurement', async () => {
  const buildAt = (note, time, utcOffsetMinutes) =>
    buildMeasurement({ note, takenAt: Date.parse(time), utcOffsetMinutes });
  const database = await createDatabase([
    buildAt('first minute', '2027-01-05T00:00+14:00', 840),
    buildAt('previous day', '2027-01-04T23:59-11:00', -660),
    buildAt('next day', '2027-01-06T00:00+14:00', 840),
    buildAt('last minute', '2027-01-05T23:59-11:00', -660),
  ]);
  const day = fromCalendarDate({ year: 2027, month: 1, day: 5 });

  const matches = await readAllPages(database, {
    filter: { dayRange: { firstDay: day, lastDay: day } },
  });

  expect(matches.map(({ note }) => note)).toEqual(['first minute', 'last minute']);
});

test('frequent scales come from the latest 200 measurements only', async () => {
  const scaleTypes = [
    ...Array(300).fill('pain4'),
    ...Array(120).fill('energy'),
    ...Array(80).fill('nrs11'),
  ];
  const database = await createDatabase(
    scaleTypes.map((scaleType, takenAt) =>
      buildMeasurement({ takenAt, value: { scaleType, value: 1 } }),
    ),
  );

  expect(await selectFrequentScaleTypes(database)).toEqual(['energy', 'nrs11']);
});
