import * as v from 'valibot';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupAlarm } from './backup';
import {
  alarmSchema,
  documentSchema,
  headerSchema,
  identitySchema,
  measurementSchema,
} from './backupSchema';
import { findAlarmErrors, NEVER_FIRES_MESSAGE } from '@/domain/alarms/alarmValidation';
import type { TimeOptions } from '@/domain/alarms/recurrence';
import { findMeasurementError, type Measurement } from '@/domain/measurements/measurement';
import { formatInteger } from '@/domain/text/count';
import { ValidationError } from '@/domain/validationError';

/** Parses the record at `index` of its list. Throws a ValidationError that names the record. */
type RecordParser<Item> = (record: unknown, index: number) => Item;

const MEGABYTE = 1_000_000;
export const MAX_BACKUP_MEGABYTES = 100;

const NOT_A_BACKUP_MESSAGE =
  'This file isn’t a Tidemark backup. Choose the .json file that “Back up” made. A CSV export can’t be restored.';

export function assertBackupSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_MEGABYTES * MEGABYTE) return;
  const size = formatInteger(Math.ceil(byteCount / MEGABYTE));
  throw new ValidationError(
    `This file is ${size} MB. Tidemark can restore backups of up to ${MAX_BACKUP_MEGABYTES} MB.`,
  );
}

function describeInvalidJson(text: string): string {
  if (text.trim() === '') return 'This file is empty.';
  if (!text.includes(`"${BACKUP_FORMAT}"`)) return NOT_A_BACKUP_MESSAGE;
  if (/\]\s*\}$/.test(text.trimEnd().slice(-100))) {
    return 'This backup is damaged: its text is no longer valid JSON. Try another copy of it.';
  }
  const measurementCount = text.match(/"takenAt"\s*:/g)?.length ?? 0;
  const position =
    measurementCount === 0 ? 'before its entries' : `at entry ${formatInteger(measurementCount)}`;
  return `This backup is incomplete or damaged: it stops ${position}. Try copying it to this phone again.`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new ValidationError(describeInvalidJson(text));
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  if (path === null) return 'It has no fields';
  return `Its “${path}” ${issue.input === undefined ? 'is missing' : 'has a value that isn’t allowed'}`;
}

/** Checks everything but the records, which the caller parses in batches. */
export function parseBackupDocument(text: string): v.InferOutput<typeof documentSchema> {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) throw new ValidationError(NOT_A_BACKUP_MESSAGE);
  if (json.version > BACKUP_VERSION) {
    throw new ValidationError(
      `This backup is from a newer Tidemark (format version ${json.version}). Update the app, then try again.`,
    );
  }
  const result = v.safeParse(documentSchema, json);
  if (result.success) return result.output;
  throw new ValidationError(`This backup is damaged. ${describeIssue(result.issues[0])}.`);
}

function createRecordParser<Item extends { id: string }>(
  noun: 'alarm' | 'entry',
  schema: v.GenericSchema<unknown, Item>,
  findError: (item: Item) => string | null,
): RecordParser<Item> {
  const indexById = new Map<string, number>();
  const formatRecordName = (index: number): string => `${noun} ${formatInteger(index + 1)}`;

  return (record, index) => {
    function throwError(cause: string): never {
      const id = v.is(identitySchema, record) ? ` (id ${record.id})` : '';
      throw new ValidationError(
        `There is a problem with ${formatRecordName(index)}${id}. ${cause}.`,
      );
    }

    const result = v.safeParse(schema, record);
    if (!result.success) throwError(describeIssue(result.issues[0]));
    const item = result.output;
    const error = findError(item);
    if (error !== null) throwError(error);
    const firstIndex = indexById.get(item.id);
    if (firstIndex !== undefined)
      throwError(`It has the same id as ${formatRecordName(firstIndex)}`);
    indexById.set(item.id, index);
    return item;
  };
}

/** Accepts an alarm that never fires, since a diary can hold one. */
export function createAlarmParser(time: TimeOptions): RecordParser<BackupAlarm> {
  return createRecordParser('alarm', alarmSchema, (alarm) => {
    const errors = Object.values(findAlarmErrors(alarm, time));
    return errors.find((error) => error !== null && error !== NEVER_FIRES_MESSAGE) ?? null;
  });
}

/** Accepts a time in the future, since a diary holds one after the clock is set back. */
export function createMeasurementParser(): RecordParser<Measurement> {
  return createRecordParser('entry', measurementSchema, findMeasurementError);
}
