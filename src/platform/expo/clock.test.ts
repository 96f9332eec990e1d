import { getCalendars } from 'expo-localization';
import { expoClock } from './clock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

function setCalendar(fields) {
  getCalendars.mockReturnValue([
    { timeZone: null, uses24hourClock: null, firstWeekday: null, ...fields },
  ]);
}

afterEach(() => jest.restoreAllMocks());

test('follows a change of time zone', () => {
  setCalendar({ timeZone: 'Europe/Berlin' });
  expect(expoClock.getTimeZone()).toBe('Europe/Berlin');
  setCalendar({ timeZone: 'America/New_York' });
  expect(expoClock.getTimeZone()).toBe('America/New_York');
});

test.each([null, 'Unsupported/Alias'])(
  "uses the engine's zone when the OS reports %s",
  (timeZone) => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValue({ timeZone: 'Asia/Kolkata' });
    setCalendar({ timeZone });
    expect(expoClock.getTimeZone()).toBe('Asia/Kolkata');
  },
);

test('constructs one formatter for repeated reads of a zone', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  setCalendar({ timeZone: 'Asia/Tokyo' });
  expoClock.getTimeZone();
  expoClock.getTimeZone();
  expect(constructorSpy).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('converts firstWeekday %i to %i', (firstWeekday, expected) => {
  setCalendar({ firstWeekday });
  expect(expoClock.getCalendarPreferences().firstWeekday).toBe(expected);
});

test('reports a 12-hour clock', () => {
  setCalendar({ uses24hourClock: false });
  expect(expoClock.getCalendarPreferences().uses24HourClock).toBe(false);
});

test('defaults to a 24-hour clock and Monday for null fields', () => {
  setCalendar({});
  expect(expoClock.getCalendarPreferences()).toEqual({ uses24HourClock: true, firstWeekday: 1 });
});
