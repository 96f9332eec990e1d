import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { toLocalDateTime } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';
import type { ReactNode } from 'react';
import { previewClock } from '../adapters/clock';
import { savedTextByName } from '../adapters/files';
import { previewNotifier } from '../adapters/notifier';
import { FAULT_LABELS, usePreviewStore } from '../previewStore';
import { requestCommand } from '../sample/diaryCommands';
import { createDownloadLink, showSystemDialog } from '../systemDialogStore';
import { useTick } from './useTick';

const PERMISSION_LABELS = { canAsk: 'Not asked yet', granted: 'Granted', blocked: 'Denied' };
const CLOCK_STEPS = { '+15 min': 15 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

function advanceClock(durationMs: number): void {
  usePreviewStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
  previewNotifier.deliverDue();
}

function fireNextAlarm(): void {
  const fireAt = previewNotifier.getNextFireAt();
  if (fireAt !== null) advanceClock(fireAt - previewClock.getNowEpochMs());
}

function showSavedFiles(): void {
  void showSystemDialog({
    title: 'Saved files',
    body: 'Backups made since this page loaded.',
    downloads: [...savedTextByName].map(([name, text]) => createDownloadLink(name, text)),
    buttonLabels: ['Done'],
  });
}

interface SelectProps<Value extends string> {
  label: string;
  labelByValue: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>(props: SelectProps<Value>): ReactNode {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={({ target }) => props.onChange(target.value as Value)}>
        {Object.entries<string>(props.labelByValue).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

function Checkbox({
  label,
  field,
}: {
  label: string;
  field: 'hasMailApp' | 'uses24HourClock';
}): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={usePreviewStore((state) => state[field])}
        onChange={({ target }) => usePreviewStore.setState({ [field]: target.checked })}
      />
    </label>
  );
}

export function ControlPanel(): ReactNode {
  const { permission, fault } = usePreviewStore();
  useTick();
  const localMs = toLocalMs(previewClock.getNowEpochMs(), previewClock.getTimeZone());
  return (
    <details className="preview-panel" open={matchMedia('(min-width: 760px)').matches}>
      <summary aria-label="Preview controls">
        <span>Preview controls</span>
      </summary>
      <div>
        <p>Clock: {toLocalDateTime(localMs).replace('T', ' ')}</p>
        <button disabled={previewNotifier.getNextFireAt() === null} onClick={fireNextAlarm}>
          Fire next alarm
        </button>
        <section>
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button key={label} onClick={() => advanceClock(durationMs)}>
              {label}
            </button>
          ))}
        </section>
        <Select
          label="Permission"
          labelByValue={PERMISSION_LABELS}
          value={permission}
          onChange={(value) => usePreviewStore.setState({ permission: value })}
        />
        <Select
          label="Fault"
          labelByValue={FAULT_LABELS}
          value={fault}
          onChange={(value) => usePreviewStore.setState({ fault: value })}
        />
        <Checkbox label="Mail app available" field="hasMailApp" />
        <Checkbox label="24-hour clock" field="uses24HourClock" />
        <button onClick={showSavedFiles}>Saved files</button>
        <p>These replace the preview’s diary:</p>
        <button onClick={() => requestCommand({ type: 'sample' })}>Load sample diary</button>
        <section>
          {[1000, 100_000].map((measurementCount) => (
            <button
              key={measurementCount}
              onClick={() => requestCommand({ type: 'large', measurementCount })}
            >
              {measurementCount.toLocaleString('en')} entries
            </button>
          ))}
        </section>
        <button onClick={() => requestCommand({ type: 'reset' })}>Reset</button>
      </div>
    </details>
  );
}
