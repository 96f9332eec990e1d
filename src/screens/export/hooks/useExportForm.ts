import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { resolveDayRange, type RangeChoice } from '@/domain/export/exportRange';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import type { DayRange } from '@/domain/time/localTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices, useSettings } from '@/hooks/useServices';
import { toggleItem } from '@/lib/toggleItem';
import type { ExportRequest } from '@/services/exportFiles';

interface DiaryCounts {
  /** The range that was counted, which lags behind the chosen one while a query runs. */
  dayRange?: DayRange;
  measurementCounts: Record<ScaleType, number>;
  isDiaryEmpty: boolean;
}

interface ExportForm {
  query: UseQueryResult<DiaryCounts>;
  request: ExportRequest;
  rangeChoice: RangeChoice;
  /** The scales that have a measurement in the range. */
  availableTypes: ScaleType[];
  setRangeChoice: (choice: RangeChoice) => void;
  toggleFile: (scaleType: ScaleType) => void;
  toggleAllFiles: () => void;
}

export function useExportForm(): ExportForm {
  const { exporter, measurements } = useServices();
  const { csvFormat } = useSettings();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>({ preset: 'all', customRange: null });
  // Null selects every file. An explicit selection never grows when the range or the diary does.
  const [checkedTypes, setCheckedTypes] = useState<ScaleType[] | null>(null);
  const dayRange = resolveDayRange(rangeChoice, useLocalTime().today);

  const query = useDiaryQuery(['measurements', 'exportCounts', dayRange], async () => ({
    dayRange,
    measurementCounts: await exporter.countMeasurements(dayRange),
    isDiaryEmpty: (await measurements.listFrequentScaleTypes()).length === 0,
  }));
  const availableTypes = SCALE_TYPES.filter(
    (type) => (query.data?.measurementCounts[type] ?? 0) > 0,
  );
  const scaleTypes = availableTypes.filter((type) => checkedTypes?.includes(type) ?? true);

  return {
    query,
    request: { scaleTypes, dayRange, format: csvFormat },
    rangeChoice,
    availableTypes,
    setRangeChoice,
    toggleFile: (scaleType) =>
      setCheckedTypes(toggleItem(SCALE_TYPES, checkedTypes ?? availableTypes, scaleType)),
    toggleAllFiles: () => setCheckedTypes(scaleTypes.length === availableTypes.length ? [] : null),
  };
}
