import { convertToJpeg, pickFromLibrary, type Photos } from '@/adapters/photos';
import { encodeBase64 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';

const NAME_PREFIX = 'post-photo-';

async function keepDataUri(pickedUri: string): Promise<string> {
  const response = await fetch((await convertToJpeg(pickedUri)).uri);
  const base64 = encodeBase64(new Uint8Array(await response.arrayBuffer()));
  const name = NAME_PREFIX + generateId();
  localStorage.setItem(name, `data:image/jpeg;base64,${base64}`);
  return name;
}

/** The app's picker and conversion, with localStorage in place of the file system. */
export const browserPhotos: Photos = {
  pickPhotos: (maxCount) => pickFromLibrary(maxCount, keepDataUri),
  getPhotoUri: (name) => localStorage.getItem(name) ?? '',
  async openPhoto(name) {
    const uri = localStorage.getItem(name);
    return uri ? (await fetch(uri)).blob() : null;
  },
  listPhotoNames: async () =>
    Object.keys(localStorage).filter((name) => name.startsWith(NAME_PREFIX)),
  removePhotos: async (names) => names.forEach((name) => localStorage.removeItem(name)),
};
