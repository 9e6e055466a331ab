import type { ReactNode } from 'react';

import type { Medication } from '@/domain/medications/records';
import { useScaledWindowWidth } from '@/hooks/useFontScale';

import { ListRow } from '../ui/ListRow';
import { MedicationIcon } from './MedicationIcon';

/** With less room, the chevron would break a name as long as "Hydrocortisone". */
const MIN_WIDTH_FOR_CHEVRON = 240;

interface Props {
  medication: Medication;
  /** Empty ones are left out. */
  lines: (string | undefined)[];
  onPress(): void;
}

export function MedicationRow({ medication, lines, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<MedicationIcon medication={medication} />}
      title={medication.name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={useScaledWindowWidth() < MIN_WIDTH_FOR_CHEVRON ? null : undefined}
      onPress={onPress}
    />
  );
}
