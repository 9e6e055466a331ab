import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import type { HealthExport } from '@/domain/exports/exportFile';
import { useAction } from '@/hooks/useAction';
import type { ImportResult } from '@/services/exports/importProfiles';
import { pickExportFile } from '@/services/exports/readExportFile';

import { navigateBack, SubScreen } from '../../navigation/SubScreen';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { EmptyState } from '../../ui/States';
import { FactList } from '../FactList';
import { ImportSummary } from './ImportSummary';

const FACTS = [
  { key: 'file', icon: 'document-text', color: 'purple' },
  { key: 'summary', icon: 'people', color: 'blue' },
  { key: 'safe', icon: 'shield-checkmark', color: 'green' },
] as const;

function ImportOutcome({ addedCount, skippedCount, endedNames }: ImportResult): ReactNode {
  const { t } = useTranslation();
  const sentences = [
    addedCount > 0 && t('dataImport.added', { count: addedCount }),
    skippedCount > 0 && t('dataImport.skipped', { count: skippedCount }),
  ];
  return (
    <SubScreen
      title={t('dataImport.title')}
      layout="centered"
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <EmptyState
        icon="checkmark"
        title={t(addedCount > 0 ? 'dataImport.doneTitle' : 'dataImport.nothingNewTitle')}
        message={sentences.filter(Boolean).join(' ') || t('dataImport.noItems')}
      />
      {endedNames.length > 0 && (
        <Banner
          icon="medkit"
          message={t('dataImport.addedAsEnded', { medicines: endedNames.join(', ') })}
        />
      )}
    </SubScreen>
  );
}

export function ImportData(): ReactNode {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const [file, setFile] = useState<HealthExport | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const picking = useAction(async () => setFile(await pickExportFile(files)));

  if (result) return <ImportOutcome {...result} />;
  if (file)
    return <ImportSummary file={file} onImported={setResult} onBack={() => setFile(null)} />;
  const footer = (
    <>
      <ErrorText message={picking.errorMessage} />
      <Button
        icon="folder-open-outline"
        label={t('dataImport.chooseFile')}
        isLoading={picking.isRunning}
        onPress={picking.run}
      />
    </>
  );
  return (
    <SubScreen title={t('dataImport.title')} footer={footer}>
      <FactList
        facts={FACTS.map(({ key, ...fact }) => ({
          ...fact,
          ...t(`dataImport.facts.${key}`, { returnObjects: true }),
        }))}
      />
    </SubScreen>
  );
}
