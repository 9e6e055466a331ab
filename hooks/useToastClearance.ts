import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useToast } from '@/context/ToastContext';

/** While this screen is focused, toasts stay `height` or more above the bottom of the window. */
export function useToastClearance(height: number): void {
  const { addClearance } = useToast();
  useFocusEffect(useCallback(() => addClearance(height), [addClearance, height]));
}
