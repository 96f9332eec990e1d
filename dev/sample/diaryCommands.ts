import { createConnection } from '@/database/connection';
import { readTime } from '@/platform/clock';
import type { Database } from '@/platform/database';
import { previewClock } from '../adapters/clock';
import { usePreviewStore, type DiaryCommand } from '../previewStore';
import { insertDiary } from './insertDiary';
import { generateLargeDiary, generateSampleDiary } from './sampleDiary';

export function requestCommand(command: DiaryCommand): void {
  usePreviewStore.setState({ pendingCommand: command });
  location.reload();
}

/** Every command replaces the whole diary. */
export async function runPendingCommand(database: Database): Promise<void> {
  const command = usePreviewStore.getState().pendingCommand;
  if (command === null) return;
  await database.executeScript(
    `DROP TABLE IF EXISTS measurements; DROP TABLE IF EXISTS measurement_counts;
     DROP TABLE IF EXISTS alarms; PRAGMA user_version = 0`,
  );
  if (command.type === 'reset') {
    localStorage.clear();
    usePreviewStore.setState(usePreviewStore.getInitialState());
    return;
  }
  const time = readTime(previewClock);
  const diary =
    command.type === 'sample'
      ? generateSampleDiary(time)
      : generateLargeDiary(command.measurementCount, time);
  await insertDiary(await createConnection(database), diary);
  usePreviewStore.setState({ pendingCommand: null, permission: 'granted' });
}
