import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Period } from '@/domain/trends/period';

const PERIOD_LABELS: Record<Period, string> = {
  week: 'Week',
  month: 'Month',
  year: 'Year',
  all: 'All',
};

interface PeriodControlProps<Value> {
  periods: Value[];
  value: Value;
  onChange: (period: Value) => void;
}

export function PeriodControl<Value extends Period>(props: PeriodControlProps<Value>): ReactNode {
  return (
    <SegmentedControl
      label="Period"
      options={props.periods.map((value) => ({ value, label: PERIOD_LABELS[value] }))}
      value={props.value}
      onChange={props.onChange}
      // The control is in the fixed header, where a second row would crowd out the content.
      maxFontSizeMultiplier={1.7}
    />
  );
}
