import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

/** The number of measurements that are handled between two renders. */
export const BATCH_SIZE = 1000;

export interface BackupProgress {
  stage: 'backingUp' | 'checking' | 'comparing' | 'restoring';
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: BackupProgress) => void;

/** Calls `onProgress`, and lets the screen render the result. */
export function reportProgress(
  onProgress: ProgressListener,
  progress: BackupProgress,
): Promise<void> {
  onProgress(progress);
  return yieldToEventLoop();
}

export async function forEachBatch<Item>(
  items: Item[],
  { stage, onProgress }: { stage: BackupProgress['stage']; onProgress: ProgressListener },
  handleBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    await reportProgress(onProgress, { stage, completedCount: index, totalCount: items.length });
    await handleBatch(items.slice(index, index + BATCH_SIZE), index);
  }
}
