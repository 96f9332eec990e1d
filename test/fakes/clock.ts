import type { CalendarPreferences, Clock } from '@/platform/clock';

export class FakeClock implements Clock {
  calendarPreferences: CalendarPreferences = { uses24HourClock: true, firstWeekday: 1 };

  constructor(
    public nowEpochMs = Date.parse('2027-01-11T09:00:00+01:00'),
    public timeZone = 'Europe/Berlin',
  ) {}

  getNowEpochMs(): number {
    return this.nowEpochMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  getCalendarPreferences(): CalendarPreferences {
    return this.calendarPreferences;
  }
}
