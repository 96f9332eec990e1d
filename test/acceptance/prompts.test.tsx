import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time/duration';
import { buildAlarm } from '@test/fakes/records';
import {
  fireNextAlarm,
  flushUpdates,
  launchApp,
  press,
  readMeasurements,
  renderApp,
  returnToForeground,
  startSession,
  tapNotification,
  typeText,
} from '@test/support/app';

const FIRST_FIRE_AT = Date.parse('2027-01-11T11:00+01:00');

async function launchAndFire(alarms = [buildAlarm()]) {
  const phone = await launchApp({ alarms });
  return { phone, notifications: await fireNextAlarm(phone) };
}

async function answerUnits() {
  await press('1', 'radio');
  await press('Finish');
}

async function openLink(phone, url) {
  await act(async () => phone.deepLinks.openEvents.emit(url));
  await flushUpdates();
}

test('a tap that launches the app opens the session', async () => {
  const phone = await launchApp({ alarms: [buildAlarm()] });
  await screen.unmountAsync();
  const [notification] = await fireNextAlarm(phone);
  phone.notifier.tap(notification.requestId);

  await renderApp(phone);

  expect(screen.getByText('How many did you have?')).toBeOnTheScreen();
});

test('a prompt answered later from Home keeps promptedAt and takenAt', async () => {
  const { phone } = await launchAndFire();
  phone.clock.nowEpochMs += 20 * MINUTE_MS;

  await press('Answer Coffee');
  await answerUnits();

  expect(await readMeasurements(phone)).toMatchObject([
    { promptedAt: FIRST_FIRE_AT, takenAt: FIRST_FIRE_AT + 20 * MINUTE_MS },
  ]);
});

test.each([
  ['answered', () => press('Answer Coffee').then(answerUnits)],
  ['skipped', () => press('Answer Coffee').then(() => press('Skip'))],
  ['dismissed', () => press('Dismiss Coffee')],
])('a prompt that is %s leaves Home and the tray', async (_name, closePrompt) => {
  const { phone } = await launchAndFire();

  await closePrompt();
  await returnToForeground(phone);

  expect(screen.queryByRole('button', { name: 'Answer Coffee' })).not.toBeOnTheScreen();
  expect(phone.notifier.deliveredNotifications).toEqual([]);
});

test('two alarms in one minute each save to their own alarm', async () => {
  const alarms = [buildAlarm({ name: 'Coffee' }), buildAlarm({ name: 'Water' })];
  const { phone, notifications } = await launchAndFire(alarms);

  for (const notification of notifications) {
    await tapNotification(phone, notification);
    await answerUnits();
  }

  expect(await readMeasurements(phone)).toMatchObject(
    alarms.map(({ id, name }) => ({ alarmId: id, value: { unitLabel: name } })),
  );
});

test('a tap during a session keeps its input, and the prompt waits on Home', async () => {
  const { phone, notifications } = await launchAndFire();
  await startSession('Energy');
  await press('7, High', 'radio');

  await tapNotification(phone, notifications[0]);
  await press('Finish');

  expect(await readMeasurements(phone)).toMatchObject([
    { value: { scaleType: 'energy', value: 7 } },
  ]);
  expect(screen.getByRole('button', { name: 'Answer Coffee' })).toBeOnTheScreen();
});

test('a tap during an alarm edit keeps its input', async () => {
  const { phone, notifications } = await launchAndFire();
  await press('Add alarm');
  await typeText('Name (optional)', 'Draft');

  await tapNotification(phone, notifications[0]);

  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Draft');
});

test('a link opens a session and saves nothing', async () => {
  const alarm = buildAlarm();
  const phone = await launchApp({ alarms: [alarm] });

  await openLink(phone, `tidemark://session/${alarm.id}?value=3`);

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  expect(await readMeasurements(phone)).toEqual([]);
});

test('a link to an unknown alarm lands on Home with a message', async () => {
  const phone = await launchApp();
  await press('Help');

  await openLink(phone, 'tidemark://session/unknown');

  expect(screen.getByText('That alarm no longer exists.')).toBeOnTheScreen();
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('an open session answers the newer prompt of its own alarm once that is tapped', async () => {
  const { phone, notifications } = await launchAndFire();
  await tapNotification(phone, notifications[0]);

  await tapNotification(phone, (await fireNextAlarm(phone))[0]);
  await answerUnits();

  expect(await readMeasurements(phone)).toMatchObject([
    { promptedAt: FIRST_FIRE_AT + 120 * MINUTE_MS },
  ]);
});

test('saving an unchanged alarm keeps its pending prompt', async () => {
  await launchAndFire();

  await press(/^Every 2 hours$/);
  await press('Save');

  expect(screen.getByRole('button', { name: 'Answer Coffee' })).toBeOnTheScreen();
});

test('three pending prompts can be dismissed at once', async () => {
  await launchAndFire([buildAlarm(), buildAlarm(), buildAlarm()]);

  await press('Dismiss all 3 waiting prompts');

  expect(screen.queryAllByRole('button', { name: 'Answer Coffee' })).toEqual([]);
});
