import { screen } from '@testing-library/react-native';
import { buildMeasurement } from '@test/fakes/records';
import {
  flushUpdates,
  launchApp,
  pickDateTime,
  press,
  readMeasurements,
  startSession,
  typeText,
} from '@test/support/app';

const TOKYO_MEASUREMENT = buildMeasurement({
  takenAt: Date.parse('2027-01-05T23:30:42+09:00'),
  utcOffsetMinutes: 540,
  note: 'Hotel',
});
const SLEEP_MEASUREMENT = buildMeasurement({
  value: { scaleType: 'sleep', quality: 4, hours: 7.5 },
  note: 'Home',
});

async function openHistory(measurements = [TOKYO_MEASUREMENT, SLEEP_MEASUREMENT]) {
  const phone = await launchApp({ measurements });
  await press('History', 'tab');
  return phone;
}

async function openTokyoMeasurement() {
  const phone = await openHistory([TOKYO_MEASUREMENT]);
  await press('Hotel');
  return phone;
}

function listVisibleTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

describe('History', () => {
  test('lists entries newest first, at their own local date and time', async () => {
    await openHistory();

    expect(listVisibleTexts(/^(Today|Tue 5 Jan|\d\d:\d\d)$/)).toEqual([
      'Today',
      '08:00',
      'Tue 5 Jan',
      '23:30',
    ]);
  });

  test('filters by scale', async () => {
    await openHistory();

    await press('Pain (0–10)', 'radio');

    expect(listVisibleTexts(/^(Hotel|7 h 30 min)$/)).toEqual(['Hotel']);
  });

  test('a search with no match differs from an empty diary', async () => {
    await openHistory();

    await typeText('Search notes', '%');

    expect(screen.getByText('No matching entries')).toBeOnTheScreen();
  });

  test('shows an entry that was saved while it was hidden', async () => {
    await openHistory([]);
    await startSession('Pain (4-point)');
    await press('Moderate', 'radio');
    await press('Finish');

    await press('History', 'tab');

    expect(screen.getByRole('button', { name: 'Moderate' })).toBeOnTheScreen();
  });
});

describe('Entry detail', () => {
  test('editing only the note leaves the time and offset unchanged in another zone', async () => {
    const phone = await openTokyoMeasurement();

    await typeText('Note', 'Airport');
    await press('Save');

    expect(await readMeasurements(phone)).toEqual([
      { ...TOKYO_MEASUREMENT, note: 'Airport', updatedAt: phone.clock.nowEpochMs },
    ]);
  });

  test('the picker opens on the stored time', async () => {
    await openTokyoMeasurement();

    await press(/^Time: /);

    expect(screen.getByLabelText('Picker')).toHaveDisplayValue('23:30');
  });

  test('a future time is refused', async () => {
    await openTokyoMeasurement();

    await pickDateTime('Date', '2027-01-12');

    expect(screen.getByText(/in the future/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an edited answer recomputes the stored score', async () => {
    const phone = await openHistory([
      buildMeasurement({ value: { scaleType: 'swl', items: [4, 4, 4, 4, 4] } }),
    ]);
    await press(/Neutral/);

    await press('Your answers');
    await press('I am satisfied with my life.');
    await press('7, Strongly agree', 'radio');
    await press('Save');

    expect(await phone.database.selectRows('SELECT score FROM measurements')).toEqual([
      { score: 23 },
    ]);
  });

  test.each([
    ['Delete', []],
    ['Keep entry', [TOKYO_MEASUREMENT]],
  ])('answering %j to the delete question', async (label, expected) => {
    const phone = await openTokyoMeasurement();

    await press('Delete entry');
    await press(label);

    expect(await readMeasurements(phone)).toEqual(expected);
  });
});

test('a label given in Entry detail fills an empty note', async () => {
  const value = { scaleType: 'units', value: 2, unitLabel: null };
  const phone = await openHistory([buildMeasurement({ value })]);
  await press(/2 units/);

  await typeText('Of what? (optional)', 'Wine');
  await press('Save');

  expect(await readMeasurements(phone)).toMatchObject([{ note: 'Wine' }]);
});

test('History keeps its loaded pages while an entry stays open for ten minutes', async () => {
  const phone = await openTokyoMeasurement();
  await flushUpdates(10 * 60_000);
  const selectSpy = jest.spyOn(phone.database, 'selectRows');

  await press('Back');

  expect(selectSpy).not.toHaveBeenCalledWith(
    expect.stringContaining('SELECT * FROM measurements'),
    expect.anything(),
  );
});
