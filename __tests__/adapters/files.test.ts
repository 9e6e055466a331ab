import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFiles } from '@/adapters/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'entries.csv', mimeType: 'text/csv', text: 'müde' };

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

async function createCachedFile(fileName: string, text: string) {
  new Directory(Paths.cache).create({ intermediates: true, idempotent: true });
  const file = new File(Paths.cache, fileName);
  await file.write(text);
  return file.uri;
}

async function choosePickedFile(text: string) {
  const uri = await createCachedFile('picked.json', text);
  const assets = [{ uri, name: 'export.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return uri;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});
afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

test('the share sheet receives a file with the name and the text', async () => {
  const received: string[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    received.push(new File(uri).name, await new File(uri).text());
  });

  await expoFiles.shareText(CSV_FILE);

  expect(received).toEqual(['entries.csv', 'müde']);
});

test('a shared file is removed', async () => {
  await expoFiles.shareText(CSV_FILE);

  jest.runAllTimers();

  expect(getSharedFile().exists).toBe(false);
});

test('a file whose share failed is removed', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('no activity'));

  await expect(expoFiles.shareText(CSV_FILE)).rejects.toThrow('no activity');
  jest.runAllTimers();

  expect(getSharedFile().exists).toBe(false);
});

test('an existing file is shared under the given name and leaves its old path', async () => {
  const uri = await createCachedFile('3f2a.pdf', '%PDF');

  await expoFiles.shareFile({ uri, fileName: 'report.pdf', mimeType: 'application/pdf' });

  expect(getSharedFile().name).toBe('report.pdf');
  expect(new File(uri).exists).toBe(false);
});

test('removeTemporaryFiles removes a file without waiting for its delay', async () => {
  await expoFiles.shareText(CSV_FILE);

  await expoFiles.removeTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

test("a picked file is read, and the picker's copy is removed", async () => {
  const uri = await choosePickedFile('{}');

  const result = await expoFiles.pickFile(2);

  expect(result).toMatchObject({ status: 'read', fileName: 'export.json' });
  expect(new File(uri).exists).toBe(false);
});

test('a picked file over the limit is not read', async () => {
  await choosePickedFile('{}');

  expect(await expoFiles.pickFile(1)).toEqual({ status: 'tooLarge' });
});

test('a closed picker is reported as cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFiles.pickFile(1)).toEqual({ status: 'cancelled' });
});
