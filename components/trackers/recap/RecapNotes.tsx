import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import type { RecapNote } from '@/domain/trackers/recap';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';

import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PageHeading } from '../PageHeading';

export function RecapNotes({ notes }: { notes: RecapNote[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getTrackerName, formatValue } = useTrackerLabels();

  function renderNote({ tracker, entry }: RecapNote): ReactNode {
    const isText = tracker.valueType === 'text';
    const value = formatValue(tracker, entry.value);
    const details = [
      formatDate(entry.localDate, 'longWeekday'),
      getTrackerName(tracker),
      !isText && value,
    ];
    return (
      <Row key={entry.id} accessible align="flex-start" style={{ gap: 12, padding: SPACING.md }}>
        <IconBadge {...getTrackerAppearance(tracker)} />
        <Column gap="none" isFlexible>
          <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
          <Text>{[isText && value, entry.note].filter(Boolean).join('\n')}</Text>
        </Column>
      </Row>
    );
  }

  return (
    <>
      <PageHeading icon="document-text" title={t('recap.notesTitle')} />
      <ListCard>{notes.map(renderNote)}</ListCard>
    </>
  );
}
