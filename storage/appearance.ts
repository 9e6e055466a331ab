import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { ACCENT_NAMES } from '@/constants/theme';

const STORAGE_KEY = 'appearance';

export const APPEARANCE_MODES = ['light', 'dark', 'system'] as const;

const appearanceSchema = z.object({
  mode: z.enum(APPEARANCE_MODES).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('green'),
});

export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE = appearanceSchema.parse({});

export async function readAppearance(): Promise<Appearance> {
  return appearanceSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function writeAppearance(appearance: Appearance): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(appearance));
}
