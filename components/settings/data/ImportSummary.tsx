import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useProfiles } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { generateId } from '@/crypto/random';
import type { HealthExport } from '@/domain/exports/exportFile';
import { suggestChoices } from '@/domain/exports/importTargets';
import { useAction } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { importProfiles, type ImportResult } from '@/services/exports/importProfiles';

import { SubScreen } from '../../navigation/SubScreen';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { ImportChoiceCard } from './ImportChoiceCard';
import { ProgressCard } from './ProgressCard';

interface Props {
  file: HealthExport;
  onImported(result: ImportResult): void;
  onBack(): void;
}

export function ImportSummary({ file, onImported, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { haptics } = useAdapters();
  const { profiles } = useProfiles();
  const { describeInstant } = useDateLabels();
  const [choices, setChoices] = useState(() => suggestChoices(file.profiles, profiles, generateId));
  const [progress, setProgress] = useState(0);
  const importing = useAction(async () => {
    onImported(await importProfiles(account, choices, setProgress));
    haptics.signalSuccess();
  });
  const handleBack = importing.isRunning ? null : onBack;
  useHardwareBack(handleBack);

  const footer = importing.isRunning ? (
    <ProgressCard label={t('dataImport.progress')} progress={progress} />
  ) : (
    <>
      <ErrorText message={importing.errorMessage} />
      <Button
        label={t('dataImport.submit')}
        disabled={choices.every(({ target }) => target.type === 'skip')}
        onPress={importing.run}
      />
    </>
  );
  return (
    <SubScreen
      title={t('dataImport.summaryTitle')}
      subtitle={t('dataImport.exportedAt', { time: describeInstant(Date.parse(file.exportedAt)) })}
      footer={footer}
      onBack={handleBack}
    >
      <Text color="secondaryText">{t('dataImport.summaryMessage')}</Text>
      {choices.map((choice) => (
        <ImportChoiceCard
          key={choice.source.id}
          choice={choice}
          otherChoices={choices.filter((other) => other !== choice)}
          isDisabled={importing.isRunning}
          onChange={(target) =>
            setChoices(choices.map((other) => (other === choice ? { ...other, target } : other)))
          }
        />
      ))}
    </SubScreen>
  );
}
