import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Adapters } from '@/adapters';
import { AppProviders } from '@/components/AppProviders';
import { refreshInBackground } from '@/services/backgroundRefresh';
import { createSessionService } from '@/services/session/sessionService';

export interface AppRootOptions {
  adapters: Adapters;
  apiUrl: string;
}

export function createAppRoot({ adapters, apiUrl }: AppRootOptions): ComponentType {
  const session = createSessionService(adapters, apiUrl);
  adapters.backgroundTask.registerTask(() => refreshInBackground(session));
  const routes = require.context('./app', true, /\.tsx$/);
  return function AppRoot(): ReactNode {
    return (
      <AppProviders adapters={adapters} session={session}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
