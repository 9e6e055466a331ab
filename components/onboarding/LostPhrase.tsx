import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionService } from '@/context/SessionContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SubScreen } from '../navigation/SubScreen';
import { DeleteAccount } from '../settings/DeleteAccount';
import { FactList } from '../settings/FactList';
import { Reauthentication } from '../settings/Reauthentication';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const SUGGESTIONS = [
  { key: 'otherPhone', icon: 'phone-portrait', color: 'blue' },
  { key: 'sheet', icon: 'document-text', color: 'purple' },
] as const;

const CONSEQUENCES = [
  { key: 'health', icon: 'heart', color: 'red' },
  { key: 'community', icon: 'chatbubbles', color: 'red' },
  { key: 'phones', icon: 'phone-portrait', color: 'orange' },
  { key: 'afterwards', icon: 'key', color: 'green' },
] as const;

interface Props {
  email: string;
  onBack(): void;
}

function KeyReset({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSessionService();
  return (
    <Reauthentication
      email={email}
      title={t('keyReset.title')}
      confirmLabel={t('keyReset.confirm')}
      finalWarning={t('keyReset.finalWarning')}
      onConfirmed={session.resetKey}
      onBack={onBack}
    >
      <FactList
        facts={CONSEQUENCES.map(({ key, ...fact }) => ({
          ...fact,
          ...t(`keyReset.facts.${key}`, { returnObjects: true }),
        }))}
      />
    </Reauthentication>
  );
}

export function LostPhrase({ email, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'overview' | 'reset' | 'delete'>('overview');
  const showOverview = (): void => setStep('overview');
  useHardwareBack(step === 'overview' ? onBack : null);

  if (step === 'reset') return <KeyReset email={email} onBack={showOverview} />;
  if (step === 'delete') return <DeleteAccount email={email} onBack={showOverview} />;
  return (
    <SubScreen title={t('lostPhrase.title')} onBack={onBack}>
      <Text color="secondaryText">{t('lostPhrase.message')}</Text>
      <FactList
        caption={t('lostPhrase.suggestionsCaption')}
        facts={SUGGESTIONS.map(({ key, ...fact }) => ({
          ...fact,
          ...t(`lostPhrase.suggestions.${key}`, { returnObjects: true }),
        }))}
      />
      <ListCard caption={t('lostPhrase.lastResortCaption')}>
        <ListRow
          leading={<IconBadge icon="refresh" color="orange" />}
          title={t('keyReset.title')}
          subtitle={t('lostPhrase.resetHint')}
          onPress={() => setStep('reset')}
        />
        <ListRow
          leading={<IconBadge icon="trash" color="red" />}
          title={t('deleteAccount.title')}
          subtitle={t('lostPhrase.deleteHint')}
          onPress={() => setStep('delete')}
        />
      </ListCard>
    </SubScreen>
  );
}
