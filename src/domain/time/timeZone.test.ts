import { getUtcOffsetMinutes, toEpochMs, toLocalMs } from './timeZone';

test.each([
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00Z', 120],
  ['Europe/Berlin', '2027-10-31T00:59:59.999Z', 120],
  ['Europe/Berlin', '2027-10-31T01:00Z', 60],
  ['America/St_Johns', '2027-01-11T12:00Z', -210],
  ['Asia/Kathmandu', '2027-01-11T12:00Z', 345],
  ['Pacific/Kiritimati', '2027-12-31T12:00Z', 840],
  ['UTC', '2027-01-11T00:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expected);
});

test('toLocalMs keeps milliseconds', () => {
  const localMs = toLocalMs(Date.parse('2027-07-01T22:30:15.250Z'), 'Europe/Berlin');

  expect(localMs).toBe(Date.parse('2027-07-02T00:30:15.250Z'));
});

test.each([
  ['an ordinary time', 'Europe/Berlin', '2027-01-11T08:00', '2027-01-11T08:00+01:00'],
  ['a removed time', 'Europe/Berlin', '2027-03-28T02:30', '2027-03-28T03:30+02:00'],
  ['the end of a gap', 'Europe/Berlin', '2027-03-28T03:00', '2027-03-28T03:00+02:00'],
  ['a repeated time', 'Europe/Berlin', '2027-10-31T02:30', '2027-10-31T02:30+02:00'],
  ['the end of an overlap', 'Europe/Berlin', '2027-10-31T03:00', '2027-10-31T03:00+01:00'],
  ['a removed midnight', 'America/Santiago', '2027-09-05T00:00', '2027-09-05T01:00-03:00'],
  ['a 30-minute gap', 'Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45+11:00'],
])('toEpochMs resolves %s', (_name, timeZone, localDateTime, expected) => {
  expect(toEpochMs(Date.parse(`${localDateTime}Z`), timeZone)).toBe(Date.parse(expected));
});
