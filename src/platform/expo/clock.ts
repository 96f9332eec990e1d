import { getCalendars, Weekday } from 'expo-localization';
import type { Clock } from '../clock';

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

/** Hermes rejects some zone aliases, but accepts its own name for the current system zone. */
function resolveTimeZone(reportedName: string | null): string {
  return reportedName !== null && isSupportedTimeZone(reportedName)
    ? reportedName
    : new Intl.DateTimeFormat().resolvedOptions().timeZone;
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
