import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/SubScreen';
import { SignIn } from '@/components/onboarding/SignIn';
import { useAccount } from '@/context/SessionContext';

export default function SignInAgainRoute(): ReactNode {
  return <SignIn fixedEmail={useAccount().email} onSignedIn={navigateBack} />;
}
