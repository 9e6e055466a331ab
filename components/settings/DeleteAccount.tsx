import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionService } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

import { Banner } from '../ui/Banner';
import { FactList } from './FactList';
import { Reauthentication } from './Reauthentication';

const FACTS = [
  { key: 'health', icon: 'heart' },
  { key: 'community', icon: 'chatbubbles' },
  { key: 'phones', icon: 'phone-portrait' },
  { key: 'server', icon: 'cloud-offline' },
] as const;

interface Props {
  email: string;
  /** Absent on a phone without the key, which has nothing to export. */
  onExport?(): void;
  onBack?(): void;
}

export function DeleteAccount({ email, onExport, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  const { showToast } = useToast();

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount();
    showToast({ message: t('deleteAccount.deleted') });
  }

  return (
    <Reauthentication
      email={email}
      title={t('deleteAccount.title')}
      confirmLabel={t('deleteAccount.confirm')}
      finalWarning={t('deleteAccount.finalWarning')}
      onConfirmed={deleteAccount}
      onBack={onBack}
    >
      <FactList
        facts={FACTS.map(({ key, icon }) => ({
          icon,
          color: 'red',
          ...t(`deleteAccount.facts.${key}`, { returnObjects: true }),
        }))}
      />
      {onExport && (
        <Banner
          icon="share"
          message={t('deleteAccount.exportHint')}
          action={{ label: t('deleteAccount.exportFirst'), onPress: onExport }}
        />
      )}
    </Reauthentication>
  );
}
