import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotos } from '@/adapters/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function createCachedFile(name: string, text: string) {
  new Directory(Paths.cache).create({ intermediates: true, idempotent: true });
  const file = new File(Paths.cache, name);
  await file.write(text);
  return file;
}

async function chooseFiles(...names: string[]) {
  const files = await Promise.all(names.map((name) => createCachedFile(name, 'original')));
  const assets = files.map(({ uri }) => ({ uri, width: 1, height: 1 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return files;
}

function createManipulation(uri: string) {
  const image = {
    saveAsync: ({ format }: { format: string }) =>
      createCachedFile(`${new File(uri).name}.${format}`, 'converted'),
    release: jest.fn(),
  };
  return {
    renderAsync: async () => (uri.endsWith('.pdf') ? Promise.reject(new Error('decode')) : image),
    release: jest.fn(),
  };
}

beforeEach(async () => {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulation as never);
  await expoPhotos.removePhotos(await expoPhotos.listPhotoNames());
});

test('a chosen photo is kept as a JPEG outside the cache', async () => {
  await chooseFiles('a.heic');

  const { names } = await expoPhotos.pickPhotos(4);

  expect(names).toEqual(['a.heic.jpeg']);
  expect(expoPhotos.getPhotoUri(names[0]!)).toContain(Paths.document.uri);
  expect(await (await expoPhotos.openPhoto(names[0]!))?.text()).toBe('converted');
});

test('the picker’s copy is removed', async () => {
  const [copy] = await chooseFiles('a.heic');

  await expoPhotos.pickPhotos(4);

  expect(copy!.exists).toBe(false);
});

test('a file that does not decode is counted, and the others are kept', async () => {
  await chooseFiles('a.pdf', 'b.png');

  expect(await expoPhotos.pickPhotos(4)).toEqual({ names: ['b.png.jpeg'], unreadableCount: 1 });
});

test('photos past the limit are ignored', async () => {
  await chooseFiles('a.png', 'b.png');

  expect((await expoPhotos.pickPhotos(1)).names).toHaveLength(1);
});

test('a removed photo opens as null', async () => {
  await chooseFiles('a.png');
  const { names } = await expoPhotos.pickPhotos(1);

  await expoPhotos.removePhotos(names);

  expect(await expoPhotos.openPhoto(names[0]!)).toBeNull();
});
