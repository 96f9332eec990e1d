import { DAY_MS } from '@/domain/time/duration';
import { ValidationError } from '@/domain/validationError';
import { buildMeasurement } from '@test/fakes/records';
import { createExportHarness } from '@test/support/exportHarness';

const measurements = [
  buildMeasurement(),
  buildMeasurement({ value: { scaleType: 'pain4', value: 1 } }),
];

let phone, services, abortController, runExport;

beforeEach(async () => {
  ({ phone, services, abortController, runExport } = await createExportHarness({ measurements }));
});

function listExportDirectories() {
  return phone.fileStore.listDirectory('exports');
}

async function expectNoExport() {
  expect(phone.mailer.drafts).toEqual([]);
  expect(phone.shareSheet.sharedUris).toEqual([]);
  expect(await listExportDirectories()).toEqual([]);
  expect(services.settings.getSettings().lastExportAt).toBeNull();
}

describe.each(['sendByEmail', 'shareFiles'])('%s', (method) => {
  test('sets lastExportAt', async () => {
    expect(await runExport(method)).toBe('prepared');
    expect(services.settings.getSettings().lastExportAt).toBe(phone.clock.nowEpochMs);
  });

  test('delivers no partial file if the disk is one byte too small', async () => {
    phone.fileStore.freeByteCount = 10_000;
    await runExport(method);
    const requiredByteCount = 10_000 - phone.fileStore.freeByteCount;
    ({ phone, services, runExport } = await createExportHarness({ measurements }));
    phone.fileStore.freeByteCount = requiredByteCount - 1;

    expect(await runExport(method)).toBe('diskFull');
    await expectNoExport();
  });

  test('stops at the first page after an abort', async () => {
    const onProgress = jest.fn(() => abortController.abort());
    expect(await runExport(method, {}, onProgress)).toBe('cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
    await expectNoExport();
  });

  test.each([
    ['a reversed range', { dayRange: { firstDay: 2, lastDay: 1 } }, /after the end date/],
    ['a range without entries', { dayRange: { firstDay: 1, lastDay: 2 } }, /no entries/],
    ['no scale', { scaleTypes: [] }, /no entries/],
  ])('rejects %s', async (_, overrides, message) => {
    const result = runExport(method, overrides);
    await expect(result).rejects.toThrow(ValidationError);
    await expect(result).rejects.toThrow(message);
    await expectNoExport();
  });

  test('deletes its files if a read fails after the first page', async () => {
    const onProgress = () =>
      jest.spyOn(phone.database, 'selectRows').mockRejectedValue(new Error('I/O error'));
    await expect(runExport(method, {}, onProgress)).rejects.toThrow('I/O error');
    await expectNoExport();
  });
});

test('an abort during compression shares nothing', async () => {
  const onProgress = ({ step }) => step === 'zip' && abortController.abort();
  expect(await runExport('shareFiles', {}, onProgress)).toBe('cancelled');
  await expectNoExport();
});

test('a discarded draft leaves lastExportAt unchanged', async () => {
  services.settings.updateSettings({ lastExportAt: 1 });
  phone.mailer.result = 'cancelled';
  expect(await runExport('sendByEmail')).toBe('cancelled');
  expect(services.settings.getSettings().lastExportAt).toBe(1);
});

test('a failed deletion does not hide the outcome', async () => {
  phone.fileStore.freeByteCount = 0;
  jest.spyOn(phone.fileStore, 'deleteDirectory').mockRejectedValue(new Error('I/O error'));
  expect(await runExport('sendByEmail')).toBe('diskFull');
});

test('a second export in the same millisecond leaves the first files unchanged', async () => {
  await runExport('sendByEmail');
  const [uri] = phone.mailer.drafts[0].attachmentUris;
  const expected = await phone.fileStore.readUri(uri);
  await runExport('sendByEmail', { format: 'semicolon' });
  expect(await phone.fileStore.readUri(uri)).toEqual(expected);
});

describe('deleteExpiredExports', () => {
  test.each([
    ['keeps an export that is under a day old', DAY_MS - 1, 1],
    ['deletes an export that is a day old', DAY_MS, 0],
    ['deletes an export that is dated a day ahead', -DAY_MS, 0],
  ])('%s', async (_, ageMs, directoryCount) => {
    await runExport('sendByEmail');
    phone.clock.nowEpochMs += ageMs;
    await services.exporter.deleteExpiredExports();
    expect(await listExportDirectories()).toHaveLength(directoryCount);
  });

  test('continues after a failed deletion', async () => {
    await runExport('sendByEmail');
    await runExport('shareFiles');
    phone.clock.nowEpochMs += DAY_MS;
    jest.spyOn(phone.fileStore, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
    await services.exporter.deleteExpiredExports();
    expect(await listExportDirectories()).toHaveLength(1);
  });

  test('resolves if the directory cannot be listed', async () => {
    jest.spyOn(phone.fileStore, 'listDirectory').mockRejectedValue(new Error('I/O error'));
    await expect(services.exporter.deleteExpiredExports()).resolves.toBeUndefined();
  });
});
