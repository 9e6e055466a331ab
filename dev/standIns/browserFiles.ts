import type { Files } from '@/adapters/files';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Sharing a file downloads it. */
export const browserFiles: Files = {
  shareText: async ({ text, fileName, mimeType }) =>
    downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  shareFile: async ({ uri, fileName }) => downloadUrl(uri, fileName),
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'read', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
  removeTemporaryFiles: async () => undefined,
};
