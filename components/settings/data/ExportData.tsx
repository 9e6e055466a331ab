import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EXPORT_TYPES, useDataExport, type ExportType } from '@/hooks/useDataExport';
import { useIsOnline } from '@/hooks/useSession';

import { SubScreen } from '../../navigation/SubScreen';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ErrorText } from '../../ui/Field';
import { IconBadge } from '../../ui/Icon';
import { RadioRow } from '../../ui/RadioRow';
import { Text } from '../../ui/Text';
import { ProgressCard } from './ProgressCard';

const BADGES = {
  everything: { icon: 'archive', color: 'purple' },
  entries: { icon: 'pulse', color: 'orange' },
  doses: { icon: 'medkit', color: 'blue' },
} as const;

export function ExportData(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dataExport = useDataExport();
  const [selectedType, setSelectedType] = useState<ExportType>('everything');
  const lacksServerContent = !isOnline || dataExport.outcome === 'withoutServerContent';

  const footer = dataExport.isRunning ? (
    <ProgressCard label={t('dataExport.progress')} progress={dataExport.progress} />
  ) : (
    <>
      <ErrorText message={dataExport.errorMessage} />
      <Button
        icon="share-outline"
        label={t('dataExport.submit')}
        onPress={() => dataExport.run(selectedType)}
      />
    </>
  );
  return (
    <SubScreen title={t('dataExport.title')} footer={footer}>
      <Text color="secondaryText">{t('dataExport.message')}</Text>
      <View role="radiogroup" aria-label={t('dataExport.typeLabel')}>
        <ListCard>
          {EXPORT_TYPES.map((type) => (
            <RadioRow
              key={type}
              leading={<IconBadge {...BADGES[type]} />}
              title={t(`dataExport.types.${type}.title`)}
              subtitle={t(`dataExport.types.${type}.message`)}
              isSelected={type === selectedType}
              disabled={dataExport.isRunning}
              onPress={() => setSelectedType(type)}
            />
          ))}
        </ListCard>
      </View>
      {selectedType === 'everything' && lacksServerContent && (
        <Banner icon="cloud-offline" message={t('dataExport.withoutServerContent')} />
      )}
      <Banner tone="warning" icon="lock-open" message={t('dataExport.warning')} />
    </SubScreen>
  );
}
