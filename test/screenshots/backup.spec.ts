import { readFileSync } from 'node:fs';
import { test } from '@test/support/capture';
import { chooseBackupFile, openRestore } from '@test/support/previewBackup';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

test('the reminder and the backup card', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.getByRole('button', 'Back up now').scrollIntoViewIfNeeded();
  await capture('backup-reminder');
  await preview.press('Export', 'tab');
  await preview.press('Back up');
  await preview.getByText('Backup saved').waitFor();
  await capture('backup-card');
});

test('Restore', async ({ preview, capture }) => {
  await preview.open({ permission: 'granted' });
  await openRestore(preview);
  await capture('backup-restore-start');
  await chooseBackupFile(preview, BACKUP_TEXT.replace('"value":7', '"value":11'));
  await capture('backup-restore-refused');
  await chooseBackupFile(preview, BACKUP_TEXT);
  await capture('backup-restore-preview', { pageCount: 3 });
  await preview.press('Restore backup');
  await preview.getByText('Backup restored').waitFor();
  await openRestore(preview);
  await chooseBackupFile(preview, BACKUP_TEXT);
  await capture('backup-restore-unchanged');
  await preview.selectControl('Fault', 'slowRead');
  await chooseBackupFile(preview, BACKUP_TEXT);
  await capture('backup-restore-progress');
});

test('Restore with too many alarms and the longest name', async ({ preview, capture }) => {
  const backup = JSON.parse(BACKUP_TEXT);
  const alarms = Array.from({ length: 28 }, (_, index) => ({
    ...backup.alarms[0],
    id: `many-${index}`,
    name: 'Afternoon medication and blood pressures',
  }));
  await preview.openSample();
  await openRestore(preview);
  await chooseBackupFile(preview, JSON.stringify({ ...backup, alarms }));
  await capture('backup-restore-limit', { pageCount: 2 });
});
