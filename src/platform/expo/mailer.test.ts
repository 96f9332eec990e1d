import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { expoMailer } from './mailer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const DRAFT = { subject: 'Subject', body: '<b>Body</b>', attachmentUris: ['file:///a.csv'] };

test.each([true, false])('reports availability %s', async (isAvailable) => {
  isAvailableAsync.mockResolvedValue(isAvailable);
  expect(await expoMailer.isAvailable()).toBe(isAvailable);
});

test('composes a plain-text draft with the attachments and no recipient', async () => {
  composeAsync.mockResolvedValue({ status: 'sent' });
  await expoMailer.composeMail(DRAFT);
  expect(composeAsync).toHaveBeenLastCalledWith({
    subject: 'Subject',
    body: '<b>Body</b>',
    attachments: ['file:///a.csv'],
  });
});

test.each([
  ['sent', 'closed'],
  ['saved', 'closed'],
  ['undetermined', 'closed'],
  ['cancelled', 'cancelled'],
])('maps status %s to %s', async (status, expected) => {
  composeAsync.mockResolvedValue({ status });
  expect(await expoMailer.composeMail(DRAFT)).toBe(expected);
});

test('rejects if the composer fails', async () => {
  composeAsync.mockRejectedValue(new Error('No activity'));
  await expect(expoMailer.composeMail(DRAFT)).rejects.toThrow('No activity');
});
