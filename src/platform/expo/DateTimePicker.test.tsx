import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './DateTimePicker';
import { parseLocalDateTime } from '@/domain/time/localTime';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const IS_ANDROID = Platform.OS === 'android';
// This local time does not exist in most of Europe.
const LOCAL_MS = parseLocalDateTime('2027-03-28T02:30');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker(props) {
  return (
    <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
      <NativeDateTimePicker
        mode="date"
        title="Start"
        localMs={LOCAL_MS}
        uses24HourClock
        onConfirm={onConfirm}
        onCancel={onCancel}
        {...props}
      />
    </HeroUINativeProvider>
  );
}

function getNativeProps() {
  return (IS_ANDROID ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

async function confirmSelection(localDateTime) {
  await act(async () =>
    getNativeProps().onValueChange({}, new Date(parseLocalDateTime(localDateTime))),
  );
  if (!IS_ANDROID) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function cancelSelection() {
  if (IS_ANDROID) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
}

beforeEach(() => jest.clearAllMocks());

test('passes wall-clock time as UTC', async () => {
  await renderAsync(createPicker({ mode: 'time' }));
  expect(getNativeProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2027-03-28T02:30:00Z'),
  });
});

test.each([
  ['date', '2027-05-01T02:30'],
  ['time', '2027-03-28T23:45'],
])('replaces only the %s', async (mode, expected) => {
  await renderAsync(createPicker({ mode }));
  await confirmSelection('2027-05-01T23:45');
  expect(onConfirm.mock.calls).toEqual([[parseLocalDateTime(expected)]]);
});

test('reports a cancel', async () => {
  await renderAsync(createPicker());
  cancelSelection();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('calls no second callback', async () => {
  await renderAsync(createPicker());
  cancelSelection();
  await confirmSelection('2027-05-01T00:00');
  expect(onConfirm).not.toHaveBeenCalled();
});

test('calls the callback of the latest render', async () => {
  const latestOnConfirm = jest.fn();
  await renderAsync(createPicker());
  await screen.rerenderAsync(createPicker({ onConfirm: latestOnConfirm }));
  await confirmSelection('2027-05-01T00:00');
  expect(latestOnConfirm).toHaveBeenCalledTimes(1);
});

if (IS_ANDROID) {
  test('passes the 12-hour setting', async () => {
    await renderAsync(createPicker({ mode: 'time', uses24HourClock: false }));
    expect(getNativeProps().is24Hour).toBe(false);
  });

  test('does not reopen the dialog when props change', async () => {
    await renderAsync(createPicker());
    await screen.rerenderAsync(createPicker({ localMs: 0, onCancel: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('cancels if the dialog cannot open', async () => {
    await renderAsync(createPicker());
    getNativeProps().onError(new Error('E_NO_ACTIVITY'));
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('dismisses an open dialog on unmount', async () => {
    await renderAsync(createPicker());
    await screen.unmountAsync();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('shows the title', async () => {
    await renderAsync(createPicker());
    expect(screen.getByRole('heading', { name: 'Start' })).toBeOnTheScreen();
  });

  test('confirms the initial value if the wheels are not moved', async () => {
    await renderAsync(createPicker());
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm).toHaveBeenCalledWith(LOCAL_MS);
  });
}
