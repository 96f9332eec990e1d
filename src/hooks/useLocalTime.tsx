import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { MINUTE_MS } from '@/domain/time/duration';
import { getEpochDay, type EpochDay } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';
import { readTime, type CalendarPreferences, type Clock } from '@/platform/clock';

export interface LocalTime extends CalendarPreferences {
  nowEpochMs: number;
  timeZone: string;
  today: EpochDay;
}

const LocalTimeContext = createContext<LocalTime | null>(null);

function readLocalTime(clock: Clock): LocalTime {
  const { nowEpochMs, timeZone } = readTime(clock);
  const today = getEpochDay(toLocalMs(nowEpochMs, timeZone));
  return { nowEpochMs, timeZone, today, ...clock.getCalendarPreferences() };
}

export function LocalTimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, device } = useServices().adapters;
  const [localTime, setLocalTime] = useState(() => readLocalTime(clock));

  useEffect(() => {
    const refreshLocalTime = (): void => setLocalTime(readLocalTime(clock));
    const timer = setTimeout(refreshLocalTime, MINUTE_MS - (localTime.nowEpochMs % MINUTE_MS));
    const unsubscribe = device.onForeground(refreshLocalTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, device, localTime]);

  return <LocalTimeContext value={localTime}>{children}</LocalTimeContext>;
}

/** Updates at the start of each minute and on each return to the foreground. */
export function useLocalTime(): LocalTime {
  return useRequiredContext(LocalTimeContext, 'LocalTimeContext');
}
