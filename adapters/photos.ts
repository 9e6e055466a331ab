import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface PickedPhotos {
  names: string[];
  /** How many of the chosen files could not be decoded. */
  unreadableCount: number;
}

/** JPEGs that wait to be posted. They go by name, because iOS moves the app's directory. */
export interface Photos {
  /** Lets the user choose photos, and keeps a scaled JPEG of each until it is removed. */
  pickPhotos(maxCount: number): Promise<PickedPhotos>;
  getPhotoUri(name: string): string;
  /** Returns a form part, or `null` if the photo is gone. */
  openPhoto(name: string): Promise<Blob | null>;
  listPhotoNames(): Promise<string[]>;
  removePhotos(names: readonly string[]): Promise<void>;
}

const MAX_EDGE_LENGTH = 1600;
const JPEG_QUALITY = 0.85;

/** Decoding and saving drops the metadata, and turns HEIC into a format that the server reads. */
export async function convertToJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_EDGE_LENGTH,
    maxHeight: MAX_EDGE_LENGTH,
  });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Opens the system's picker and passes each file to `keepPhoto`, which returns its name. */
export async function pickFromLibrary(
  maxCount: number,
  keepPhoto: (uri: string) => Promise<string>,
): Promise<PickedPhotos> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: maxCount,
  });
  const picked: PickedPhotos = { names: [], unreadableCount: 0 };
  // Some Android pickers ignore selectionLimit. One photo at a time bounds the memory.
  for (const { uri } of (assets ?? []).slice(0, maxCount)) {
    try {
      picked.names.push(await keepPhoto(uri));
    } catch {
      picked.unreadableCount += 1;
    }
  }
  return picked;
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'post-photos');
}

function getPhotoFile(name: string): File {
  return new File(getPhotoDirectory(), name);
}

async function keepPhotoFile(pickedUri: string): Promise<string> {
  try {
    const jpeg = new File((await convertToJpeg(pickedUri)).uri);
    const { name } = jpeg;
    getPhotoDirectory().create({ intermediates: true, idempotent: true });
    await jpeg.move(getPhotoFile(name));
    return name;
  } finally {
    // The picker's copy in the app's cache still has its GPS tags.
    if (pickedUri.startsWith(Paths.cache.uri)) new File(pickedUri).delete();
  }
}

export const expoPhotos: Photos = {
  pickPhotos: (maxCount) => pickFromLibrary(maxCount, keepPhotoFile),
  getPhotoUri: (name) => getPhotoFile(name).uri,
  async openPhoto(name) {
    const file = getPhotoFile(name);
    return file.exists ? file : null;
  },
  async listPhotoNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  async removePhotos(names) {
    for (const file of names.map(getPhotoFile)) if (file.exists) file.delete();
  },
};
