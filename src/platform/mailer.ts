export interface MailDraft {
  subject: string;
  body: string;
  attachmentUris: string[];
}

export interface Mailer {
  isAvailable(): Promise<boolean>;
  /** `closed` does not imply that mail was sent: Android reports no cancel. */
  composeMail(draft: MailDraft): Promise<'closed' | 'cancelled'>;
}
