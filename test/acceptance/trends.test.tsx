import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineChart } from 'react-native-gifted-charts';
import { generateSampleDiary } from '../../dev/sample/sampleDiary';
import { buildPastMeasurement } from '@test/fakes/records';
import { launchApp, press, startSession, typeText } from '@test/support/app';
import { buildPain, buildUnits, openDetail, openTrends } from '@test/support/trends';

const MIDNIGHT_EPOCH_MS = Date.parse('2027-01-11T00:00:00+01:00');

function getCard(name: string) {
  return screen.getByRole('button', { name });
}

test('the first entry replaces the empty state with a card', async () => {
  await openTrends([]);
  expect(screen.getByText('No trends yet')).toBeOnTheScreen();

  await startSession('Energy');
  await press(/^7/, 'radio');
  await press('Finish');
  await press('Trends', 'tab');

  expect(getCard('Energy')).toHaveTextContent(/1 entry7 \/ 10/);
});

test('a card gives the average and its change from the period before', async () => {
  await openTrends([buildPain(2), buildPain(4, 10), buildPain(5, 40)]);

  expect(getCard('Pain (0–10)')).toHaveTextContent(
    /3 \/ 10Average · Mild.*2 points lower than the 30 days before/,
  );
});

test('a card whose entries are all older than the period says when they ended', async () => {
  await openTrends([buildPain(6, 100)]);

  expect(getCard('Pain (0–10)')).toHaveTextContent(/Last recorded 3 Oct 20266 \/ 10/);
});

test('each unit label has its own total, whatever its case', async () => {
  await openTrends([buildUnits(1, 'Coffee'), buildUnits(2, 'coffee'), buildUnits(9, 'Cigarettes')]);

  expect(getCard('Coffee')).toHaveTextContent(/2 entries3 a day/);
  expect(getCard('Cigarettes')).toHaveTextContent(/1 entry9 units/);
});

test('an unlabelled entry joins the total of the label that it is given', async () => {
  await openTrends([buildUnits(1, 'Tea'), buildUnits(2, null)]);

  await openDetail('Unlabelled units');
  await press(/^Units consumed/);
  await typeText('Of what? (optional)', 'Tea');
  await press(/^Save/);
  await press('Back to Trends');

  expect(getCard('Tea')).toHaveTextContent(/3 a day/);
});

test('the detail opens with the period of the tab, and gives its statistics', async () => {
  await openTrends([buildPain(2), buildPain(7, 6), buildPain(10, 7)]);

  await press('Week', 'radio');
  await openDetail('Pain (0–10)');

  for (const label of ['Lowest: 2', 'Average: 4.5', 'Highest: 7', 'Entries: 2']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the line is not drawn across days without entries', async () => {
  await openTrends([buildPain(1, 5), buildPain(2, 4), buildPain(3)]);

  const [line] = screen.UNSAFE_getByType(LineChart).props.dataSet;

  expect(line.lineSegments).toEqual([{ startIndex: 1, endIndex: 2, color: 'transparent' }]);
});

test('a tap on the chart shows the nearest value', async () => {
  await openTrends([buildPain(8, 28), buildPain(2)]);
  await openDetail('Pain (0–10)');

  await act(async () => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 30 }]));

  expect(screen.getByText('8 / 10, Severe')).toBeOnTheScreen();
});

test('a screen reader gets a summary of the chart and can step through its points', async () => {
  await openTrends([buildPain(8, 3), buildPain(2)]);
  await openDetail('Pain (0–10)');
  const chart = screen.getByRole('adjustable', {
    name: 'Chart of Pain (0–10), 13 Dec 2026 – 11 Jan 2027: 2 entries, from 2 to 8',
  });

  await fireEventAsync(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Fri 8 Jan · 1 entry: 8 / 10, Severe' });
});

test('an earlier period without entries offers to show all', async () => {
  await openTrends([buildPain(2), buildPain(6, 70)]);
  await openDetail('Pain (0–10)');

  await press('Previous month');
  expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
  await press('Show all');

  expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
});

test.each([
  [4, 0],
  [5, 1],
])('%d days of two entries give %d time-of-day charts', async (dayCount, expectedCount) => {
  const days = Array.from({ length: dayCount }, (_, index) => index + 1);
  await openTrends(days.flatMap((daysAgo) => [buildPain(2, daysAgo), buildPain(6, daysAgo, 20)]));

  await openDetail('Pain (0–10)');

  expect(screen.queryAllByLabelText(/Evening, 18–24: 6, /)).toHaveLength(expectedCount);
});

test.each(['Pain (4-point)', 'Sleep', 'Coffee', 'Blood pressure', 'Stool', 'Depression'])(
  '%s is drawn for the whole of a sample diary',
  async (title) => {
    const { measurements } = generateSampleDiary({
      nowEpochMs: MIDNIGHT_EPOCH_MS,
      timeZone: 'Europe/Berlin',
    });
    await openTrends(measurements.map((measurement) => ({ ...measurement, alarmId: null })));

    await openDetail(title);
    await press('All', 'radio');

    expect(screen.getByLabelText(/^Average( day)?: \d/)).toBeOnTheScreen();
  },
);

test('a failed read of the tab can be retried', async () => {
  const phone = await launchApp({ measurements: [buildPain(2)] });
  jest.spyOn(phone.database, 'selectRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await press('Trends', 'tab');
  await press('Try again');

  expect(getCard('Pain (0–10)')).toBeOnTheScreen();
});

test('a failed read of the detail can be retried', async () => {
  const phone = await openTrends([buildPain(2)]);
  jest.spyOn(phone.database, 'selectRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await openDetail('Pain (0–10)');
  await press('Try again');

  expect(screen.getByLabelText('Entries: 1')).toBeOnTheScreen();
});

test('hard and loose stools do not average to "Typical"', async () => {
  await openTrends(
    [1, 7, 1, 7].map((value) => buildPastMeasurement({ scaleType: 'bristol', value }, 1)),
  );

  expect(screen.getByText('Average · Most often 1, 7')).toBeOnTheScreen();
});
