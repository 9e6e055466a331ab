import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { buildTheme, type Theme } from '@/constants/theme';
import {
  DEFAULT_APPEARANCE,
  readAppearance,
  writeAppearance,
  type Appearance,
} from '@/storage/appearance';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';

interface ThemeValue {
  theme: Theme;
  appearance: Appearance;
  isMotionReduced: boolean;
  saveAppearance(appearance: Appearance): Promise<void>;
}

const [ThemeContext, useAppearance] = createRequiredContext<ThemeValue>('ThemeContext');
export { useAppearance };

export function useTheme(): Theme {
  return useAppearance().theme;
}

export function useReducedMotion(): boolean {
  return useAppearance().isMotionReduced;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStorage } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance | null>(null);
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    readAppearance(keyValueStorage).then(setAppearance, () => setAppearance(DEFAULT_APPEARANCE));
  }, [keyValueStorage]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  const value = useMemo<ThemeValue | null>(() => {
    if (!appearance) return null;
    const scheme = appearance.mode === 'system' ? systemScheme : appearance.mode;
    return {
      theme: buildTheme(scheme, appearance.accent),
      appearance,
      isMotionReduced,
      saveAppearance(next) {
        setAppearance(next);
        return writeAppearance(keyValueStorage, next);
      },
    };
  }, [appearance, systemScheme, isMotionReduced, keyValueStorage]);

  return value && <ThemeContext value={value}>{children}</ThemeContext>;
}
