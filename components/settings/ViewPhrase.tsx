import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useSessionService } from '@/context/SessionContext';

import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { RecoveryPhrase } from '../onboarding/RecoveryPhrase';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FactList } from './FactList';
import { Reauthentication } from './Reauthentication';

const FACTS = [
  { key: 'opens', icon: 'key', color: 'green' },
  { key: 'sharing', icon: 'people', color: 'blue' },
  { key: 'neverAsked', icon: 'hand-left', color: 'orange' },
] as const;

export function ViewPhrase(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const session = useSessionService();
  const [words, setWords] = useState<string[] | null>(null);

  if (words) {
    return (
      <SubScreen
        title={t('keySetup.phraseTitle')}
        footer={<Button label={t('common.done')} onPress={navigateBack} />}
      >
        <Banner tone="warning" icon="eye-off" message={t('viewPhrase.warning')} />
        <RecoveryPhrase email={email} words={words} />
      </SubScreen>
    );
  }
  return (
    <Reauthentication
      email={email}
      title={t('viewPhrase.title')}
      confirmLabel={t('keySetup.showPhrase')}
      onConfirmed={async () => setWords(await session.readPhraseWords())}
    >
      <FactList
        facts={FACTS.map(({ key, ...fact }) => ({
          ...fact,
          ...t(`viewPhrase.facts.${key}`, { returnObjects: true }),
        }))}
      />
    </Reauthentication>
  );
}
