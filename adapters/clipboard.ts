import { getStringAsync } from 'expo-clipboard';

export interface Clipboard {
  readText(): Promise<string>;
}

export const expoClipboard: Clipboard = { readText: () => getStringAsync() };
