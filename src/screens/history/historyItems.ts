import { getTakenLocalMs, type Measurement } from '@/domain/measurements/measurement';
import { getEpochDay, type EpochDay } from '@/domain/time/localTime';

export type HistoryItem =
  | { type: 'heading'; key: string; epochDay: EpochDay }
  | { type: 'entry'; key: string; measurement: Measurement; isFirst: boolean; isLast: boolean };

/** Puts a heading before each run of measurements that share a local date. */
export function listHistoryItems(measurements: Measurement[]): HistoryItem[] {
  const days = measurements.map((measurement) => getEpochDay(getTakenLocalMs(measurement)));
  return measurements.flatMap((measurement, index): HistoryItem[] => {
    const epochDay = getEpochDay(getTakenLocalMs(measurement));
    const isFirst = days[index - 1] !== epochDay;
    const isLast = days[index + 1] !== epochDay;
    const entry: HistoryItem = { type: 'entry', key: measurement.id, measurement, isFirst, isLast };
    return isFirst ? [{ type: 'heading', key: `day:${measurement.id}`, epochDay }, entry] : [entry];
  });
}
