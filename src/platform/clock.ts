export interface CalendarPreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** Each call reads the phone's current value. */
export interface Clock {
  getNowEpochMs(): number;
  /** An IANA name that `Intl.DateTimeFormat` accepts. */
  getTimeZone(): string;
  getCalendarPreferences(): CalendarPreferences;
}

export function readTime(clock: Clock): { nowEpochMs: number; timeZone: string } {
  return { nowEpochMs: clock.getNowEpochMs(), timeZone: clock.getTimeZone() };
}
