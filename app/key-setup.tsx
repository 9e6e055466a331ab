import type { ReactNode } from 'react';

import { KeySetup } from '@/components/onboarding/KeySetup';
import { useSessionState } from '@/hooks/useSession';

export default function KeySetupRoute(): ReactNode {
  const state = useSessionState();
  return (
    state.status === 'needsKeySetup' && <KeySetup email={state.email} entropy={state.entropy} />
  );
}
