import type { Clock } from '@/platform/clock';
import { expoClock } from '@/platform/expo/clock';
import { usePreviewStore } from '../previewStore';

export const previewClock: Clock = {
  getNowEpochMs: () => Date.now() + usePreviewStore.getState().clockOffsetMs,
  getTimeZone: expoClock.getTimeZone,
  getCalendarPreferences() {
    const { fault, uses24HourClock } = usePreviewStore.getState();
    if (fault === 'render') throw new Error('Injected fault: render');
    return { ...expoClock.getCalendarPreferences(), uses24HourClock };
  },
};
