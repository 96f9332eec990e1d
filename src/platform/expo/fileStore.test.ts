import { Paths } from 'expo-file-system';
import { DiskFullError } from '../fileStore';
import { expoFileStore } from './fileStore';

// jest-expo backs expo-file-system with that package's own in-memory file system.

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFileStore.deleteDirectory('exports');
});

test('creates the parent directories and appends UTF-8', async () => {
  await expoFileStore.appendText('exports/1/a.csv', 'a');
  await expoFileStore.appendText('exports/1/a.csv', 'é');
  expect([...(await expoFileStore.readBytes('exports/1/a.csv'))]).toEqual([0x61, 0xc3, 0xa9]);
});

test('appends bytes', async () => {
  await expoFileStore.appendBytes('exports/1/a.zip', Uint8Array.of(0));
  await expoFileStore.appendBytes('exports/1/a.zip', Uint8Array.of(255));
  expect([...(await expoFileStore.readBytes('exports/1/a.zip'))]).toEqual([0, 255]);
});

test('deletes only the given directory', async () => {
  await expoFileStore.appendText('exports/1/a.csv', 'a');
  await expoFileStore.appendText('exports/2/a.csv', 'a');
  await expoFileStore.deleteDirectory('exports/1');
  expect(await expoFileStore.listDirectory('exports')).toEqual(['2']);
});

test('lists a missing directory as empty', async () => {
  expect(await expoFileStore.listDirectory('missing')).toEqual([]);
});

test('ignores the deletion of a missing directory', async () => {
  await expect(expoFileStore.deleteDirectory('missing')).resolves.toBeUndefined();
});

test('returns a URI in the cache directory', () => {
  expect(expoFileStore.getUri('exports/1/a.csv')).toBe(`${Paths.cache.uri}exports/1/a.csv`);
});

test.each([
  ['appendText', 'a'],
  ['appendBytes', Uint8Array.of(1)],
])('%s rejects before writing if the disk is full', async (method, content) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1000);
  await expect(expoFileStore[method]('exports/1/a', content)).rejects.toThrow(DiskFullError);
  expect(await expoFileStore.listDirectory('exports')).toEqual([]);
});
