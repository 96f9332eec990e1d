import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Measurement } from '@/domain/measurements/measurement';
import { HistoryRow } from '@/screens/history/components/HistoryRow';
import { listHistoryItems } from '@/screens/history/historyItems';

export function UnlabelledMeasurements({
  measurements,
}: {
  measurements: Measurement[];
}): ReactNode {
  return (
    <View>
      <SectionHeading>Entries</SectionHeading>
      <Text variant="caption" className="px-1">
        These could be of different things, so they are never added up. Open one to say what it was.
      </Text>
      {listHistoryItems(measurements).map((item) => (
        <HistoryRow key={item.key} item={item} />
      ))}
    </View>
  );
}
