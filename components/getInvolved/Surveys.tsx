import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useSetSurveyOptIn, useSurveyStatus } from '@/hooks/useGetInvolved';
import { useMessages } from '@/hooks/useMessages';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { LoadingState } from '../ui/States';
import { Text } from '../ui/Text';

function InvitationCard({ invitation }: { invitation: Schemas['Invitation'] }): ReactNode {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const { title, description, url } = invitation;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="secondaryText">{description}</Text>
      </Column>
      <Column gap="sm">
        <Button
          role="link"
          variant="secondary"
          icon="open-outline"
          label={t('surveys.open')}
          aria-label={t('surveys.openLabel', { title })}
          onPress={() => openWebPage(url)}
        />
        <Text variant="small">{t('surveys.leavesApp', { host: new URL(url).hostname })}</Text>
      </Column>
    </Card>
  );
}

export function Surveys({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useMessages();
  const confirmSave = useSaveFeedback();
  const { data: status, error, refetch } = useSurveyStatus(profileId);
  const setSurveyOptIn = useSetSurveyOptIn(profileId);
  const saving = useAction(async (isOptedIn: boolean) => {
    await setSurveyOptIn(isOptedIn);
    confirmSave(t(isOptedIn ? 'surveys.optedIn' : 'surveys.optedOut'));
  });

  if (!status && !error) return <LoadingState />;
  if (!status) {
    return (
      <Banner
        tone="warning"
        title={t('surveys.loadFailed')}
        message={describeError(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <ListCard caption={t('surveys.title')}>
        <SwitchRow
          title={t('surveys.optIn')}
          subtitle={t('surveys.optInHint')}
          value={status.isOptedIn}
          disabled={saving.isRunning}
          onChange={saving.run}
        />
        {status.isOptedIn && status.invitations.length === 0 && (
          <ListRow
            leading={<IconBadge icon="clipboard-outline" />}
            title={t('surveys.emptyTitle')}
            subtitle={t('surveys.emptyMessage')}
          />
        )}
      </ListCard>
      <ErrorText message={saving.errorMessage} />
      {status.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </>
  );
}
