import { fireEventAsync, screen } from '@testing-library/react-native';
import { launchApp, press } from './app';
import { buildPastMeasurement } from '@test/fakes/records';

const CHART_WIDTH = 330;

export function buildPain(value: number, daysAgo = 0, hour = 8) {
  return buildPastMeasurement({ scaleType: 'nrs11', value }, daysAgo, hour);
}

export function buildUnits(value: number, unitLabel: string | null) {
  return buildPastMeasurement({ scaleType: 'units', value, unitLabel });
}

/** Jest computes no layout, and a chart is drawn only once it has a width. */
async function layOutCharts() {
  for (const chart of screen.queryAllByTestId('chart')) {
    await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  }
}

export async function openTrends(measurements) {
  const phone = await launchApp({ measurements });
  await press('Trends', 'tab');
  await layOutCharts();
  return phone;
}

export async function openDetail(name: string) {
  await press(name);
  await layOutCharts();
}
