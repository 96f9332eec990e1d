import type { ReactNode } from 'react';
import { DateRangeCard } from './components/DateRangeCard';
import { ExportActions } from './components/ExportActions';
import { FilesCard } from './components/FilesCard';
import { FormatCard } from './components/FormatCard';
import { SummaryCard } from './components/SummaryCard';
import { useExportForm } from './hooks/useExportForm';
import { useExportRun } from './hooks/useExportRun';
import { NoMeasurements } from '@/components/NoMeasurements';
import { QueryView } from '@/components/QueryView';
import { TabLayout, TabScrollView } from '@/layouts/Tab.layout';
import { BackupCard } from '@/screens/backup/components/BackupCard';

export function ExportScreen(): ReactNode {
  const form = useExportForm();
  const { query, request } = form;
  const exportRun = useExportRun(request);
  const hasForm = query.isSuccess && !query.data.isDiaryEmpty;
  // The selection depends on the counts, so it is not final while they reload.
  const isReady = request.scaleTypes.length > 0 && !query.isFetching;

  return (
    <TabLayout title="Export">
      <TabScrollView>
        <QueryView query={query}>
          {({ dayRange, measurementCounts, isDiaryEmpty }) =>
            isDiaryEmpty ? (
              <NoMeasurements
                illustration="mail"
                title="Nothing to export yet"
                message="Once you have recorded something, you can email it as a spreadsheet file."
              />
            ) : (
              <>
                <SummaryCard
                  scaleTypes={request.scaleTypes}
                  dayRange={dayRange}
                  measurementCounts={measurementCounts}
                />
                <DateRangeCard choice={form.rangeChoice} onChange={form.setRangeChoice} />
                <FilesCard
                  measurementCounts={measurementCounts}
                  availableTypes={form.availableTypes}
                  selectedTypes={request.scaleTypes}
                  onToggle={form.toggleFile}
                  onToggleAll={form.toggleAllFiles}
                />
                <FormatCard />
              </>
            )
          }
        </QueryView>
        <BackupCard />
      </TabScrollView>
      {(hasForm || exportRun.isRunning) && <ExportActions {...exportRun} isDisabled={!isReady} />}
    </TabLayout>
  );
}
