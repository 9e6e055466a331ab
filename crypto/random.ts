export { v4 as generateId } from 'uuid';

export function generateRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}
