import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/SubScreen';
import { SignInAgain } from '@/components/onboarding/SignInAgain';

export default function SignInAgainRoute(): ReactNode {
  return <SignInAgain onClose={navigateBack} />;
}
