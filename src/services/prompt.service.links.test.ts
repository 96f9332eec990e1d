import { createAlarmHarness, flushPromises, installFakeTimers } from '@test/support/alarmHarness';

installFakeTimers();

let phone;
beforeEach(async () => {
  phone = await createAlarmHarness();
});

async function openLink(url) {
  phone.deepLinks.openEvents.emit(url);
  await flushPromises();
}

test('a link opens a session without promptedAt if no prompt is pending', async () => {
  const id = await phone.saveAlarm();

  await openLink(`tidemark://session/${id}?value=3`);

  expect(phone.events).toMatchObject([{ type: 'prompt', alarm: { id }, promptedAt: null }]);
  expect(await phone.database.selectRows('SELECT id FROM measurements')).toEqual([]);
});

test('a link opens the pending prompt', async () => {
  const id = await phone.saveAlarm();
  phone.setClock('2027-01-11T11:30');

  await openLink(`tidemark://session/${id}`);

  expect(phone.events).toMatchObject([{ promptedAt: phone.toEpochMs('2027-01-11T11:00') }]);
});

test('a link with an unknown id reports unknownAlarm', async () => {
  await openLink('tidemark://session/missing');

  expect(phone.events).toEqual([{ type: 'unknownAlarm' }]);
});

test.each(['', 'history', 'session', 'session/', 'session/a/b'])(
  'the path %j emits nothing',
  async (path) => {
    await openLink(`tidemark://${path}`);

    expect(phone.events).toEqual([]);
  },
);
