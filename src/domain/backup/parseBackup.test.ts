import { generateValue } from '../../../dev/sample/sampleValues';
import {
  assertBackupSize,
  createAlarmParser,
  createMeasurementParser,
  parseBackupDocument,
} from './parseBackup';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import { ValidationError } from '@/domain/validationError';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { buildBackupText } from '@test/support/backupHarness';

const TIME = { nowEpochMs: Date.parse('2027-01-11T08:00Z'), timeZone: 'Europe/Berlin' };
const TEXT = buildBackupText({
  alarms: [buildAlarm()],
  measurements: [buildMeasurement({ note: 'a\r\nb' }), buildMeasurement(), buildMeasurement()],
});

describe('parseBackupDocument', () => {
  const json = JSON.parse(TEXT);

  test.each([
    ['a BOM', `\uFEFF${TEXT}`],
    ['CRLF', TEXT.replaceAll('\n', '\r\n')],
    ['indentation', JSON.stringify(json, null, '\t')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(json).reverse()))],
  ])('gives the same result with %s', (_, text) => {
    expect(parseBackupDocument(text)).toEqual(parseBackupDocument(TEXT));
  });

  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a CSV', '\uFEFFtakenAt,trigger,alarmName,value,note\r\n', 'A CSV export can’t be restored'],
    ['other JSON', '{"version":1}', 'isn’t a Tidemark backup'],
    ['JSON null', 'null', 'isn’t a Tidemark backup'],
    ['a cut in the entries', TEXT.slice(0, -30), 'incomplete or damaged: it stops at entry 3'],
    [
      'a cut in the alarms',
      TEXT.slice(0, 120),
      'incomplete or damaged: it stops before its entries',
    ],
    ['a syntax error', TEXT.replace('"enabled":', '"enabled"'), 'no longer valid JSON'],
    ['a newer version', '{"format":"tidemark-backup","version":2}', 'format version 2'],
    ['version 0', TEXT.replace('"version":1', '"version":0'), '“version” has a value'],
    ['a missing list', TEXT.replace('"alarms"', '"other"'), '“alarms” is missing'],
  ])('refuses %s', (_, text, message) => {
    expect(() => parseBackupDocument(text)).toThrow(message);
  });

  test('refuses every truncation with a ValidationError', () => {
    for (let length = 0; length < TEXT.trimEnd().length; length += 1) {
      expect(() => parseBackupDocument(TEXT.slice(0, length))).toThrow(ValidationError);
    }
  });
});

test('the size limit is 100 MB, inclusive', () => {
  expect(() => assertBackupSize(100_000_000)).not.toThrow();
  expect(() => assertBackupSize(100_000_001)).toThrow(
    'This file is 101 MB. Tidemark can restore backups of up to 100 MB.',
  );
});

describe('createMeasurementParser', () => {
  test('names the record and the cause', () => {
    const record = buildMeasurement({
      id: 'abc',
      value: { scaleType: 'units', value: 100, unitLabel: null },
    });
    expect(() => createMeasurementParser()(record, 1233)).toThrow(
      'There is a problem with entry 1,234 (id abc). The count must be a whole number from 0 to 99.',
    );
  });

  test.each([
    [{ value: { scaleType: 'nrs11', value: 4.5 } }, 'whole number from 0 to 10'],
    [{ value: { scaleType: 'nrs11', value: '4' } }, '“value.value” has a value'],
    [{ value: { scaleType: 'mood', value: 4 } }, '“value.scaleType” has a value'],
    [{ value: { scaleType: 'swl', items: [1, 2] } }, 'There must be 5 answers, not 2'],
    [{ value: { scaleType: 'bp', systolic: 80, diastolic: 90, pulse: null } }, 'must be higher'],
    [{ note: 'a'.repeat(501) }, '1 character over the limit of 500'],
    [{ note: undefined }, '“note” is missing'],
    [{ takenAt: 1e16 }, '“takenAt” has a value'],
    [{ updatedAt: 1.5 }, '“updatedAt” has a value'],
    [{ utcOffsetMinutes: 1081 }, '“utcOffsetMinutes” has a value'],
    [{ id: '' }, 'entry 1. Its “id” has a value'],
  ])('refuses case %#', (overrides, message) => {
    expect(() => createMeasurementParser()(buildMeasurement(overrides), 0)).toThrow(message);
  });

  test('refuses a record that is not an object', () => {
    expect(() => createMeasurementParser()(null, 0)).toThrow('entry 1. It has no fields.');
  });

  test('names both records of a duplicate id', () => {
    const parseMeasurement = createMeasurementParser();
    parseMeasurement(buildMeasurement({ id: 'abc' }), 1);
    expect(() => parseMeasurement(buildMeasurement({ id: 'abc' }), 4)).toThrow(
      'entry 5 (id abc). It has the same id as entry 2.',
    );
  });

  test.each(['1965-03-01', '2099-03-01'])('accepts a time on %s', (date) => {
    const record = buildMeasurement({ takenAt: Date.parse(date) });
    expect(createMeasurementParser()(record, 0)).toEqual(record);
  });
});

describe('createAlarmParser', () => {
  test.each([
    [{ intervalValue: 0 }, 'The interval must be'],
    [{ intervalUnit: 'month' }, '“intervalUnit” has a value'],
    [{ scaleTypes: [] }, 'at least one scale'],
    [{ scaleTypes: ['bp', 'bp'] }, '“scaleTypes” has a value'],
    [{ startAt: '2027-02-30T08:00' }, 'valid start date'],
    [{ maskFromHour: 3 }, 'Quiet hours need'],
    [{ maskedWeekdays: [7] }, 'Quiet days must'],
    [{ id: 'a/b' }, '“id” has a value'],
  ])('refuses %j', (overrides, message) => {
    expect(() => createAlarmParser(TIME)(buildAlarm(overrides), 0)).toThrow(message);
  });

  test('accepts an alarm that never rings', () => {
    const record = buildAlarm({ enabled: false, maskFromHour: 5, maskToHour: 5 });
    expect(createAlarmParser(TIME)(record, 0).id).toBe(record.id);
  });

  test('drops scheduler fields', () => {
    const alarm = createAlarmParser(TIME)(buildAlarm({ pendingPromptAt: 1 }), 0);
    expect(alarm).not.toHaveProperty('pendingPromptAt');
  });
});

test.each(SCALE_TYPES)('the schema accepts a %s measurement', (scaleType) => {
  const value = generateValue(scaleType, { wellness: 0.5, random: () => 0.5, unitLabel: null });
  const measurement = buildMeasurement({ value });

  expect(createMeasurementParser()(measurement, 0)).toEqual(measurement);
});
