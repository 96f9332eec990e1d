import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { Mailer } from '../mailer';

export const expoMailer: Mailer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ subject, body, attachmentUris }) {
    const { status } = await composeAsync({ subject, body, attachments: attachmentUris });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'closed';
  },
};
