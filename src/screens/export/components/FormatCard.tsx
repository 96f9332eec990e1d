import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Card, CardHeader } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { CsvFormat } from '@/domain/export/csv';
import { useServices, useSettings } from '@/hooks/useServices';

const FORMAT_OPTIONS: { value: CsvFormat; label: string }[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'semicolon', label: 'Semicolons' },
];

const FORMAT_CAPTIONS: Record<CsvFormat, string> = {
  standard: 'Commas, decimals as 7.5',
  semicolon: 'Semicolons, decimals as 7,5',
};

export function FormatCard(): ReactNode {
  const { settings } = useServices();
  const { csvFormat } = useSettings();
  return (
    <Card>
      <CardHeader icon={FileSpreadsheet} title="Format" caption={FORMAT_CAPTIONS[csvFormat]} />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={csvFormat}
        onChange={(value) => settings.updateSettings({ csvFormat: value })}
      />
      <Text variant="caption">
        Choose semicolons if your spreadsheet puts everything in one column.
      </Text>
    </Card>
  );
}
