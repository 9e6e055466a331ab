import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/theme';
import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import type { Medication, MedicationStatus } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { useSaveFeedback } from '@/hooks/useAction';
import { changeMedicationStatus, deleteMedication } from '@/services/medicationChanges';

import { navigateBack } from '../navigation/SubScreen';
import { ListCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SteroidWarning } from './SteroidWarning';

export type StatusAction = MedicationStatus | 'deleted';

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

interface ListProps {
  status: MedicationStatus;
  onSelect(action: StatusAction): void;
}

export function StatusActionList({ status, onSelect }: ListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListCard>
      {ACTIONS[status].map((action) => {
        const color = action === 'deleted' ? 'danger' : 'text';
        return (
          <ListRow
            key={action}
            leading={<Icon name={ICONS[action]} size={24} color={colors[color]} />}
            title={t(`medications.actions.${action}.label`)}
            titleColor={color}
            trailing={null}
            onPress={() => onSelect(action)}
          />
        );
      })}
    </ListCard>
  );
}

interface SheetProps {
  profile: Profile;
  medication: Medication;
  action: StatusAction;
  onClose(): void;
}

/** Asks to confirm `action`, and performs it. */
export function StatusActionSheet({ profile, medication, action, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const values = { name: medication.name };

  async function performAction(): Promise<void> {
    if (action === 'deleted') await deleteMedication(account, medication);
    else await changeMedicationStatus(account, profile, medication, action);
    onClose();
    confirmSave(t(`medications.actions.${action}.done`, values));
    if (action === 'deleted') navigateBack();
  }

  return (
    <ConfirmSheet
      title={t(`medications.actions.${action}.title`, values)}
      message={t(`medications.actions.${action}.message`)}
      confirmLabel={t(`medications.actions.${action}.confirm`)}
      confirmVariant={action === 'active' ? 'primary' : 'danger'}
      onConfirm={performAction}
      onClose={onClose}
    >
      {medication.isSteroid && action !== 'active' && <SteroidWarning />}
    </ConfirmSheet>
  );
}
