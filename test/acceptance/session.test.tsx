import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildMeasurement } from '@test/fakes/records';
import {
  flushUpdates,
  getTab,
  launchApp,
  pickDateTime,
  press,
  readMeasurements,
  startSession,
  typeText,
} from '@test/support/app';

test('Finish pressed twice saves once', async () => {
  const phone = await launchApp();
  await startSession('Energy');
  await press('7, High', 'radio');

  const finishButton = screen.getByRole('button', { name: 'Finish' });
  fireEvent.press(finishButton);
  fireEvent.press(finishButton);
  await flushUpdates();

  expect(await readMeasurements(phone)).toHaveLength(1);
});

test('Finish confirms with a toast on Home', async () => {
  await launchApp();
  await startSession('Energy');

  await press('7, High', 'radio');
  await press('Finish');

  expect(screen.getByText('1 entry saved')).toBeOnTheScreen();
  expect(getTab('Home')).toBeSelected();
});

test('the confirmation toast lets touches through', async () => {
  await launchApp();
  await startSession('Pain (4-point)');
  await press('Mild', 'radio');

  await press('Finish');

  expect(screen.getByTestId('success-toast')).toHaveStyle({ pointerEvents: 'none' });
});

test('an answer plays a haptic tick', async () => {
  const phone = await launchApp();
  await startSession('Pain (4-point)');

  await press('Mild', 'radio');

  expect(phone.device.hapticTickCount).toBe(1);
});

test('Next is disabled on a partly filled page', async () => {
  await launchApp();
  await startSession('Sleep', 'Stool');

  await press('4, Good', 'radio');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('Back keeps the answer of the previous page', async () => {
  await launchApp();
  await startSession('Energy', 'Sleep');
  await press('7, High', 'radio');
  await press('Next');

  await press('Back');

  expect(screen.getByRole('radio', { name: '7, High' })).toBeChecked();
});

test('Skip on a partly filled page asks first, then saves only the other pages', async () => {
  const phone = await launchApp();
  await startSession('Energy', 'Sleep');
  await press('7, High', 'radio');
  await press('Next');
  await press('4, Good', 'radio');

  await press('Skip');
  await press('Skip page');

  expect(await readMeasurements(phone)).toMatchObject([{ value: { scaleType: 'energy' } }]);
});

test.each([
  ['Save answers', 1],
  ['Discard answers', 0],
])(
  'leaving with an answer and choosing %j stores %d measurements',
  async (label, expectedCount) => {
    const phone = await launchApp();
    await startSession('Energy', 'Sleep');
    await press('7, High', 'radio');

    await press('Close');
    await press(label);

    expect(await readMeasurements(phone)).toHaveLength(expectedCount);
    expect(screen.queryByText('How is your energy?')).not.toBeOnTheScreen();
  },
);

test('a units count of 0 is saved with its label', async () => {
  const phone = await launchApp();
  await startSession('Units consumed');

  await press('0', 'radio');
  await typeText('Of what? (optional)', 'Cigarettes');
  await press('Finish');

  expect(await readMeasurements(phone)).toMatchObject([
    { value: { value: 0, unitLabel: 'Cigarettes' }, note: 'Cigarettes' },
  ]);
});

test('a manual session records an earlier time', async () => {
  const phone = await launchApp();
  await startSession('Energy');
  await press('7, High', 'radio');

  await pickDateTime('Date', '2027-01-10');
  await pickDateTime('Time', '21:15');
  await press('Finish');

  expect(await readMeasurements(phone)).toMatchObject([
    { takenAt: Date.parse('2027-01-10T21:15+01:00') },
  ]);
});

test('Measure now remembers the last choice', async () => {
  await launchApp();
  await startSession('Sleep');
  await press('Skip');

  await press('Measure now');

  expect(screen.getByRole('checkbox', { name: 'Sleep' })).toBeChecked();
});

test('a quick tile records in three taps', async () => {
  const phone = await launchApp({ measurements: [buildMeasurement()] });

  await press('Record Pain (0–10)');
  await press('2, Mild', 'radio');
  await press('Finish');

  expect((await readMeasurements(phone)).at(-1).value).toEqual({ scaleType: 'nrs11', value: 2 });
});

test('the units quick tile records under the most used label', async () => {
  const value = { scaleType: 'units', value: 1, unitLabel: 'Coffee' };
  const phone = await launchApp({ measurements: [buildMeasurement({ value })] });

  await press('Record Coffee');
  await press('2', 'radio');
  await press('Finish');

  expect((await readMeasurements(phone)).at(-1).value).toEqual({ ...value, value: 2 });
});

test('a screen reader is told the new value of a stepper', async () => {
  await launchApp();
  await startSession('Sleep');

  await press('Increase hours slept');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '7 h 15 min',
    { queue: true },
  );
});
