import { test } from '@test/support/capture';

test('History with no entry and with one', async ({ preview, capture }) => {
  await preview.open();
  await preview.press('History', 'tab');
  await capture('history-empty');
  await preview.startSession('Units consumed');
  await preview.press('2', 'radio');
  await preview.fill('Of what? (optional)', 'Decaffeinated oat milk cappuccino, large');
  await preview.fill('Note', 'A long note about the day, which goes on for a while. '.repeat(9));
  await preview.press('Finish');
  await preview.press('History', 'tab');
  await preview.getByText('1 entry saved').waitFor({ state: 'hidden' });
  await capture('history-longest');
});

test('History with a diary', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('History', 'tab');
  await capture('history', { pageCount: 2 });
  await preview.fill('Search notes', 'marathon');
  await capture('history-no-match');
});

test('Entry detail', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.press('History', 'tab');
  await preview.press(/^Sleep/);
  await preview.pickDateTime('Date', '2027-02-01');
  await capture('entry', { pageCount: 2 });
  await preview.press('Delete entry');
  await capture('entry-delete');
});

test('History while it loads and when it fails', async ({ preview, capture }) => {
  await preview.openSample();
  await preview.selectControl('Fault', 'slowRead');
  await preview.press('History', 'tab');
  await capture('history-loading');
  await preview.selectControl('Fault', 'read');
  await preview.press('Sleep', 'radio');
  await capture('history-error');
});
