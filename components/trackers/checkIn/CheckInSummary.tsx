import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/profiles';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import { countAnswers, type CheckInQuestion } from '@/domain/trackers/checkIn';
import type { Tracker } from '@/domain/trackers/records';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { navigateBack } from '../../navigation/SubScreen';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/States';
import { CatalogueSheet } from '../CatalogueSheet';
import { PagedScreen } from '../PagedScreen';
import { PageHeading } from '../PageHeading';
import { CheckInReminder } from './CheckInReminder';
import { QuestionsSheet } from './QuestionsSheet';

interface Props {
  profile: Profile;
  /** All of the profile's trackers, turned on or off. */
  trackers: Tracker[];
  questions: CheckInQuestion[];
  onOpenQuestion(trackerId: string): void;
}

export function CheckInSummary({ profile, trackers, questions, onOpenQuestion }: Props): ReactNode {
  const { t } = useTranslation();
  const { getTrackerName, formatValue } = useTrackerLabels();
  const [openSheet, setOpenSheet] = useState<'questions' | 'catalogue' | null>(null);
  const enabledTrackers = trackers.filter(({ enabled }) => enabled);
  const answerCount = countAnswers(questions);
  const closeSheet = (): void => setOpenSheet(null);

  const answers = (
    <>
      <PageHeading
        icon={answerCount > 0 ? 'checkmark' : 'today'}
        title={t(answerCount > 0 ? 'checkIn.savedTitle' : 'checkIn.skippedTitle')}
        message={t('checkIn.savedMessage')}
      />
      <ListCard>
        {questions.map(({ tracker, answer }) => (
          <ListRow
            key={tracker.id}
            leading={<IconBadge {...getTrackerAppearance(tracker)} />}
            title={getTrackerName(tracker)}
            subtitle={answer ? formatValue(tracker, answer.value) : t('checkIn.notAnswered')}
            onPress={() => onOpenQuestion(tracker.id)}
          />
        ))}
      </ListCard>
    </>
  );
  return (
    <PagedScreen
      caption={t('checkIn.titleFor', { name: profile.displayName })}
      pageIndex={questions.length}
      pageCount={questions.length + 1}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      {questions.length > 0 ? (
        answers
      ) : (
        <EmptyState
          icon="today"
          title={t('checkIn.emptyTitle')}
          message={t('checkIn.emptyMessage')}
          action={{
            label: t('trackers.choose'),
            icon: 'add',
            onPress: () => setOpenSheet('catalogue'),
          }}
        />
      )}
      <CheckInReminder profileId={profile.id} />
      {enabledTrackers.length > 0 && (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="options" />}
            title={t('checkIn.chooseQuestions')}
            onPress={() => setOpenSheet('questions')}
          />
        </ListCard>
      )}
      {openSheet === 'questions' && (
        <QuestionsSheet profile={profile} trackers={enabledTrackers} onClose={closeSheet} />
      )}
      {openSheet === 'catalogue' && (
        <CatalogueSheet profile={profile} trackers={trackers} onClose={closeSheet} />
      )}
    </PagedScreen>
  );
}
