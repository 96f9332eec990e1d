import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time/duration';
import { buildAlarm } from '@test/fakes/records';
import {
  fireNextAlarm,
  flushUpdates,
  launchApp,
  press,
  readAlarms,
  returnToForeground,
  typeText,
} from '@test/support/app';

async function saveEnergyAlarm() {
  await press('Add alarm');
  await press('Energy', 'checkbox');
  await press('Save');
}

test('a denied permission saves the alarm as "Not notifying", with a link to settings', async () => {
  const phone = await launchApp({ permission: 'canAsk' });
  phone.notifier.permissionAnswer = 'blocked';

  await saveEnergyAlarm();
  await press('Continue');
  await press('Open settings');

  expect(screen.getByText('Not notifying')).toBeOnTheScreen();
  expect(phone.device.systemSettingsOpenCount).toBe(1);
});

test('"Not notifying" asks for permission while the system still can', async () => {
  await launchApp({ alarms: [buildAlarm()], permission: 'canAsk' });

  await press('Allow notifications');

  expect(screen.queryByText('Not notifying')).not.toBeOnTheScreen();
});

test('"Not notifying" clears on return from settings', async () => {
  const phone = await launchApp({ alarms: [buildAlarm()], permission: 'blocked' });

  phone.notifier.permission = 'granted';
  await returnToForeground(phone);

  expect(screen.queryByText('Not notifying')).not.toBeOnTheScreen();
});

test('a dense alarm shows how far ahead it is covered', async () => {
  await launchApp({ alarms: [buildAlarm({ intervalValue: 1, intervalUnit: 'min' })] });

  expect(screen.getByText(/^Covered until /)).toBeOnTheScreen();
});

test('a stored alarm with no occurrence is off, and Home says why', async () => {
  await launchApp({ alarms: [buildAlarm({ maskFromHour: 8, maskToHour: 8 })] });

  expect(screen.getByText('Off: it would never ring')).toBeOnTheScreen();
});

test('the times on Home advance while it is open', async () => {
  const phone = await launchApp({ alarms: [buildAlarm()] });

  phone.clock.nowEpochMs += MINUTE_MS;
  await flushUpdates(MINUTE_MS);

  expect(screen.getByText('Coffee, in 1 h 59 min')).toBeOnTheScreen();
});

test('the switch on Home cancels the alarm', async () => {
  const phone = await launchApp({ alarms: [buildAlarm()] });

  await press('Coffee alarm', 'switch');

  expect(phone.notifier.getNextFireAt()).toBeNull();
});

test('the 31st enabled alarm is refused with a message', async () => {
  const alarms = Array.from({ length: 30 }, () => buildAlarm());
  await launchApp({ alarms: [...alarms, buildAlarm({ name: 'Extra', enabled: false })] });

  await press('Extra alarm', 'switch');

  expect(screen.getByText(/^Up to 30 alarms can be on at once/)).toBeOnTheScreen();
});

test('an edit replaces the stored alarm', async () => {
  const alarm = buildAlarm();
  const phone = await launchApp({ alarms: [alarm] });

  await press(/^Coffee$/);
  await press('Increase interval');
  await press('Save');

  expect(await readAlarms(phone)).toMatchObject([{ id: alarm.id, intervalValue: 3 }]);
});

test.each(['', '0', '1,5', '8737'])('an interval of %j hours has an error', async (text) => {
  await launchApp();
  await press('Add alarm');

  await typeText('Interval', text);

  expect(
    screen.getByText('The interval must be a whole number from 1 to 8,736 hours'),
  ).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await launchApp();
  await press('Add alarm');
  await typeText('Name (optional)', 'Draft');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Draft');
});

test('Help sends a test notification', async () => {
  const phone = await launchApp();
  await press('Help');

  await press('Send a test notification');

  expect(await fireNextAlarm(phone)).toMatchObject([{ alarmId: null }]);
});
