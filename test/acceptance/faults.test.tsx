import { screen } from '@testing-library/react-native';
import { buildAlarm, buildMeasurement } from '@test/fakes/records';
import {
  createPhone,
  fireNextAlarm,
  flushUpdates,
  launchApp,
  press,
  readAlarms,
  readMeasurements,
  renderApp,
  startSession,
  typeText,
} from '@test/support/app';

// Faults in export, backup and Trends are tested with those features.

function injectFault(adapter, methodName) {
  return jest.spyOn(adapter, methodName).mockRejectedValue(new Error('injected fault'));
}

async function readDiary(phone) {
  return { alarms: await readAlarms(phone), measurements: await readMeasurements(phone) };
}

async function launchWithPrompt() {
  const phone = await launchApp({
    alarms: [buildAlarm()],
    measurements: [buildMeasurement({ note: 'Stored' })],
  });
  await fireNextAlarm(phone);
  return phone;
}

async function openMeasurement() {
  await press('History', 'tab');
  await press('Stored');
}

const WRITE_FLOWS = {
  'finishing a session': {
    expected: { measurements: [{ note: 'Stored' }, { value: { value: 1 } }] },
    prepare: () => press('Answer Coffee').then(() => press('1', 'radio')),
    submit: () => press('Finish'),
  },
  'saving an alarm': {
    expected: { alarms: [{ name: 'Coffee' }, { scaleTypes: ['energy'] }] },
    prepare: () => press('Add alarm').then(() => press('Energy', 'checkbox')),
    submit: () => press('Save'),
  },
  'deleting an alarm': {
    expected: { alarms: [] },
    prepare: () => press(/^Every 2 hours$/),
    submit: () => press('Delete alarm').then(() => press('Delete')),
  },
  'disabling an alarm': {
    expected: { alarms: [{ enabled: false }] },
    prepare: flushUpdates,
    submit: () => press('Coffee alarm', 'switch'),
  },
  'dismissing a prompt': {
    expected: { alarms: [{ pendingPromptAt: null }] },
    prepare: flushUpdates,
    submit: () => press('Dismiss Coffee'),
  },
  'editing an entry': {
    expected: { measurements: [{ note: 'Edited' }] },
    prepare: () => openMeasurement().then(() => typeText('Note', 'Edited')),
    submit: () => press('Save'),
  },
  'deleting an entry': {
    expected: { measurements: [] },
    prepare: openMeasurement,
    submit: () => press('Delete entry').then(() => press('Delete')),
  },
};

describe.each(Object.entries(WRITE_FLOWS))('%s', (_name, { prepare, submit, expected }) => {
  test.each(['executeScript', 'executeStatement'])(
    'reports a fault in %s, changes nothing and succeeds on retry',
    async (methodName) => {
      const phone = await launchWithPrompt();
      await prepare();
      const storedDiary = await readDiary(phone);

      const fault = injectFault(phone.database, methodName);
      await submit();
      fault.mockRestore();
      expect(screen.getByText(/couldn’t be .* try again/i)).toBeOnTheScreen();
      expect(await readDiary(phone)).toEqual(storedDiary);

      await submit();
      expect(await readDiary(phone)).toMatchObject(expected);
    },
  );
});

test('a failed History read can be retried', async () => {
  const phone = await launchWithPrompt();
  const fault = injectFault(phone.database, 'selectRows');
  await press('History', 'tab');
  fault.mockRestore();

  await press('Try again');

  expect(screen.getByText('Stored')).toBeOnTheScreen();
});

test.each(['schedule', 'cancel', 'listScheduledIds', 'listDelivered', 'getPermission'])(
  'a fault in notifier.%s is shown on Home until a retry succeeds',
  async (methodName) => {
    const phone = await launchApp({ alarms: [buildAlarm()] });
    const fault = injectFault(phone.notifier, methodName);
    await press(/^Coffee$/);
    await press('Increase interval');
    await press('Save');
    fault.mockRestore();

    await press('Try again now');

    expect(screen.queryByText('Alarms may not ring as set')).not.toBeOnTheScreen();
  },
);

test.each([
  ['notifier', 'requestPermission', 'canAsk', 'Allow notifications'],
  ['device', 'openSystemSettings', 'blocked', 'Open settings'],
])('a fault in %s.%s gives a message', async (adapterName, methodName, permission, label) => {
  const phone = await launchApp({ alarms: [buildAlarm()], permission });
  injectFault(phone[adapterName], methodName);

  await press(label);

  expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
});

test('a failed test notification gives a message', async () => {
  const phone = await launchApp();
  phone.notifier.isFailing = true;
  await press('Help');

  await press('Send a test notification');

  expect(screen.getByText(/^The test notification couldn’t be sent/)).toBeOnTheScreen();
});

test('a failed settings write gives a message and the session still starts', async () => {
  const phone = await launchApp();
  jest.spyOn(phone.settingsStore, 'setString').mockImplementation(() => {
    throw new Error('injected fault');
  });

  await startSession('Energy');

  expect(screen.getByText(/^A setting couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('How is your energy?')).toBeOnTheScreen();
});

test('a database that fails to open shows an error screen, and a retry opens it', async () => {
  const phone = await createPhone();
  jest.spyOn(phone, 'openDatabase').mockRejectedValueOnce(new Error('injected fault'));
  await renderApp(phone);
  expect(screen.getByText('Your diary couldn’t be opened')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('a newer database asks for an update', async () => {
  const phone = await createPhone();
  await phone.database.executeScript('PRAGMA user_version = 99');

  await renderApp(phone);

  expect(screen.getByText('Tidemark needs an update')).toBeOnTheScreen();
});

test('a render error shows the error boundary, and a retry recovers', async () => {
  const phone = await createPhone();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const fault = jest.spyOn(phone.clock, 'getCalendarPreferences').mockImplementation(() => {
    throw new Error('injected fault');
  });
  await renderApp(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  fault.mockRestore();
  consoleError.mockRestore();

  await press('Try again');

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('unreadable settings do not keep the diary from opening', async () => {
  const phone = await createPhone();
  phone.settingsStore.setString('settings', '{"truncated');

  await renderApp(phone);

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('a failed cancel is shown after the last alarm is deleted', async () => {
  const phone = await launchApp({ alarms: [buildAlarm()] });
  injectFault(phone.notifier, 'cancel');

  await press(/^Coffee$/);
  await press('Delete alarm');
  await press('Delete');

  expect(screen.getByText('Alarms may not ring as set')).toBeOnTheScreen();
});

test('a questionnaire that is skipped while saving fails starts again at its first item', async () => {
  const phone = await launchApp();
  await startSession('Life satisfaction');
  for (let index = 0; index < 5; index += 1) await press('6, Agree', 'radio');
  injectFault(phone.database, 'executeScript');

  await press('Skip');
  await press('Skip page');

  expect(screen.getByText('In most ways my life is close to my ideal.')).toBeOnTheScreen();
});
