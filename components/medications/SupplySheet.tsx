import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { getNearestSchedule, type MedicationHistory } from '@/domain/medications/history';
import type { SupplyCount } from '@/domain/medications/records';
import { getItemUnit, supplyFormSchema } from '@/domain/medications/supply';
import { formatNumberForInput } from '@/domain/numbers';
import type { Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useLocalNow } from '@/hooks/useNow';
import { deleteSupplyCount, saveSupplyCount } from '@/services/supply';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  history: MedicationHistory;
  /** The count that this one replaces. */
  count: SupplyCount | undefined;
  onClose(): void;
}

export function SupplySheet({ profile, history, count, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { decimalSeparator } = useFormatter();
  const { getUnitName } = useMedicationLabels();
  const today = useLocalNow(profile.timeZone).date;
  const { medication } = history;
  const { unit } = getNearestSchedule(history, today);
  const itemUnit = getItemUnit(medication.form, unit);
  const needsStrength = itemUnit !== unit;
  const knownStrength =
    count?.unit === unit ? formatNumberForInput(count.amountPerItem, decimalSeparator) : '';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supplyFormSchema),
    defaultValues: { quantity: '', amountPerItem: needsStrength ? knownStrength : '1' },
  });

  const saving = useAction(() =>
    handleSubmit(async (details) => {
      await saveSupplyCount(account, profile, medication, { ...details, unit });
      confirmSave(t('supply.saved'));
      onClose();
    })(),
  );
  const stopping = useAction(async (stoppedCount: SupplyCount) => {
    await deleteSupplyCount(account, stoppedCount);
    confirmSave(t('supply.stopped'));
    onClose();
  });

  const footer = (
    <>
      <ErrorText message={saving.errorMessage ?? stopping.errorMessage} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <FormSheet
      title={t('supply.title', { name: medication.name })}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      hasChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="quantity"
        label={t('supply.quantity', { unit: getUnitName(itemUnit) })}
        hint={t('supply.quantityHint')}
        inputMode="decimal"
      />
      {needsStrength && (
        <FormTextField
          control={control}
          name="amountPerItem"
          label={t('supply.amountPerItem', {
            item: getUnitName(itemUnit, 1),
            unit: getUnitName(unit),
          })}
          hint={t('supply.amountPerItemHint')}
          inputMode="decimal"
        />
      )}
      {count && (
        <Button
          variant="plainDanger"
          label={t('supply.stop')}
          onPress={() => stopping.run(count)}
        />
      )}
    </FormSheet>
  );
}
