import { test } from '@test/support/capture';

test('Home with no data', async ({ preview, capture }) => {
  await preview.open();
  await capture('home-empty', { pageCount: 2 });
});

test('Home with a diary', async ({ preview, capture }) => {
  await preview.openSample();
  await capture('home', { pageCount: 4 });
  await preview.pressControl('Fire next alarm');
  await preview.press('Dismiss notification');
  await capture('home-pending', { pageCount: 1 });
});

test('Home when alarms cannot ring', async ({ preview, capture }) => {
  await preview.openSample({ fault: 'schedule', uses24HourClock: false });
  await capture('home-not-scheduled', { pageCount: 2 });
  await preview.selectControl('Permission', 'blocked');
  await capture('home-not-notifying', { pageCount: 2 });
});

for (const fault of ['slowRead', 'read', 'open', 'newerVersion', 'render']) {
  test(`launch with the ${fault} fault`, async ({ preview, capture }) => {
    await preview.open({ fault });
    await capture(`fault-${fault}`);
  });
}

test('the notices of a failed measurement read', async ({ preview, capture }) => {
  await preview.openSample({ fault: 'measurementRead' });
  await preview.getByText('Your shortcuts didn’t load').waitFor();
  await capture('read-error-home');
  await preview.getByRole('button', 'Try again').last().scrollIntoViewIfNeeded();
  await capture('read-error-reminder');
  await preview.startSession('Units consumed');
  await preview.getByText('Your recent labels didn’t load').scrollIntoViewIfNeeded();
  await capture('read-error-labels');
});

test('Help', async ({ preview, capture }) => {
  await preview.open({ permission: 'granted' });
  await preview.press('Help');
  await preview.press('Quiet days and hours');
  await preview.press('Life satisfaction');
  await capture('help', { pageCount: 5 });
});
