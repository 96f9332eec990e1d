import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import { selectAlarms, upsertAlarms } from '@/database/alarm.repository';
import { createConnection } from '@/database/connection';
import { selectMeasurementPage, upsertMeasurements } from '@/database/measurement.repository';
import type { Alarm } from '@/domain/alarms/alarm';
import type { Measurement } from '@/domain/measurements/measurement';
import { FakeDateTimePicker } from '@test/fakes/DateTimePicker';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/adapters';

interface PhoneOptions {
  alarms?: Alarm[];
  measurements?: Measurement[];
  permission?: FakeAdapters['notifier']['permission'];
}

/** Runs pending promises and 100 ms of timers, and renders their results. */
export async function flushUpdates(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
}

export async function createPhone(options: PhoneOptions = {}): Promise<FakeAdapters> {
  const { alarms = [], measurements = [], permission = 'granted' } = options;
  const phone = await createFakeAdapters({ platform: Platform.OS as 'ios' | 'android' });
  phone.notifier.permission = permission;
  await createConnection(phone.database);
  await upsertAlarms(phone.database, alarms);
  await upsertMeasurements(phone.database, measurements);
  return { ...phone, DateTimePicker: FakeDateTimePicker };
}

/** Renders the whole App on `phone`, with fake timers. */
export async function renderApp(phone: FakeAdapters) {
  jest.useFakeTimers();
  await renderAsync(<App adapters={phone} />);
  await flushUpdates();
}

export async function launchApp(options?: PhoneOptions) {
  const phone = await createPhone(options);
  await renderApp(phone);
  return phone;
}

/** A tab has the role button on iOS. */
export function getTab(name: string) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return screen.getByRole(role, { name: new RegExp(`^${name}$`) });
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(role === 'tab' ? getTab(name) : screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** `text` is a date such as "2027-01-10" or a time such as "08:30". */
export async function pickDateTime(label: string, text: string) {
  await press(new RegExp(`^${label}: `));
  await typeText('Picker', text);
}

export async function startSession(...scaleLabels: string[]) {
  await press('Measure now');
  for (const label of scaleLabels) await press(label, 'checkbox');
  await press('Start');
}

export async function returnToForeground(phone: FakeAdapters) {
  await act(async () => phone.device.foregroundEvents.emit());
  await flushUpdates();
}

/** Moves the clock to the next scheduled request, and returns the delivered notifications. */
export async function fireNextAlarm({ clock, notifier }: FakeAdapters) {
  clock.nowEpochMs = notifier.getNextFireAt();
  const notifications = await act(async () => notifier.deliverDue());
  await flushUpdates();
  return notifications;
}

export async function tapNotification({ notifier }: FakeAdapters, { requestId }) {
  await act(async () => notifier.tap(requestId));
  await flushUpdates();
}

export function readAlarms(phone: FakeAdapters) {
  return selectAlarms(phone.database);
}

/** Oldest first. */
export async function readMeasurements(phone: FakeAdapters) {
  const request = { filter: {}, order: 'oldestFirst', cursor: null, rowCount: 1000 } as const;
  return (await selectMeasurementPage(phone.database, request)).measurements;
}
