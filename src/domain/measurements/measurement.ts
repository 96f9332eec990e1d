import type { ScaleValue } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { findValueError } from '@/domain/scales/scales';
import { findLengthError } from '@/domain/text/length';
import { MINUTE_MS } from '@/domain/time/duration';
import type { DayRange, LocalMs } from '@/domain/time/localTime';
import { getUtcOffsetMinutes, toEpochMs } from '@/domain/time/timeZone';

export const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_NOTE_LENGTH = 500;

/** An instant, with the UTC offset that applied where the measurement was taken. */
export interface TakenTime {
  takenAt: number;
  utcOffsetMinutes: number;
}

export interface Measurement extends TakenTime {
  id: string;
  value: ScaleValue;
  alarmId: string | null;
  trigger: 'alarm' | 'manual';
  promptedAt: number | null;
  note: string;
  createdAt: number;
  updatedAt: number;
}

export interface MeasurementFilter {
  scaleType?: ScaleType;
  /** Matches the units measurements that have one of these labels, or no label if it is empty. */
  unitLabels?: string[];
  /** Matched against each measurement's own local date. */
  dayRange?: DayRange;
  noteQuery?: string;
}

/** The sort key of a row. `sequence` orders rows with an equal `takenAt`. */
export interface PageCursor {
  takenAt: number;
  sequence: number;
}

export interface MeasurementPage {
  measurements: Measurement[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export function getTakenLocalMs({ takenAt, utcOffsetMinutes }: TakenTime): LocalMs {
  return takenAt + utcOffsetMinutes * MINUTE_MS;
}

export function findNoteError(note: string): string | null {
  return findLengthError('The note', note, MAX_NOTE_LENGTH);
}

export function findFutureTimeError(takenAt: number, nowEpochMs: number): string | null {
  return takenAt > nowEpochMs ? 'This time is in the future. Choose an earlier one.' : null;
}

export function findMeasurementError({ value, note }: Measurement): string | null {
  return findValueError(value) ?? findNoteError(note);
}

/**
 * Returns `original` moved to another local time. A measurement that was taken in another zone keeps
 * its UTC offset; any other takes the offset that `timeZone` has at the new time.
 */
export function moveTakenTime(original: TakenTime, localMs: LocalMs, timeZone: string): TakenTime {
  const { takenAt, utcOffsetMinutes } = original;
  if (utcOffsetMinutes !== getUtcOffsetMinutes(takenAt, timeZone)) {
    return { takenAt: localMs - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
  }
  return createTakenTime(toEpochMs(localMs, timeZone), timeZone);
}

export function createTakenTime(takenAt: number, timeZone: string): TakenTime {
  return { takenAt, utcOffsetMinutes: getUtcOffsetMinutes(takenAt, timeZone) };
}
