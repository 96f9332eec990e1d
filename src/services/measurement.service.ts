import type { ServiceContext } from './serviceContext';
import { clearPendingPrompt, selectAlarm } from '@/database/alarm.repository';
import {
  deleteMeasurementRow,
  selectFrequentScaleTypes,
  selectFrequentUnitLabels,
  selectMeasurementPage,
  selectMeasurementsById,
  upsertMeasurements,
} from '@/database/measurement.repository';
import {
  createTakenTime,
  findFutureTimeError,
  findMeasurementError,
  type Measurement,
  type MeasurementFilter,
  type MeasurementPage,
  type PageCursor,
  type TakenTime,
} from '@/domain/measurements/measurement';
import type { Answer, Prompt } from '@/domain/measurements/session';
import type { ScaleType } from '@/domain/scales/scaleType';
import { getNextUpdatedAt } from '@/domain/updatedAt';
import { assertNoError, ValidationError } from '@/domain/validationError';

interface CompletedSession {
  answers: Answer[];
  prompt: Prompt | null;
  /** Null records the current time. */
  takenTime: TakenTime | null;
}

export interface MeasurementService {
  /** Saves every answer and clears the pending prompt, in one transaction. */
  saveSession(session: CompletedSession): Promise<void>;
  updateMeasurement(stored: Measurement, edits: Answer & TakenTime): Promise<void>;
  deleteMeasurement(id: string): Promise<void>;
  /** Newest first. */
  listPage(filter: MeasurementFilter, cursor: PageCursor | null): Promise<MeasurementPage>;
  /** Returns the latest measurement before `beforeEpochMs`, or the latest of all if that is null. */
  findPrevious(scaleType: ScaleType, beforeEpochMs: number | null): Promise<Measurement | null>;
  listFrequentScaleTypes(): Promise<ScaleType[]>;
  listFrequentUnitLabels(): Promise<string[]>;
}

const PAGE_ROW_COUNT = 60;

export function createMeasurementService(context: ServiceContext): MeasurementService {
  const { connection, dataChanges } = context;
  const { clock, device } = context.adapters;

  function createMeasurements({ answers, prompt, takenTime }: CompletedSession): Measurement[] {
    const nowEpochMs = clock.getNowEpochMs();
    const time = takenTime ?? createTakenTime(nowEpochMs, clock.getTimeZone());
    assertNoError(findFutureTimeError(time.takenAt, nowEpochMs));
    return answers.map((answer) => ({
      ...answer,
      ...time,
      id: device.createId(),
      alarmId: prompt?.alarmId ?? null,
      trigger: prompt === null ? 'manual' : 'alarm',
      promptedAt: prompt?.promptedAt ?? null,
      createdAt: nowEpochMs,
      updatedAt: nowEpochMs,
    }));
  }

  function readPage(
    filter: MeasurementFilter,
    cursor: PageCursor | null,
    rowCount: number,
  ): Promise<MeasurementPage> {
    return connection.runQuery((database) =>
      selectMeasurementPage(database, { filter, cursor, rowCount, order: 'newestFirst' }),
    );
  }

  return {
    async saveSession(session) {
      const { prompt } = session;
      const measurements = createMeasurements(session);
      measurements.map(findMeasurementError).forEach(assertNoError);
      await connection.runTransaction(async (database) => {
        // The alarm may have been deleted since it prompted.
        const alarmId = (prompt && (await selectAlarm(database, prompt.alarmId)))?.id ?? null;
        await upsertMeasurements(
          database,
          measurements.map((measurement) => ({ ...measurement, alarmId })),
        );
        if (prompt !== null && prompt.promptedAt !== null) {
          await clearPendingPrompt(database, prompt.alarmId, prompt.promptedAt);
        }
      });
      dataChanges.emit('measurements');
      if (prompt !== null) dataChanges.emit('alarms');
    },

    async updateMeasurement(stored, edits) {
      const nowEpochMs = clock.getNowEpochMs();
      const measurement = { ...stored, ...edits, updatedAt: getNextUpdatedAt(stored, nowEpochMs) };
      assertNoError(findMeasurementError(measurement));
      if (edits.takenAt !== stored.takenAt) {
        assertNoError(findFutureTimeError(edits.takenAt, nowEpochMs));
      }
      await connection.runTransaction(async (database) => {
        // `stored` may come from a list that was still reloading after an earlier write.
        const [current] = await selectMeasurementsById(database, [stored.id]);
        if (current?.updatedAt !== stored.updatedAt) {
          throw new ValidationError(
            'This entry has changed since you opened it. Go back and open it again.',
          );
        }
        await upsertMeasurements(database, [{ ...measurement, alarmId: current.alarmId }]);
      });
      dataChanges.emit('measurements');
    },

    async deleteMeasurement(id) {
      await connection.runTransaction((database) => deleteMeasurementRow(database, id));
      dataChanges.emit('measurements');
    },

    listPage: (filter, cursor) => readPage(filter, cursor, PAGE_ROW_COUNT),

    async findPrevious(scaleType, beforeEpochMs) {
      const cursor = beforeEpochMs === null ? null : { takenAt: beforeEpochMs, sequence: 0 };
      return (await readPage({ scaleType }, cursor, 1)).measurements[0] ?? null;
    },

    listFrequentScaleTypes: () => connection.runQuery(selectFrequentScaleTypes),
    listFrequentUnitLabels: () => connection.runQuery(selectFrequentUnitLabels),
  };
}
