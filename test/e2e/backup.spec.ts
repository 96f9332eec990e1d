import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from '@test/support/preview';
import { chooseBackupFile, openRestore } from '@test/support/previewBackup';

async function downloadBackup(preview) {
  await preview.press('Export', 'tab');
  await preview.press('Back up');
  await expect(preview.getByText('Backup saved')).toBeVisible();
  await preview.pressControl('Saved files');
  const download = preview.page.waitForEvent('download');
  await preview.page.getByRole('link', { name: /^tidemark-backup-/ }).click();
  const text = readFileSync(await (await download).path(), 'utf8');
  await preview.page.getByRole('button', { name: 'Done' }).click();
  return text;
}

test('backup, wipe and restore reproduces the diary', async ({ page, preview }) => {
  await preview.openSample();
  const text = await downloadBackup(preview);
  await Promise.all([page.waitForEvent('load'), preview.pressControl('Reset')]);
  await expect(preview.getByText('No alarms yet')).toBeVisible();

  await openRestore(preview);
  await chooseBackupFile(preview, text);
  await preview.press('Restore backup');
  await preview.press('Not now');
  await page.reload();
  await preview.waitForApp();

  const { alarms, measurements } = JSON.parse(text);
  expect(measurements.length).toBeGreaterThan(1000);
  expect(JSON.parse(await downloadBackup(preview))).toMatchObject({ alarms, measurements });
});
