import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';

import { SubScreen } from '../navigation/SubScreen';
import { SyncIndicator } from '../sync/SyncIndicator';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SignOutSheet } from './SignOutSheet';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <SubScreen title={t('menu.settings')}>
      <ListCard caption={t('settings.account')}>
        <ListRow
          leading={<IconBadge icon="mail" />}
          title={t('signIn.emailLabel')}
          subtitle={email}
        />
        <ListRow
          leading={<IconBadge icon="log-out" color="red" />}
          title={t('signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListCard>
      <SyncIndicator />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </SubScreen>
  );
}
