import { createMeasurementService } from './measurement.service';
import { createServiceContext } from './serviceContext';
import { selectAlarm, upsertAlarms } from '@/database/alarm.repository';
import { createFakeAdapters } from '@test/fakes/adapters';
import { buildAlarm } from '@test/fakes/records';

const ANSWER = { value: { scaleType: 'energy', value: 5 }, note: '' };
const SESSION = { answers: [ANSWER], prompt: null, takenTime: null };

async function createFixture() {
  const phone = await createFakeAdapters();
  const service = createMeasurementService(await createServiceContext(phone));
  const listMeasurements = async () => (await service.listPage({}, null)).measurements;
  return { phone, service, listMeasurements };
}

test('stores the current time with its UTC offset', async () => {
  const { phone, service, listMeasurements } = await createFixture();
  phone.clock.timeZone = 'Asia/Kathmandu';

  await service.saveSession(SESSION);

  expect(await listMeasurements()).toMatchObject([
    { takenAt: phone.clock.nowEpochMs, utcOffsetMinutes: 345 },
  ]);
});

test('saves no answer if one is invalid', async () => {
  const { service, listMeasurements } = await createFixture();
  const answers = [ANSWER, { ...ANSWER, value: { scaleType: 'energy', value: 11 } }];

  await expect(service.saveSession({ ...SESSION, answers })).rejects.toThrow('from 0 to 10');

  expect(await listMeasurements()).toEqual([]);
});

test('refuses a future time', async () => {
  const { phone, service } = await createFixture();
  const takenTime = { takenAt: phone.clock.nowEpochMs + 1, utcOffsetMinutes: 60 };

  await expect(service.saveSession({ ...SESSION, takenTime })).rejects.toThrow('in the future');
});

test('saves the answers to a prompt whose alarm was deleted', async () => {
  const { service, listMeasurements } = await createFixture();

  await service.saveSession({
    ...SESSION,
    prompt: { alarmId: 'deleted', alarmName: null, promptedAt: 1 },
  });

  expect(await listMeasurements()).toMatchObject([{ alarmId: null, trigger: 'alarm' }]);
});

test('keeps a pending prompt that fired after the answered one', async () => {
  const { phone, service } = await createFixture();
  const alarm = buildAlarm({ pendingPromptAt: 2000 });
  await upsertAlarms(phone.database, [alarm]);

  await service.saveSession({
    ...SESSION,
    prompt: { alarmId: alarm.id, alarmName: null, promptedAt: 1000 },
  });

  expect((await selectAlarm(phone.database, alarm.id)).pendingPromptAt).toBe(2000);
});

test('an edit increases updatedAt after the clock was set back', async () => {
  const { phone, service, listMeasurements } = await createFixture();
  await service.saveSession(SESSION);
  const [stored] = await listMeasurements();
  phone.clock.nowEpochMs -= 60_000;

  await service.updateMeasurement(stored, { ...stored, note: 'Edited' });

  expect((await listMeasurements())[0].updatedAt).toBeGreaterThan(stored.updatedAt);
});

test.each([
  ['edited', (service, stored) => service.updateMeasurement(stored, { ...stored, note: 'Edited' })],
  ['deleted', (service, stored) => service.deleteMeasurement(stored.id)],
])('refuses an edit to a copy of a measurement that was since %s', async (_name, change) => {
  const { service, listMeasurements } = await createFixture();
  await service.saveSession(SESSION);
  const [stored] = await listMeasurements();
  await change(service, stored);

  await expect(service.updateMeasurement(stored, stored)).rejects.toThrow('has changed');
});
