import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { buildTheme, type Theme } from '@/constants/theme';
import {
  DEFAULT_APPEARANCE,
  readAppearance,
  writeAppearance,
  type Appearance,
} from '@/storage/appearance';

import { createRequiredContext } from './createRequiredContext';

interface ThemeValue {
  theme: Theme;
  appearance: Appearance;
  saveAppearance(appearance: Appearance): Promise<void>;
}

const [ThemeContext, useAppearance] = createRequiredContext<ThemeValue>('ThemeContext');
export { useAppearance };

export function useTheme(): Theme {
  return useAppearance().theme;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    readAppearance().then(setAppearance, () => setAppearance(DEFAULT_APPEARANCE));
  }, []);

  const value = useMemo<ThemeValue | null>(() => {
    if (!appearance) return null;
    const scheme = appearance.mode === 'system' ? systemScheme : appearance.mode;
    return {
      theme: buildTheme(scheme, appearance.accent),
      appearance,
      saveAppearance(next) {
        setAppearance(next);
        return writeAppearance(next);
      },
    };
  }, [appearance, systemScheme]);

  return value && <ThemeContext value={value}>{children}</ThemeContext>;
}
