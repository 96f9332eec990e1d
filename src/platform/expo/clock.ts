import { getCalendars, Weekday } from 'expo-localization';
import type { Clock } from '../clock';

/** Renamed IANA zones. The OS can report one name while Hermes accepts only the other. */
const TIME_ZONE_ALIASES = [
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
];

// Constructing a formatter is slow on Hermes, so each reported name is resolved once.
const timeZoneByReportedName = new Map<string | null, string>();

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    return true;
  } catch {
    return false;
  }
}

/** Falls back to the engine's own name for the system zone. */
function resolveTimeZone(reportedName: string | null): string {
  const candidates = reportedName
    ? [reportedName, ...TIME_ZONE_ALIASES.filter((names) => names.includes(reportedName)).flat()]
    : [];
  return (
    candidates.find(isSupportedTimeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone
  );
}

export const expoClock: Clock = {
  getNowEpochMs: () => Date.now(),
  getTimeZone() {
    const reportedName = getCalendars()[0].timeZone;
    const timeZone = timeZoneByReportedName.get(reportedName) ?? resolveTimeZone(reportedName);
    timeZoneByReportedName.set(reportedName, timeZone);
    return timeZone;
  },
  getCalendarPreferences() {
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      uses24HourClock: uses24hourClock ?? true,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
