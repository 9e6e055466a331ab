import AsyncStorage from '@react-native-async-storage/async-storage';

/** Not encrypted: no health data. Android holds 6 MB in all and reads at most 2 MB a value. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const expoKeyValueStorage: KeyValueStorage = AsyncStorage;
