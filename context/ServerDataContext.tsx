import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useAccount } from './SessionContext';

const STALE_TIME_MS = 30_000;

function createQueryClient(): QueryClient {
  // A request made offline fails at once, so that its screen can say so, and repeats on reconnect.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry: false, refetchOnReconnect: true, staleTime: STALE_TIME_MS },
      mutations: { networkMode },
    },
  });
}

/** The cache of community and news responses. It ends with the account; it holds no health data. */
export function ServerDataProvider({ children }: PropsWithChildren): ReactNode {
  const { adapters, isOnline } = useAccount();
  const [client] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setOnline(isOnline.getValue());
    const subscriptions = [
      isOnline.subscribe((value) => onlineManager.setOnline(value)),
      adapters.lifecycle.subscribeToForeground(() => focusManager.onFocus()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [adapters, isOnline]);

  useEffect(() => () => client.clear(), [client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
