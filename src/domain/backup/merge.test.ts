import { mergeAlarms, mergeMeasurements } from './merge';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';

const NO_CHANGES = { added: [], updated: [] };

const editRecord = (record, changes, offsetMs = 1) => ({
  ...record,
  ...changes,
  updatedAt: record.updatedAt + offsetMs,
});

describe('mergeAlarms', () => {
  const time = { nowEpochMs: Date.parse('2027-01-11T08:00Z'), timeZone: 'Europe/Berlin' };
  const merge = (stored, incoming, enabledById = new Map()) =>
    mergeAlarms(stored, incoming, { time, enabledById });
  const buildAlarms = (length) => Array.from({ length }, () => buildAlarm());
  const alarm = buildAlarm();

  test('takes a later copy', () => {
    const later = editRecord(alarm, { name: 'Tea' });
    expect(merge([alarm], [later])).toMatchObject({ added: [], updated: [later] });
  });

  test.each([0, -1])('keeps the stored alarm if updatedAt differs by %i', (offsetMs) => {
    expect(merge([alarm], [editRecord(alarm, { name: 'Tea' }, offsetMs)])).toMatchObject(
      NO_CHANGES,
    );
  });

  test('applies a switch without changing updatedAt', () => {
    const { added } = merge([], [alarm], new Map([[alarm.id, false]]));
    expect(added).toEqual([{ ...alarm, enabled: false }]);
  });

  test('disables the added alarms that exceed the limit', () => {
    const changes = merge(buildAlarms(29), buildAlarms(3));
    expect(changes.added.map(({ enabled }) => enabled)).toEqual([true, false, false]);
    expect(changes).toMatchObject({ enabledCount: 30, overLimitCount: 2 });
  });

  test('never disables an enabled alarm to make room for an updated one', () => {
    const disabled = buildAlarm({ enabled: false });
    const incoming = [editRecord(disabled, { enabled: true }), editRecord(alarm, { name: 'Tea' })];
    const { updated } = merge([disabled, alarm, ...buildAlarms(29)], incoming);
    expect(updated.map(({ enabled }) => enabled)).toEqual([false, true]);
  });

  test('counts an alarm that the backup disables as free capacity', () => {
    const incoming = [buildAlarm(), editRecord(alarm, { enabled: false })];
    expect(merge([alarm, ...buildAlarms(29)], incoming).added[0].enabled).toBe(true);
  });

  test('disables an alarm that never rings', () => {
    const changes = merge([], [buildAlarm({ maskFromHour: 5, maskToHour: 5 })]);
    expect(changes).toMatchObject({ added: [{ enabled: false }], overLimitCount: 0 });
  });
});

describe('mergeMeasurements', () => {
  const merge = (stored, incoming) => mergeMeasurements(stored, incoming, new Set(['coffee']));
  const linked = buildMeasurement({ alarmId: 'coffee', trigger: 'alarm' });

  test('takes a later copy', () => {
    const later = editRecord(linked, { note: 'Later' });
    expect(merge([linked], [later])).toEqual({ added: [], updated: [later] });
  });

  test.each([0, -1])('keeps the stored entry if updatedAt differs by %i', (offsetMs) => {
    expect(merge([linked], [editRecord(linked, { note: 'Other' }, offsetMs)])).toEqual(NO_CHANGES);
  });

  test('clears a dangling alarmId', () => {
    const { added } = merge([], [{ ...linked, alarmId: 'missing' }]);
    expect(added).toEqual([{ ...linked, alarmId: null }]);
  });

  test('relinks an entry whose alarm was deleted, and keeps its later edit', () => {
    const stored = editRecord(linked, { alarmId: null, note: 'Edited' });
    expect(merge([stored], [linked]).updated).toEqual([{ ...stored, alarmId: 'coffee' }]);
  });

  test('keeps the stored link if the later copy has none', () => {
    const later = editRecord(linked, { alarmId: null, note: 'Edited' });
    expect(merge([linked], [later]).updated).toEqual([{ ...later, alarmId: 'coffee' }]);
  });
});
