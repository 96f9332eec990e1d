import { screen, within } from '@testing-library/react-native';
import { WEEK_MS } from '@/domain/time/duration';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import {
  fireNextAlarm,
  launchApp,
  press,
  readAlarms,
  readMeasurements,
  startSession,
  tapNotification,
  typeText,
  pickDateTime,
} from '@test/support/app';

// Checks 9 and 10 are in export.test.tsx, and check 11 is in offline.test.tsx.

test('check 1: a fresh install shows the empty states of Home and History', async () => {
  await launchApp({ permission: 'canAsk' });
  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();

  await press('History', 'tab');

  expect(screen.getByText('No measurements recorded')).toBeOnTheScreen();
});

test('check 2: a saved 2-hour alarm is listed with a fire time 2 hours ahead', async () => {
  const phone = await launchApp({ permission: 'canAsk' });

  await press('Add alarm');
  await typeText('Name (optional)', 'Coffee');
  await press('Units consumed', 'checkbox');
  await typeText('Interval', '2');
  await press('Hours', 'radio');
  await press('Save');
  await press('Continue');

  expect(screen.getByRole('button', { name: 'Coffee' })).toHaveTextContent(/Next: Today, 11:00/);
  expect(phone.notifier.getNextFireAt()).toBe(Date.parse('2027-01-11T11:00:00+01:00'));
});

test('check 3: the preview of an hourly alarm masked 22–07 has no masked time', async () => {
  await launchApp();

  await press('Add alarm');
  await typeText('Interval', '1');
  await pickDateTime('Start time', '20:00');
  await press('Quiet hours', 'switch');

  const times = within(screen.getByLabelText('Next five times')).getAllByText(/\d\d:\d\d/);
  expect(times.map((time) => time.props.children)).toEqual([
    '20:00',
    '21:00',
    '07:00',
    '08:00',
    '09:00',
  ]);
});

test('check 4: an alarm with all weekdays masked is refused', async () => {
  const phone = await launchApp();

  await press('Add alarm');
  await press('Energy', 'checkbox');
  for (const weekday of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) {
    await press(weekday, 'checkbox');
  }
  await press('Save');

  expect(screen.getAllByText('This alarm would never ring')).not.toHaveLength(0);
  expect(await readAlarms(phone)).toEqual([]);
});

test('check 5: a two-scale prompt saves two measurements linked to the alarm', async () => {
  const alarm = buildAlarm({ name: null, scaleTypes: ['nrs11', 'sleep'] });
  const phone = await launchApp({ alarms: [alarm] });
  const [notification] = await fireNextAlarm(phone);

  await tapNotification(phone, notification);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await press('6, Moderate', 'radio');
  await press('Next');
  await press('4, Good', 'radio');
  await press('8 h', 'radio');
  await press('Finish');

  expect(await readMeasurements(phone)).toMatchObject([
    { alarmId: alarm.id, trigger: 'alarm', value: { scaleType: 'nrs11', value: 6 } },
    { alarmId: alarm.id, trigger: 'alarm', value: { scaleType: 'sleep', quality: 4, hours: 8 } },
  ]);
});

test('check 6: a prompt from the Coffee alarm prefills the note', async () => {
  const phone = await launchApp({ alarms: [buildAlarm({ name: 'Coffee' })] });
  const [notification] = await fireNextAlarm(phone);

  await tapNotification(phone, notification);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Alarm: Coffee');
});

describe('check 7: Zung depression', () => {
  async function answerItems(itemCount) {
    await startSession('Depression');
    for (let index = 0; index < itemCount; index += 1) await press('Some of the time', 'radio');
  }

  test('answering 2 throughout stores the index 62.5', async () => {
    const phone = await launchApp();

    await answerItems(20);
    await press('Finish');

    expect(await phone.database.selectRows('SELECT score FROM measurements')).toEqual([
      { score: 62.5 },
    ]);
  });

  test('one blank item keeps Finish disabled', async () => {
    await launchApp();

    await answerItems(19);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });
});

test('check 8: a blood pressure of 80/90 shows an error and blocks saving', async () => {
  await launchApp();

  await startSession('Blood pressure');
  await typeText('Systolic', '80');
  await typeText('Diastolic', '90');

  expect(screen.getByText('Systolic must be higher than diastolic')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('check 12: deleting an alarm keeps its measurements and ends its notifications', async () => {
  const alarm = buildAlarm({ name: 'Coffee' });
  const measurement = buildMeasurement({ alarmId: alarm.id, trigger: 'alarm', note: 'Kept' });
  const phone = await launchApp({ alarms: [alarm], measurements: [measurement] });

  await press(/^Coffee$/);
  await press('Delete alarm');
  await press('Delete');
  await press('History', 'tab');
  phone.clock.nowEpochMs += WEEK_MS;

  expect(screen.getByText('Kept')).toBeOnTheScreen();
  expect(phone.notifier.deliverDue()).toEqual([]);
});
