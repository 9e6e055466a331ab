import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  /** With its extension. The receiving app shows it. */
  fileName: string;
  mimeType: string;
}

export type PickResult =
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'read'; fileName: string; bytes: Uint8Array };

/** Each share resolves when the share sheet closes, whether or not the user picked an app. */
export interface Files {
  /** Writes `text` to a temporary UTF-8 file, shares it, and removes it. */
  shareText(file: SharedFile & { text: string }): Promise<void>;
  /** Shares the temporary file at `uri` under `fileName`, and removes it. */
  shareFile(file: SharedFile & { uri: string }): Promise<void>;
  /** Lets the user choose a file, and reads it unless it is over `maxByteCount`. */
  pickFile(maxByteCount: number): Promise<PickResult>;
  /** Removes what a share left behind, as when the app was closed during one. */
  removeTemporaryFiles(): Promise<void>;
}

/** Android closes the share sheet before the receiving app, such as a mail app, reads the file. */
const ANDROID_REMOVAL_DELAY_MS = 5 * 60_000;

function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'sharing');
}

function removeIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

async function shareTemporaryFile(
  { fileName, mimeType }: SharedFile,
  createFile: (file: File) => Promise<void>,
): Promise<void> {
  const directory = new Directory(getSharingDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  try {
    const file = new File(directory, fileName);
    await createFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => removeIfPresent(directory), ANDROID_REMOVAL_DELAY_MS);
    } else {
      removeIfPresent(directory);
    }
  }
}

export const expoFiles: Files = {
  shareText: ({ text, ...file }) => shareTemporaryFile(file, (target) => target.write(text)),
  shareFile: ({ uri, ...file }) => shareTemporaryFile(file, (target) => new File(uri).move(target)),
  async pickFile(maxByteCount) {
    // No type filter: mail and messenger apps often store JSON as application/octet-stream.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return { status: 'cancelled' };
    const copy = new File(asset.uri);
    try {
      if (copy.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'read', fileName: asset.name, bytes: await copy.bytes() };
    } finally {
      removeIfPresent(copy);
    }
  },
  removeTemporaryFiles: async () => removeIfPresent(getSharingDirectory()),
};
