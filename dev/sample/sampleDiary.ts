import type { Alarm } from '@/domain/alarms/alarm';
import { listOccurrences } from '@/domain/alarms/recurrence';
import { createTakenTime, type Measurement } from '@/domain/measurements/measurement';
import { getPrefill } from '@/domain/measurements/session';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { getEpochDay, toIsoDate } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import { createRandom } from './random';
import { generateValue } from './sampleValues';

export interface Diary {
  alarms: Alarm[];
  measurements: Measurement[];
}

interface TimeOptions {
  nowEpochMs: number;
  timeZone: string;
}

const DAY_COUNT = 90;
const ANSWER_RATE = 0.85;
const NOTE_RATE = 0.12;
const NOTES = [
  'Long walk by the river',
  'Sat at the desk all day, lower back stiff',
  'Took ibuprofen, 400 mg',
  'Physio session',
  'Busy day, skipped lunch',
  'Felt better after stretching',
];

function createAlarms(startDate: string, createdAt: number): Alarm[] {
  const alarms: Partial<Alarm>[] = [
    {
      name: 'Morning check-in',
      scaleTypes: ['sleep', 'bp'],
      startAt: '07:30',
      intervalValue: 1,
      intervalUnit: 'day',
    },
    {
      name: 'Back pain',
      scaleTypes: ['nrs11', 'energy'],
      startAt: '09:00',
      intervalValue: 4,
      maskFromHour: 22,
      maskToHour: 7,
    },
    { name: 'Coffee', startAt: '10:30', intervalValue: 6, maskFromHour: 18, maskToHour: 8 },
    {
      name: 'Weekly reflection',
      scaleTypes: ['swl', 'zungDep', 'zungAnx'],
      startAt: '19:00',
      intervalValue: 1,
      intervalUnit: 'week',
    },
  ];
  return alarms.map((alarm) =>
    buildAlarm({
      ...alarm,
      startAt: `${startDate}T${alarm.startAt}`,
      createdAt,
      updatedAt: createdAt,
    }),
  );
}

/** Ninety days of a person whose back pain slowly improves, with missed prompts and bad weeks. */
export function generateSampleDiary({ nowEpochMs, timeZone }: TimeOptions): Diary {
  const random = createRandom(20270111);
  const startEpochMs = nowEpochMs - DAY_COUNT * DAY_MS;
  const startDate = toIsoDate(getEpochDay(toLocalMs(startEpochMs, timeZone)));
  const alarms = createAlarms(startDate, startEpochMs);

  function createMeasurement(
    scaleType: ScaleType,
    epochMs: number,
    alarm: Alarm | null,
  ): Measurement {
    const dayIndex = (epochMs - startEpochMs) / DAY_MS;
    const wellness = 0.32 + (0.38 * dayIndex) / DAY_COUNT + 0.12 * Math.sin(dayIndex / 2.6);
    const takenAt = epochMs + 2 * MINUTE_MS;
    const note = NOTES[Math.floor((random() / NOTE_RATE) * NOTES.length)];
    return buildMeasurement({
      ...createTakenTime(takenAt, timeZone),
      value: generateValue(scaleType, { wellness, random, unitLabel: alarm?.name ?? 'Wine' }),
      note: note ?? getPrefill(alarm?.name ?? null).note,
      alarmId: alarm?.id ?? null,
      trigger: alarm ? 'alarm' : 'manual',
      promptedAt: alarm ? epochMs : null,
      createdAt: takenAt,
      updatedAt: takenAt,
    });
  }

  const searchOptions = { afterEpochMs: startEpochMs, occurrenceCount: 6 * DAY_COUNT, timeZone };
  const prompted = alarms.flatMap((alarm) =>
    listOccurrences(alarm, searchOptions)
      .filter((epochMs) => epochMs < nowEpochMs && random() < ANSWER_RATE)
      .flatMap((epochMs) =>
        alarm.scaleTypes.map((type) => createMeasurement(type, epochMs, alarm)),
      ),
  );
  const morningTimes = prompted.filter(({ value }) => value.scaleType === 'sleep');
  const manual = morningTimes.flatMap(({ takenAt }) => [
    createMeasurement('bristol', takenAt + Math.round(random() * HOUR_MS), null),
    ...(random() < 0.3 ? [createMeasurement('pain4', takenAt + 7 * HOUR_MS, null)] : []),
    ...(random() < 0.3 ? [createMeasurement('units', takenAt + 13 * HOUR_MS, null)] : []),
  ]);
  const measurements = [...prompted, ...manual].filter(({ takenAt }) => takenAt <= nowEpochMs);
  return { alarms, measurements };
}

/** `measurementCount` manual measurements of all scales, 27 a day: 100,000 span the last ten years. */
export function generateLargeDiary(
  measurementCount: number,
  { nowEpochMs, timeZone }: TimeOptions,
): Diary {
  const random = createRandom(measurementCount);
  const measurements = Array.from({ length: measurementCount }, (_, index) => {
    const takenAt = nowEpochMs - Math.round(((measurementCount - index) * DAY_MS) / 27);
    const scaleType = SCALE_TYPES[index % SCALE_TYPES.length] ?? 'nrs11';
    const unitLabel = random() < 0.7 ? 'Coffee' : 'Wine';
    return buildMeasurement({
      ...createTakenTime(takenAt, timeZone),
      value: generateValue(scaleType, {
        wellness: 0.5 + 0.3 * Math.sin(index / 900),
        random,
        unitLabel,
      }),
      note: NOTES[Math.floor(random() * 4 * NOTES.length)] ?? '',
      createdAt: takenAt,
      updatedAt: takenAt,
    });
  });
  return { alarms: createAlarms(toIsoDate(getEpochDay(nowEpochMs)), nowEpochMs), measurements };
}
