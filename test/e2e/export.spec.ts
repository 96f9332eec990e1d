import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { test, type Preview } from '@test/support/preview';

const NOTE = 'Café, "late"\nכאב 😴';

async function downloadFile(preview: Preview, name: string) {
  const download = preview.page.waitForEvent('download');
  await preview.press(name, 'link');
  return readFile(await (await download).path());
}

function parseCsv(bytes: Uint8Array, delimiter = ',') {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });
}

test('each attachment has the row count that the checklist shows', async ({ preview }) => {
  await preview.openSample();
  await preview.press('Export', 'tab');
  await preview.press('30 days', 'radio');
  await preview.press('Semicolons', 'radio');
  await preview.press('Send by email');

  const links = preview.getByRole('dialog', /^Tidemark diary/).getByRole('link');
  await expect(links).toHaveCount(10);
  const fileRows = preview.getByRole('checkbox', /, \d+ entr/);
  for (const [index, name] of (await links.allTextContents()).entries()) {
    const records = parseCsv(await downloadFile(preview, name), ';');
    await expect(fileRows.nth(index)).toHaveAccessibleName(new RegExp(`, ${records.length} entr`));
  }
});

test('a recorded entry is unchanged in the downloaded attachment', async ({ preview }) => {
  await preview.open();
  await preview.startSession('Units consumed');
  await preview.press('2', 'radio');
  await preview.fill('Note', NOTE);
  await preview.press('Finish');
  await preview.press('Export', 'tab');
  await preview.press('Send by email');

  expect(parseCsv(await downloadFile(preview, 'measure_units.csv'))).toEqual([
    {
      takenAt: expect.stringMatching(/^2027-01-11T09:4\d:\d\d$/),
      trigger: 'manual',
      alarmName: '',
      value: '2',
      note: NOTE,
    },
  ]);
});

test('without a mail app, the files are shared as one zip', async ({ preview }) => {
  await preview.openSample();
  await preview.useControlPanel((panel) => panel.getByLabel('Mail app available').uncheck());
  await preview.press('Export', 'tab');
  await preview.press('Send by email');
  await expect(preview.getByText('No email app available')).toBeVisible();
  await preview.press('Share or save');

  const csvFiles = Object.values(unzipSync(await downloadFile(preview, 'tidemark_2027-01-11.zip')));
  const rowCount = csvFiles.flatMap((bytes) => parseCsv(bytes)).length;
  expect(csvFiles).toHaveLength(10);
  await expect(preview.getByText(`${rowCount.toLocaleString('en-GB')} entries`)).toBeVisible();
});
