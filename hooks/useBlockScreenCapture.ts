import { useEffect, useId } from 'react';

import { useAdapters } from '@/context/AdaptersContext';

export function useBlockScreenCapture(): void {
  const { screenCapture } = useAdapters();
  const key = useId();
  useEffect(() => screenCapture.blockCapture(key), [screenCapture, key]);
}
