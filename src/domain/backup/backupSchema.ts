import * as v from 'valibot';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupAlarm } from './backup';
import { INTERVAL_UNITS } from '@/domain/alarms/recurrence';
import { MAX_UTC_OFFSET_MINUTES, type Measurement } from '@/domain/measurements/measurement';
import { SCALE_TYPES } from '@/domain/scales/scaleType';

// These schemas check structure. The ranges of scales and schedules are the domain's own rules.

/** The instants whose local date has a four-digit year at every UTC offset. */
const epochMsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(Date.parse('0000-01-02T00:00:00Z')),
  v.maxValue(Date.parse('9999-12-31T00:00:00Z')),
);

/** An alarm's id becomes part of notification ids and of a URL. */
const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

const labelSchema = v.nullable(v.pipe(v.string(), v.nonEmpty()));

export const identitySchema = v.object({ id: idSchema });

/** The fields that every format version keeps. */
export const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });

export const documentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: epochMsSchema,
  alarms: v.array(v.unknown()),
  measurements: v.array(v.unknown()),
});

export const alarmSchema: v.GenericSchema<unknown, BackupAlarm> = v.object({
  id: idSchema,
  name: labelSchema,
  scaleTypes: v.pipe(
    v.array(v.picklist(SCALE_TYPES)),
    v.check((scaleTypes) => new Set(scaleTypes).size === scaleTypes.length),
  ),
  enabled: v.boolean(),
  startAt: v.string(),
  intervalValue: v.number(),
  intervalUnit: v.picklist(INTERVAL_UNITS),
  maskedWeekdays: v.array(v.number()),
  maskFromHour: v.nullable(v.number()),
  maskToHour: v.nullable(v.number()),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

const scaleValueSchema = v.variant('scaleType', [
  v.object({ scaleType: v.picklist(['pain4', 'nrs11', 'energy', 'bristol']), value: v.number() }),
  v.object({ scaleType: v.picklist(['swl', 'zungDep', 'zungAnx']), items: v.array(v.number()) }),
  v.object({ scaleType: v.literal('sleep'), quality: v.number(), hours: v.number() }),
  v.object({
    scaleType: v.literal('bp'),
    systolic: v.number(),
    diastolic: v.number(),
    pulse: v.nullable(v.number()),
  }),
  v.object({ scaleType: v.literal('units'), value: v.number(), unitLabel: labelSchema }),
]);

export const measurementSchema: v.GenericSchema<unknown, Measurement> = v.object({
  id: idSchema,
  value: scaleValueSchema,
  takenAt: epochMsSchema,
  utcOffsetMinutes: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MAX_UTC_OFFSET_MINUTES),
    v.maxValue(MAX_UTC_OFFSET_MINUTES),
  ),
  alarmId: v.nullable(idSchema),
  trigger: v.picklist(['alarm', 'manual']),
  promptedAt: v.nullable(epochMsSchema),
  note: v.string(),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});
