import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationHistory } from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useSupplies } from '@/hooks/useMedications';
import { useSupplyLabel } from '@/hooks/useSupplyLabel';

import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SupplySheet } from './SupplySheet';

interface Props {
  profile: Profile;
  history: MedicationHistory;
  today: LocalDate;
}

export function SupplyCard({ profile, history, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeDate } = useDateLabels();
  const describeSupply = useSupplyLabel();
  const { medication } = history;
  const supply = useSupplies(profile).get(medication.id);
  const [isCounting, setIsCounting] = useState(false);
  const openSheet = (): void => setIsCounting(true);

  return (
    <>
      {supply ? (
        <Card caption={t('supply.caption')}>
          <Column gap="sm">
            <Text variant="bodyStrong" color={supply.state === 'enough' ? 'text' : 'warning'}>
              {describeSupply(medication, supply)}
            </Text>
            {supply.state === 'enough' && supply.count.quantity > 0 && (
              <ProgressBar
                label={t('supply.caption')}
                progress={supply.remaining / supply.count.quantity}
              />
            )}
            <Text variant="small">
              {t('supply.counted', { date: describeDate(supply.count.localDate, today) })}
            </Text>
          </Column>
          <Button variant="secondary" label={t('supply.recount')} onPress={openSheet} />
        </Card>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="cube" size={44} />}
            title={t('supply.start')}
            subtitle={t('supply.startHint')}
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isCounting && (
        <SupplySheet
          {...{ profile, history }}
          count={supply?.count}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
