import type { Account } from '@/services/session/account';
import type { SessionService } from '@/services/session/sessionService';

import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSessionService] =
  createRequiredContext<SessionService>('SessionContext');

/** Provided to the routes under `app/(account)`. */
export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
