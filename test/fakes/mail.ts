import type { MailDraft, Mailer } from '@/platform/mailer';

export class FakeMailer implements Mailer {
  readonly drafts: MailDraft[] = [];
  hasMailApp = true;
  result: 'closed' | 'cancelled' = 'closed';

  async isAvailable(): Promise<boolean> {
    return this.hasMailApp;
  }

  async composeMail(draft: MailDraft): Promise<'closed' | 'cancelled'> {
    this.drafts.push(draft);
    return this.result;
  }
}
