import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColor, type Hue } from '@/hooks/useColor';

interface ProgressBarProps {
  label: string;
  completedCount: number;
  totalCount: number;
  hue?: Hue;
}

export function ProgressBar(props: ProgressBarProps): ReactNode {
  const { label, completedCount, totalCount, hue = 'accent' } = props;
  const percent = Math.round((100 * completedCount) / Math.max(1, totalCount));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surface-tertiary"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColor(hue) }}
      />
    </View>
  );
}
