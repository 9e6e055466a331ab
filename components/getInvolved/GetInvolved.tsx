import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProfile } from '@/context/ProfilesContext';

import { SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/States';
import { SentFeedback } from './SentFeedback';
import { Surveys } from './Surveys';

export function GetInvolved(): ReactNode {
  const { t } = useTranslation();
  const { activeProfile } = useActiveProfile();
  const footer = (
    <Button
      icon="create-outline"
      label={t('feedback.write')}
      onPress={() => router.push('/get-involved/feedback')}
    />
  );
  return (
    <SubScreen
      title={t('getInvolved.title')}
      subtitle={t('common.forProfile', { name: activeProfile.displayName })}
      footer={footer}
    >
      <EmptyState
        icon="bulb"
        title={t('getInvolved.introTitle')}
        message={t('getInvolved.introMessage')}
      />
      <Surveys profileId={activeProfile.id} />
      <SentFeedback profileId={activeProfile.id} />
    </SubScreen>
  );
}
