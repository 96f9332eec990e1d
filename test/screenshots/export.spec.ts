import { expect } from '@playwright/test';
import { test } from '@test/support/capture';

test('Export with no entry and with one', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('Export', 'tab');
  await capture('export-empty', { pageCount: 2 });
  await preview.startSession('Units consumed');
  await preview.press('2', 'radio');
  await preview.press('Finish');
  await preview.press('Export', 'tab');
  await preview.getByText('1 entry saved').waitFor({ state: 'hidden' });
  await capture('export-one', { pageCount: 1 });
});

test('Export with a diary', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('Export', 'tab');
  await capture('export', { pageCount: 4 });
  await preview.press('Custom', 'radio');
  await preview.press('Send by email');
  await capture('export-draft');
  await preview.press('Done');
  await capture('export-custom', { pageCount: 1 });
  await preview.pickDateTime('End date', '2026-11-25');
  await capture('export-reversed');
});

test('Export without a mail app', async ({ preview, capture }) => {
  await preview.openSample({ hasMailApp: false });
  await preview.press('Export', 'tab');
  await preview.press('Send by email');
  await capture('export-no-mail');
});

test('Export in progress', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('Export', 'tab');
  await expect(preview.getByRole('button', 'Send by email')).toBeEnabled();
  await preview.selectControl('Fault', 'slowRead');
  await preview.press('Send by email');
  // Each selection of the fault releases one read, so the export cannot finish before the capture.
  await expect(async () => {
    await preview.selectControl('Fault', 'slowRead');
    await expect(preview.getByRole('button', 'Cancel')).toBeVisible({ timeout: 500 });
  }).toPass();
  await capture('export-progress');
});

test('Export while it loads and when it fails', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.selectControl('Fault', 'slowRead');
  await preview.press('Export', 'tab');
  await capture('export-loading');
  await preview.selectControl('Fault', 'read');
  await capture('export-error');
});
