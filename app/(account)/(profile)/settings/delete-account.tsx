import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteAccount } from '@/components/settings/DeleteAccount';
import { useAccount } from '@/context/SessionContext';

export default function DeleteAccountRoute(): ReactNode {
  return (
    <DeleteAccount email={useAccount().email} onExport={() => router.push('/settings/export')} />
  );
}
