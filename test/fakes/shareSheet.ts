import type { ShareSheet } from '@/platform/shareSheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedUris: string[] = [];

  async shareFile(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }
}
