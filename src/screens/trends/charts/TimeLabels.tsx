import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartLabel } from './ChartLabel';
import type { DayRange } from '@/domain/time/localTime';
import { listTimeTicks } from '@/domain/trends/timeAxis';

export const TIME_LABELS_HEIGHT = 24;

const LABEL_WIDTH = 54;
const MIN_TICK_DISTANCE = 54;
const MIN_WEEKDAY_WIDTH = 30;

/** How far a label's box may reach into the padding of its card. */
const MAX_OVERHANG = 16;

export function TimeLabels({ range, width }: { range: DayRange; width: number }): ReactNode {
  const ticks = listTimeTicks(range, Math.floor(width / MIN_TICK_DISTANCE));
  const isCrowded = width / ticks.length < MIN_WEEKDAY_WIDTH;
  const maxLeft = width - LABEL_WIDTH + MAX_OVERHANG;
  return (
    <View aria-hidden className="self-end" style={{ width, height: TIME_LABELS_HEIGHT }}>
      {ticks.map(({ position, label }) => (
        <ChartLabel
          key={position}
          className="absolute top-1.5 text-center"
          style={{
            width: LABEL_WIDTH,
            left: Math.min(maxLeft, position * width - LABEL_WIDTH / 2),
          }}
        >
          {isCrowded ? label.charAt(0) : label}
        </ChartLabel>
      ))}
    </View>
  );
}
