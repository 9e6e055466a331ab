import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/SubScreen';
import { KeyConflict } from '@/components/onboarding/KeyConflict';
import { useHasKeyConflict } from '@/hooks/useKeyConflict';

export default function KeyConflictRoute(): ReactNode {
  // Going offline changes the sync status, which must not close the screen.
  const [hadConflict] = useState(useHasKeyConflict());
  return hadConflict ? <KeyConflict onClose={navigateBack} /> : <Redirect href="/" />;
}
