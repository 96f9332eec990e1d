import { shareAsync } from 'expo-sharing';
import { expoShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['csv', 'text/csv'],
  ['zip', 'application/zip'],
])('shares a %s file as %s', async (format, mimeType) => {
  await expoShareSheet.shareFile(`file:///a.${format}`, format);
  expect(shareAsync).toHaveBeenLastCalledWith(`file:///a.${format}`, { mimeType });
});

test('rejects if the sheet cannot open', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));
  await expect(expoShareSheet.shareFile('file:///a.csv', 'csv')).rejects.toThrow('No activity');
});
