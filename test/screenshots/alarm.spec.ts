import { SCALES } from '@/domain/scales/scales';
import { test } from '@test/support/capture';

test('a new alarm', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Add alarm');
  await preview.fill('Name (optional)', 'Back pain');
  await preview.press('Pain (0–10)', 'checkbox');
  await preview.press('Energy', 'checkbox');
  await preview.press('Quiet on Sunday', 'checkbox');
  await preview.press('Quiet hours', 'switch');
  await capture('alarm', { pageCount: 5 });
  await preview.press('Back');
  await capture('alarm-discard');
  await preview.press('Keep editing');
  await preview.press('Save');
  await capture('alarm-permission');
});

test('an invalid alarm', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Add alarm');
  await preview.fill('Name (optional)', 'A name that runs well past the limit of forty characters');
  await preview.fill('Interval', '0');
  await preview.press('Save');
  await capture('alarm-invalid', { pageCount: 2 });
});

test('an alarm with the longest texts', async ({ preview, capture }) => {
  await preview.open({ permission: 'granted', uses24HourClock: false });
  await preview.press('Add alarm');
  await preview.fill('Name (optional)', 'Wednesday afternoon physiotherapy review');
  for (const { label } of Object.values(SCALES)) await preview.press(label, 'checkbox');
  await preview.fill('Interval', '25');
  await preview.press('Minutes', 'radio');
  await preview.press('Quiet on Saturday', 'checkbox');
  await preview.press('Quiet hours', 'switch');
  await preview.press('Save');
  await preview.getByRole('heading', 'Tidemark').waitFor();
  await capture('home-longest', { pageCount: 2 });
  await preview.press(/^Wednesday afternoon/);
  await preview.press('Delete alarm');
  await capture('alarm-delete');
});
