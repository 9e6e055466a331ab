import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useAppearance } from '@/context/ThemeContext';

import { SubScreen } from '../navigation/SubScreen';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncNotices } from '../sync/SyncNotices';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { AboutRows } from './AboutRows';
import { LinkRow } from './LinkRow';
import { ReminderRows } from './ReminderRows';
import { SignOutSheet } from './SignOutSheet';

export function Settings(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { mode, accent } = useAppearance().appearance;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <SubScreen title={t('menu.settings')}>
      <SyncNotices />
      <ReminderRows />
      <ReminderBanner showsOffState={false} />
      <ListCard>
        <LinkRow
          page="appearance"
          icon="color-palette"
          title={t('appearance.title')}
          subtitle={`${t(`appearance.modes.${mode}`)} · ${t(`common.colors.${accent}`)}`}
        />
      </ListCard>
      <ListCard caption={t('settings.privacy')}>
        <LinkRow page="privacy" icon="eye" color="blue" title={t('privacy.title')} />
        <LinkRow page="phrase" icon="key" color="blue" title={t('viewPhrase.title')} />
        <LinkRow page="devices" icon="phone-portrait" color="blue" title={t('devices.title')} />
        <LinkRow page="blocked" icon="ban" color="blue" title={t('settings.blocked')} />
      </ListCard>
      <ListCard caption={t('settings.data')}>
        <LinkRow
          page="export"
          icon="share"
          color="purple"
          title={t('dataExport.title')}
          subtitle={t('settings.exportHint')}
        />
        <LinkRow
          page="import"
          icon="download"
          color="purple"
          title={t('dataImport.title')}
          subtitle={t('settings.importHint')}
        />
      </ListCard>
      <AboutRows />
      <ListCard caption={t('settings.account')}>
        <ListRow
          leading={<IconBadge icon="log-out" color="red" />}
          title={t('signOut.action')}
          subtitle={email}
          onPress={() => setIsSigningOut(true)}
        />
        <LinkRow page="delete-account" icon="trash" color="red" title={t('deleteAccount.title')} />
      </ListCard>
      <SyncIndicator />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </SubScreen>
  );
}
