import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { useAction } from '@/hooks/useAction';
import { useButtonPairStyles } from '@/hooks/useButtonPairStyles';
import { useDocumentLabels, useShareDocument } from '@/hooks/useDocuments';
import { useEmergencyCard } from '@/hooks/useEmergencyCard';
import { useNow } from '@/hooks/useNow';
import { useSyncSelector } from '@/hooks/useSession';
import { buildCardContent, listWarnings } from '@/services/emergency/cardContent';
import { buildCardDocument } from '@/services/emergency/cardDocument';
import type { EmergencyCard } from '@/services/emergency/loadCard';

import { SubScreen } from '../navigation/SubScreen';
import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { Column } from '../ui/Layout';
import { LoadingState } from '../ui/States';
import { CallList } from './CallList';
import { CardCare, CardIdentity, CardMedicines, CardSources } from './CardSections';
import { CardWarnings, SteroidRecord } from './CardWarnings';
import { getCardEditorHref } from './emergencyRoutes';

export function EmergencyCardScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const labels = useDocumentLabels();
  const shareDocument = useShareDocument();
  const query = useEmergencyCard(profile);
  const moment = { now: useNow(), lastSyncedAt: useSyncSelector((status) => status.lastSyncedAt) };
  const sharing = useAction((card: EmergencyCard) =>
    shareDocument(buildCardDocument(card, moment, labels)),
  );
  const buttonStyles = useButtonPairStyles('row-reverse');
  const openEditor = (): void => router.push(getCardEditorHref(profile.id));

  // The card never waits for this, but a dose that the other parent just recorded then appears.
  useEffect(() => void sync.synchronize(), [sync]);

  const card = query.data;
  const content = card && buildCardContent(card, moment, labels);
  const footer = card?.details ? (
    <>
      <ErrorText message={sharing.errorMessage} />
      <Column gap="sm" style={buttonStyles.pair}>
        {!card.steroidStatus.isConfirmed && (
          <Button
            label={t('emergencyCard.confirmSteroids')}
            onPress={openEditor}
            style={buttonStyles.button}
          />
        )}
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('emergencyCard.share')}
          isLoading={sharing.isRunning}
          onPress={() => sharing.run(card)}
          style={buttonStyles.button}
        />
      </Column>
    </>
  ) : (
    card && <Button icon="create-outline" label={t('emergencyCard.setUp')} onPress={openEditor} />
  );
  return (
    <SubScreen
      title={t('emergencyCard.title')}
      action={
        card?.details && (
          <IconButton icon="create-outline" label={t('emergencyCard.edit')} onPress={openEditor} />
        )
      }
      footer={footer}
    >
      {content ? (
        <>
          <CardIdentity name={content.name} keyFacts={content.keyFacts} />
          <CardWarnings
            warnings={content.warnings}
            steroidRecord={<SteroidRecord content={content} now={moment.now} />}
          />
          <CallList contacts={content.contacts} />
          <CardMedicines content={content} />
          <CardCare content={content} />
          <CardSources />
        </>
      ) : (
        <>
          <CardIdentity name={profile.displayName} keyFacts={[]} />
          {query.status === 'error' && (
            <Banner
              tone="warning"
              message={t('emergencyCard.loadFailed')}
              action={{ label: t('common.tryAgain'), onPress: query.retry }}
            />
          )}
          <CardWarnings warnings={listWarnings('unknown', labels)} />
          {query.status === 'loading' && <LoadingState />}
        </>
      )}
    </SubScreen>
  );
}
