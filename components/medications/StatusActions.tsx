import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/theme';
import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { getStatus, isPastFinalDate, type MedicationHistory } from '@/domain/medications/history';
import type { MedicationStatus } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import type { LocalDateTime } from '@/domain/time';
import { useSaveFeedback } from '@/hooks/useAction';
import { changeMedicationStatus, deleteMedication } from '@/services/medicationChanges';

import { navigateBack } from '../navigation/SubScreen';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SteroidWarning } from './SteroidWarning';

type StatusAction = MedicationStatus | 'deleted';

const ACTIONS: Record<MedicationStatus, StatusAction[]> = {
  active: ['paused', 'ended', 'deleted'],
  paused: ['active', 'ended', 'deleted'],
  ended: ['active', 'deleted'],
};

const ICONS: Record<StatusAction, IconName> = {
  active: 'play-circle-outline',
  paused: 'pause-circle-outline',
  ended: 'stop-circle-outline',
  deleted: 'trash-outline',
};

interface Props {
  profile: Profile;
  history: MedicationHistory;
  localNow: LocalDateTime;
  /** Resuming a medication that is past its last day needs a new schedule. */
  onRestart(): void;
}

export function StatusActions({ profile, history, localNow, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const [askedAction, setAskedAction] = useState<StatusAction | null>(null);
  const { medication } = history;
  const values = { name: medication.name };

  function askToConfirm(action: StatusAction): void {
    if (action === 'active' && isPastFinalDate(history, localNow.date)) onRestart();
    else setAskedAction(action);
  }

  async function performAction(action: StatusAction): Promise<void> {
    if (action === 'deleted') await deleteMedication(account, medication);
    else await changeMedicationStatus(account, profile, medication, action);
    setAskedAction(null);
    confirmSave(t(`medications.actions.${action}.done`, values));
    if (action === 'deleted') navigateBack();
  }

  return (
    <>
      <ListCard>
        {ACTIONS[getStatus(history, localNow)].map((action) => {
          const color = action === 'deleted' ? 'danger' : 'text';
          return (
            <ListRow
              key={action}
              leading={<Icon name={ICONS[action]} size={24} color={colors[color]} />}
              title={t(`medications.actions.${action}.label`)}
              titleColor={color}
              trailing={null}
              onPress={() => askToConfirm(action)}
            />
          );
        })}
      </ListCard>
      {askedAction && (
        <ConfirmSheet
          title={t(`medications.actions.${askedAction}.title`, values)}
          message={t(`medications.actions.${askedAction}.message`)}
          confirmLabel={t(`medications.actions.${askedAction}.confirm`)}
          confirmVariant={askedAction === 'active' ? 'primary' : 'danger'}
          onConfirm={() => performAction(askedAction)}
          onClose={() => setAskedAction(null)}
        >
          {medication.isSteroid && askedAction !== 'active' && <SteroidWarning />}
        </ConfirmSheet>
      )}
    </>
  );
}
