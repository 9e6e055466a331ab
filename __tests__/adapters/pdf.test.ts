import { printToFileAsync } from 'expo-print';
import { Linking, Platform } from 'react-native';

import { expoDialer } from '@/adapters/dialer';
import { expoFiles } from '@/adapters/files';
import { expoPdf } from '@/adapters/pdf';

const PRINTED_URI = 'file:///cache/Print/1.pdf';
const SOURCE = { html: '<html><head></head></html>', paper: 'a4' } as const;
const mockFiles = new Map<string, string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('@/adapters/files', () => ({ expoFiles: { shareFile: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    exists: mockFiles.has(uri),
    bytes: async () => new TextEncoder().encode(mockFiles.get(uri)),
    delete: () => mockFiles.delete(uri),
  })),
}));

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.set(PRINTED_URI, '<</Type /Pages>> <</Type /Page>> <</Type/Page>>');
    // Android's figure is an estimate, which is wrong here.
    return { uri: PRINTED_URI, numberOfPages: Platform.OS === 'android' ? 5 : 2 };
  });
});

test('margins are given once, in the way that the platform reads them', async () => {
  await expoPdf.countPages(SOURCE);

  const [options] = jest.mocked(printToFileAsync).mock.lastCall ?? [];
  expect([options?.html?.includes('@page'), options?.margins !== undefined]).toEqual(
    Platform.OS === 'android' ? [true, false] : [false, true],
  );
});

test('the page count is that of the printed file', async () => {
  expect(await expoPdf.countPages(SOURCE)).toBe(2);
});

test('counting pages leaves no file', async () => {
  await expoPdf.countPages(SOURCE);

  expect(mockFiles.size).toBe(0);
});

test('a PDF is shared under its name', async () => {
  await expoPdf.sharePdf(SOURCE, 'Card.pdf');

  expect(expoFiles.shareFile).toHaveBeenCalledWith({
    uri: PRINTED_URI,
    fileName: 'Card.pdf',
    mimeType: 'application/pdf',
  });
});

test('a failed share leaves no file', async () => {
  jest.mocked(expoFiles.shareFile).mockRejectedValueOnce(new Error('disk full'));

  await expect(expoPdf.sharePdf(SOURCE, 'Card.pdf')).rejects.toThrow('disk full');

  expect(mockFiles.size).toBe(0);
});

test('the dialer opens a tel: address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await expoDialer.dialNumber('+447700900218');

  expect(openUrl).toHaveBeenCalledWith('tel:+447700900218');
});
