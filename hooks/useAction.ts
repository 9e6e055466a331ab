import { useRef, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useToast, type Toast } from '@/context/ToastContext';

import { useMessages } from './useMessages';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call during a run is ignored, so a double tap acts once. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Tracks an asynchronous user action. A control with no room for `errorMessage` asks for a toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  { showsErrorToast = false } = {},
): Action<Arguments> {
  const { describeError } = useMessages();
  const { showToast } = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await perform(...args);
    } catch (error) {
      setErrorMessage(describeError(error));
      if (showsErrorToast) showToast({ message: describeError(error), isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, errorMessage };
}

/** Returns a function that confirms a save with a haptic and a toast. */
export function useSaveFeedback(): (message: string, action?: Toast['action']) => void {
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  return (message, action) => {
    haptics.signalSuccess();
    showToast({ message, action });
  };
}
