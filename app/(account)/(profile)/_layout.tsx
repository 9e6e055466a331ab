import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageAlert } from '@/components/chat/MessageAlert';
import { ReminderNavigation } from '@/components/reminders/ReminderNavigation';
import { useProfiles } from '@/context/ProfilesContext';

export const unstable_settings = { anchor: '(tabs)' };

export default function ProfileLayout(): ReactNode {
  const { activeProfile } = useProfiles();
  return (
    activeProfile && (
      <>
        <Stack screenOptions={{ headerShown: false }} />
        <MessageAlert />
        <ReminderNavigation />
      </>
    )
  );
}
