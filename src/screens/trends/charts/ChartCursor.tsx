import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ChartLabel } from './ChartLabel';
import { findNearestIndex, type TimePoint } from '@/domain/trends/timePoints';
import { useServices } from '@/hooks/useServices';

/** A drag becomes a scrub after this horizontal distance, and a scroll after this vertical one. */
const DRAG_THRESHOLD = 8;

/** How far the tooltip may reach into the padding of its card. */
const MAX_OVERHANG = 8;

/** The space that the cursor's parent must leave above the plot. */
export const TOOLTIP_HEIGHT = 52;

interface ChartCursorProps {
  points: TimePoint[];
  /** The width of the data, which ends at the right edge of the parent. */
  width: number;
  color: string;
  summary: string;
}

function Tooltip({
  point,
  width,
  color,
}: {
  point: TimePoint;
  width: number;
  color: string;
}): ReactNode {
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const right = (1 - point.position) * width;
  return (
    <>
      <View
        className="absolute top-4 bottom-0 w-0.5 opacity-30"
        style={{ right: right - 1, backgroundColor: color }}
      />
      <View
        className="absolute items-center rounded-xl px-3.5 py-1.5"
        style={{
          backgroundColor: color,
          right: Math.max(-MAX_OVERHANG, Math.min(width - tooltipWidth, right - tooltipWidth / 2)),
        }}
        onLayout={(event) => setTooltipWidth(event.nativeEvent.layout.width)}
      >
        <ChartLabel adjustsFontSizeToFit className="font-semibold text-sm text-on-scale">
          {point.valueText}
        </ChartLabel>
        <ChartLabel maxFontSizeMultiplier={1} className="font-normal text-on-scale">
          {point.timeText}
        </ChartLabel>
      </View>
    </>
  );
}

/** Covers a chart, and shows the point that a tap, a drag or a screen reader's swipe selects. */
export function ChartCursor({ points, width, color, summary }: ChartCursorProps): ReactNode {
  const { device } = useServices().adapters;
  const lastIndex = points.length - 1;
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = Math.max(0, Math.min(lastIndex, requestedIndex));
  const point = points[selectedIndex];
  if (point === undefined) return null;

  function selectNearest({ x }: { x: number }): void {
    const index = findNearestIndex(points, x / width);
    if (index !== selectedIndex) device.playHapticTick();
    setRequestedIndex(index);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearest),
    Gesture.Tap().runOnJS(true).withTestId('chart-tap').onStart(selectNearest),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${point.timeText}: ${point.valueText}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="absolute inset-y-0 right-0"
        style={{ width }}
      >
        <Tooltip point={point} width={width} color={color} />
      </View>
    </GestureDetector>
  );
}
