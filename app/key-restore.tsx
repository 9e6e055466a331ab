import type { ReactNode } from 'react';

import { KeyRestore } from '@/components/onboarding/KeyRestore';
import { useSessionState } from '@/hooks/useSession';

export default function KeyRestoreRoute(): ReactNode {
  const state = useSessionState();
  return state.status === 'needsKeyRestore' && <KeyRestore email={state.email} />;
}
