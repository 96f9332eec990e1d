import type { NotificationPermission } from '@/platform/notifier';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const FAULT_LABELS = {
  none: 'None',
  schedule: 'Scheduling fails',
  write: 'Database writes fail',
  read: 'Database reads fail',
  measurementRead: 'Reading entries fails',
  slowRead: 'Database reads hang',
  open: 'Database does not open',
  newerVersion: 'Database is newer',
  render: 'Rendering fails',
};

/** Runs before the app mounts after a reload, while nothing else uses the database. */
export type DiaryCommand =
  { type: 'reset' } | { type: 'sample' } | { type: 'large'; measurementCount: number };

interface PreviewState {
  clockOffsetMs: number;
  uses24HourClock: boolean;
  permission: NotificationPermission;
  hasMailApp: boolean;
  fault: keyof typeof FAULT_LABELS;
  pendingCommand: DiaryCommand | null;
}

/** The state of the simulated phone, which survives a reload. */
export const usePreviewStore = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      clockOffsetMs: 0,
      uses24HourClock: true,
      permission: 'canAsk',
      hasMailApp: true,
      fault: 'none',
      pendingCommand: null,
    }),
    { name: 'preview' },
  ),
);
