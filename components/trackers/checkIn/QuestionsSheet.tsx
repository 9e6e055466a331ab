import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { getTrackerAppearance, isDailyTracker } from '@/domain/trackers/catalogue';
import { trackerKind, type Tracker } from '@/domain/trackers/records';
import { useAction } from '@/hooks/useAction';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import { buildUpdate } from '@/storage/recordStore';

import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ErrorText } from '../../ui/Field';
import { IconBadge } from '../../ui/Icon';
import { SwitchRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

function QuestionSwitch({ tracker }: { tracker: Tracker }): ReactNode {
  const { records } = useAccount();
  const { getTrackerName } = useTrackerLabels();
  const saving = useAction((isDaily: boolean) =>
    records.commitWrites([buildUpdate(trackerKind, tracker, { isDaily })]),
  );
  return (
    <>
      <SwitchRow
        leading={<IconBadge {...getTrackerAppearance(tracker)} />}
        title={getTrackerName(tracker)}
        value={isDailyTracker(tracker)}
        onChange={saving.run}
      />
      <ErrorText message={saving.errorMessage} />
    </>
  );
}

interface Props {
  profile: Profile;
  trackers: Tracker[];
  onClose(): void;
}

/** Chooses which of `trackers` the check-in asks for. */
export function QuestionsSheet({ profile, trackers, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('checkIn.chooseQuestions')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ListCard>
        {trackers.map((tracker) => (
          <QuestionSwitch key={tracker.id} tracker={tracker} />
        ))}
      </ListCard>
    </Sheet>
  );
}
