import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/keyValueStorage';
import { ACCENT_NAMES } from '@/constants/theme';

const STORAGE_KEY = 'appearance';

export const APPEARANCE_MODES = ['light', 'dark', 'system'] as const;

const appearanceSchema = z.object({
  mode: z.enum(APPEARANCE_MODES).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('green'),
});

export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE = appearanceSchema.parse({});

export async function readAppearance(storage: KeyValueStorage): Promise<Appearance> {
  return appearanceSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function writeAppearance(storage: KeyValueStorage, appearance: Appearance): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(appearance));
}
