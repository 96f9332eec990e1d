import { expect } from '@playwright/test';
import { test } from '@test/support/preview';

async function saveCoffeeAlarm(preview) {
  await preview.press('Add alarm');
  await preview.fill('Name (optional)', 'Coffee');
  await preview.press('Units consumed', 'checkbox');
  await preview.press('Save');
}

test('an alarm prompts, and its answer is in History after a reload', async ({ preview, page }) => {
  await preview.open();
  await saveCoffeeAlarm(preview);
  await preview.press('Continue');
  await preview.press('Allow');
  await expect(preview.getByText(/^Next prompt/)).toBeVisible();

  await preview.pressControl('Fire next alarm');
  await preview.press('Notification: Coffee');
  await preview.press('2', 'radio');
  await preview.press('Finish');
  await expect(preview.getByText('1 entry saved')).toBeVisible();
  await page.reload();
  await preview.press('History', 'tab');

  await expect(preview.getByRole('button', /2 units · Coffee.*Alarm: Coffee/)).toBeVisible();
});

test('an alarm fires in real time', async ({ preview }) => {
  await preview.open({ permission: 'granted' });
  await preview.press('Add alarm');
  await preview.press('Energy', 'checkbox');
  await preview.fill('Interval', '1');
  await preview.press('Minutes', 'radio');

  await preview.press('Save');

  await expect(preview.getByRole('button', /^Notification: /)).toBeVisible({ timeout: 75_000 });
});

test('focus moves through the blood pressure fields by itself', async ({ preview, page }) => {
  await preview.open();
  await preview.startSession('Blood pressure');

  await preview.press('Systolic', 'textbox');
  await page.keyboard.type('1187664', { delay: 100 });
  await preview.press('Finish');
  await preview.press('History', 'tab');

  await expect(preview.getByText('118/76 mmHg · Pulse 64')).toBeVisible();
});

test('History keeps its scroll position when an entry is opened', async ({ preview, page }) => {
  await preview.openSample();
  await preview.press('History', 'tab');
  await preview.getByRole('heading', 'Today').hover();
  const heading = preview.getByRole('heading', 'Sat 2 Jan');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(heading).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [50] });
  const expectedBox = await heading.boundingBox();

  await page.mouse.click(200, expectedBox.y - 40);
  await preview.press('Back');

  await expect.poll(() => heading.boundingBox()).toEqual(expectedBox);
});

test('Reset empties the diary', async ({ preview, page }) => {
  await preview.openSample();

  await page.getByLabel('Preview controls').click();
  await page.getByRole('button', { name: 'Reset' }).click();

  await expect(preview.getByText('No alarms yet')).toBeVisible();
});

test('a second tab explains that the database is in use', async ({ preview, context }) => {
  await preview.open();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText(/Only one tab can use it/)).toBeVisible({ timeout: 60_000 });
});

test('a dialog stays in view after its animation', async ({ preview, page }) => {
  await preview.open();
  await saveCoffeeAlarm(preview);

  await page.waitForTimeout(2000);

  await expect(preview.getByRole('button', 'Not now')).toBeInViewport();
});
