import type { Files, PickResult, SharedFile } from '@/adapters/files';

/** Records what is shared, and answers the picker with `fileToPick`. */
export class FakeFiles implements Files {
  readonly sharedFiles: (SharedFile & { text?: string; uri?: string })[] = [];
  fileToPick: { fileName: string; bytes: Uint8Array } | null = null;

  async shareText(file: SharedFile & { text: string }): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareFile(file: SharedFile & { uri: string }): Promise<void> {
    this.sharedFiles.push(file);
  }

  async pickFile(maxByteCount: number): Promise<PickResult> {
    if (!this.fileToPick) return { status: 'cancelled' };
    if (this.fileToPick.bytes.length > maxByteCount) return { status: 'tooLarge' };
    return { status: 'read', ...this.fileToPick };
  }

  async removeTemporaryFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
