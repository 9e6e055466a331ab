import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/context/ThemeContext';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import type { Tracker } from '@/domain/trackers/records';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon, IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { EmptyState } from '../ui/States';

interface Props {
  trackers: Tracker[];
  selectedId: string | null;
  onSelect(trackerId: string | null): void;
  onClose(): void;
}

export function CompareSheet({ trackers, selectedId, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTrackerName } = useTrackerLabels();

  function selectTracker(trackerId: string | null): void {
    onSelect(trackerId);
    onClose();
  }

  return (
    <Sheet
      title={t('history.compareTitle')}
      footer={
        selectedId && (
          <Button
            variant="secondary"
            label={t('history.stopComparing')}
            onPress={() => selectTracker(null)}
          />
        )
      }
      onClose={onClose}
    >
      {trackers.length === 0 ? (
        <EmptyState
          icon="git-compare-outline"
          title={t('history.compareEmptyTitle')}
          message={t('history.compareEmptyMessage')}
        />
      ) : (
        <ListCard>
          {trackers.map((tracker) => (
            <ListRow
              key={tracker.id}
              role="radio"
              aria-checked={tracker.id === selectedId}
              leading={<IconBadge {...getTrackerAppearance(tracker)} />}
              title={getTrackerName(tracker)}
              trailing={
                tracker.id === selectedId && <Icon name="checkmark" color={colors.accent} />
              }
              onPress={() => selectTracker(tracker.id)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
