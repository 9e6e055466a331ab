import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseChange } from '@/domain/medications/doseChanges';
import type { LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const COLLAPSED_COUNT = 2;

interface Props {
  /** Oldest first. They are shown newest first. */
  doseChanges: DoseChange[];
  today: LocalDate;
}

export function DoseChangeList({ doseChanges, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeDate } = useDateLabels();
  const { describeDoseChange } = useMedicationLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  if (doseChanges.length === 0) return null;
  const shown = doseChanges.slice(isExpanded ? 0 : -COLLAPSED_COUNT).reverse();
  return (
    <Card caption={t('history.doseChanges')}>
      {shown.map((change, index) => (
        <Column key={index} accessible gap="none">
          <Text variant="small">{describeDate(change.date, today)}</Text>
          <Text>{describeDoseChange(change)}</Text>
        </Column>
      ))}
      {doseChanges.length > COLLAPSED_COUNT && (
        <Button
          variant="secondary"
          label={
            isExpanded
              ? t('history.showFewer')
              : t('history.showAll', { total: doseChanges.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
