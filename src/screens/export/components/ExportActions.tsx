import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ExportRun } from '../hooks/useExportRun';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

const STEP_LABELS = { csv: 'Preparing files', zip: 'Making a zip' };

/** The bar above the tabs. It stays in view while the form scrolls. */
export function ExportActions(props: ExportRun & { isDisabled: boolean }): ReactNode {
  const { progress, startExport, cancelExport } = props;
  const isDisabled = props.isDisabled || props.isRunning;
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-border px-4 py-2.5">
      {progress === null ? (
        <>
          <Button
            label="Share or save"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => startExport('share')}
            className="grow px-3.5"
          />
          <Button
            label="Send by email"
            isDisabled={isDisabled}
            onPress={() => startExport('email')}
            className="grow-3 px-3.5"
          />
        </>
      ) : (
        <>
          <View className="flex-1 gap-2 px-1">
            <Text variant="label" className="text-sm tabular-nums">
              {`${STEP_LABELS[progress.step]}, ${Math.round(100 * progress.fraction)}%`}
            </Text>
            <ProgressBar
              label={STEP_LABELS[progress.step]}
              completedCount={progress.fraction}
              totalCount={1}
            />
          </View>
          <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        </>
      )}
    </View>
  );
}
