import { expect } from '@playwright/test';
import { test } from '@test/support/preview';

test('check 11: every screen, an alarm and an export work with the network off', async ({
  preview,
  page,
  context,
}) => {
  await preview.open({ permission: 'granted' });
  await context.setOffline(true);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await preview.press('Add alarm');
  await preview.press('Energy', 'checkbox');
  await preview.press('Save');
  await preview.pressControl('Fire next alarm');
  await preview.press(/^Notification: /);
  await preview.press('7, High', 'radio');
  await preview.press('Finish');
  for (const [tab, button, expectedText] of [
    ['Home', 'Measure now', 'Choose one or more'],
    ['Home', 'Help', 'Send a test notification'],
    ['History', /High/, 'Delete entry'],
    ['Trends', /^Energy/, 'Year'],
    ['Export', 'Restore', 'Choose file'],
  ]) {
    await preview.press(tab, 'tab');
    await preview.press(button);
    await expect(preview.getByText(expectedText)).toBeVisible();
    await preview.press('Back');
  }
  await preview.press('Send by email');

  await expect(preview.getByRole('link', 'measure_energy.csv')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
