import { screen } from '@testing-library/react-native';
import { fireNextAlarm, launchApp, press, tapNotification } from '@test/support/app';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

function replaceNetworkApis() {
  const callNetwork = jest.fn(function () {
    throw new Error('Network request failed');
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true });
  }
  return callNetwork;
}

test('check 11: every screen, an alarm and an export work while network APIs throw', async () => {
  const callNetwork = replaceNetworkApis();
  const phone = await launchApp();

  await press('Add alarm');
  await press('Energy', 'checkbox');
  await press('Save');
  await tapNotification(phone, (await fireNextAlarm(phone))[0]);
  await press('7, High', 'radio');
  await press('Finish');
  for (const [tab, button, expectedText] of [
    ['Home', 'Measure now', 'Choose one or more'],
    ['Home', 'Help', 'Send a test notification'],
    ['History', /High/, 'Delete entry'],
    ['Trends', /^Energy/, 'Year'],
    ['Export', 'Restore', 'Choose file'],
  ]) {
    await press(tab, 'tab');
    await press(button);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await press('Back');
  }
  await press('Send by email');

  expect(phone.mailer.drafts).toMatchObject([
    { attachmentUris: [expect.stringMatching(/measure_energy.csv$/)] },
  ]);
  expect(callNetwork).not.toHaveBeenCalled();
});
