import { getTakenLocalMs, type Measurement } from '@/domain/measurements/measurement';
import { getEpochDay, type EpochDay } from '@/domain/time/localTime';

export type HistoryItem =
  | { type: 'heading'; key: string; epochDay: EpochDay }
  | {
      type: 'measurement';
      key: string;
      measurement: Measurement;
      isFirst: boolean;
      isLast: boolean;
    };

/** Puts a heading before each run of measurements that share a local date. */
export function listHistoryItems(measurements: Measurement[]): HistoryItem[] {
  const rows = measurements.map((measurement) => ({
    measurement,
    epochDay: getEpochDay(getTakenLocalMs(measurement)),
  }));
  return rows.flatMap(({ measurement, epochDay }, index): HistoryItem[] => {
    const isFirst = rows[index - 1]?.epochDay !== epochDay;
    const isLast = rows[index + 1]?.epochDay !== epochDay;
    const item: HistoryItem = {
      type: 'measurement',
      key: measurement.id,
      measurement,
      isFirst,
      isLast,
    };
    return isFirst ? [{ type: 'heading', key: `day:${measurement.id}`, epochDay }, item] : [item];
  });
}
