import { Directory, File } from 'expo-file-system';
import { expoDocumentPicker } from './documentPicker';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

async function createDocument() {
  const file = { write: jest.fn(), delete: jest.fn() };
  const createFile = jest.fn(() => file);
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
  const directory = await expoDocumentPicker.pickDirectory();
  return { file, createFile, directory, backupFile: await directory.createFile('backup.json') };
}

test('creates a JSON file through the picked directory', async () => {
  const { createFile } = await createDocument();
  expect(createFile).toHaveBeenCalledWith('backup.json', 'application/json');
});

test('writes without append mode', async () => {
  const { file, backupFile } = await createDocument();
  await backupFile.writeText('a');
  expect(file.write.mock.calls).toEqual([['a']]);
});

test('deletes the created file', async () => {
  const { file, backupFile } = await createDocument();
  await backupFile.delete();
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('turns the synchronous errors of createFile and write into rejections', async () => {
  const { file, createFile, directory, backupFile } = await createDocument();
  const throwError = () => {
    throw new Error('Native failure');
  };
  createFile.mockImplementation(throwError);
  file.write.mockImplementation(throwError);
  await expect(directory.createFile('backup.json')).rejects.toThrow('Native failure');
  await expect(backupFile.writeText('a')).rejects.toThrow('Native failure');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'pickDirectory resolves to null on %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await expoDocumentPicker.pickDirectory()).toBeNull();
  },
);

test('pickDirectory rejects on any other error', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PICKING_IN_PROGRESS' });
  Directory.pickDirectoryAsync.mockRejectedValue(error);
  await expect(expoDocumentPicker.pickDirectory()).rejects.toBe(error);
});

test('pickFile reports the size and reads only on request', async () => {
  const text = jest.fn(async () => '{}');
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 2, text } });
  const file = await expoDocumentPicker.pickFile();
  expect(file.byteCount).toBe(2);
  expect(text).not.toHaveBeenCalled();
  expect(await file.readText()).toBe('{}');
});

test('pickFile resolves to null if the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await expoDocumentPicker.pickFile()).toBeNull();
});
