import type { Photos, PickedPhotos } from '@/adapters/photos';
import { generateId } from '@/crypto/random';

/** Keeps photos in memory, and answers the picker with `filesToPick`, unconverted. */
export class FakePhotos implements Photos {
  filesToPick: Uint8Array[] = [];
  private readonly files = new Map<string, Uint8Array>();

  addPhoto(bytes: Uint8Array): string {
    const name = generateId();
    this.files.set(name, bytes);
    return name;
  }

  async pickPhotos(maxCount: number): Promise<PickedPhotos> {
    const names = this.filesToPick.slice(0, maxCount).map((bytes) => this.addPhoto(bytes));
    return { names, unreadableCount: 0 };
  }

  getPhotoUri(name: string): string {
    return `file:///photos/${name}`;
  }

  async openPhoto(name: string): Promise<Blob | null> {
    const bytes = this.files.get(name);
    return bytes ? new Blob([Uint8Array.from(bytes)]) : null;
  }

  async listPhotoNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async removePhotos(names: readonly string[]): Promise<void> {
    names.forEach((name) => this.files.delete(name));
  }
}
