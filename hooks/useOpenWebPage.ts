import { useAdapters } from '@/context/AdaptersContext';

import { useAction } from './useAction';

/** Returns a function that opens an `https:` address in the browser, or shows why it could not. */
export function useOpenWebPage(): (url: string) => void {
  const { webBrowser } = useAdapters();
  return useAction(webBrowser.openPage, { showsErrorToast: true }).run;
}
