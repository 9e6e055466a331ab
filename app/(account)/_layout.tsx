import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/navigation/Screen';
import { FirstDownload } from '@/components/onboarding/FirstDownload';
import { QueryView } from '@/components/ui/States';
import { ProfilesProvider, useProfiles } from '@/context/ProfilesContext';
import { ServerDataProvider } from '@/context/ServerDataContext';
import { AccountContext } from '@/context/SessionContext';
import { useKeyConflictPrompt } from '@/hooks/useKeyConflict';
import { useCommunityReload } from '@/hooks/useMembership';
import { useStoredProfiles } from '@/hooks/useProfileQueries';
import { useSessionState, useSyncSelector } from '@/hooks/useSession';

function AccountStack(): ReactNode {
  const { profiles, activeProfile } = useProfiles();
  useKeyConflictPrompt();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected
        guard={activeProfile !== null}
        redirectTo={profiles.length === 0 ? 'setup' : 'profiles/index'}
      >
        <Stack.Screen name="(profile)" />
      </Stack.Protected>
      <Stack.Screen name="profiles/index" />
      <Stack.Screen name="setup" />
    </Stack>
  );
}

function DownloadedAccount(): ReactNode {
  const query = useStoredProfiles();
  if (query.status !== 'ready') {
    return (
      <Screen layout="centered">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ProfilesProvider profiles={query.data.profiles} initialProfileId={query.data.activeId}>
      <AccountStack />
    </ProfilesProvider>
  );
}

function OpenAccount(): ReactNode {
  useCommunityReload();
  const hasDownloaded = useSyncSelector((status) => status.lastSyncedAt !== null);
  return hasDownloaded ? <DownloadedAccount /> : <FirstDownload />;
}

export default function AccountLayout(): ReactNode {
  const state = useSessionState();
  if (state.status !== 'ready') return null;
  return (
    <AccountContext key={state.account.id} value={state.account}>
      <ServerDataProvider>
        <OpenAccount />
      </ServerDataProvider>
    </AccountContext>
  );
}
