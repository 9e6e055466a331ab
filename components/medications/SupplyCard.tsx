import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { getNearestSchedule, type MedicationHistory } from '@/domain/medications/history';
import type { SupplyCount } from '@/domain/medications/records';
import { getItemUnit, supplyFormSchema } from '@/domain/medications/supply';
import { formatNumberForInput } from '@/domain/numbers';
import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useSupplies } from '@/hooks/useMedications';
import { useSupplyLabel } from '@/hooks/useSupplyLabel';
import { deleteSupplyCount, saveSupplyCount } from '@/services/supply';

import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  history: MedicationHistory;
  today: LocalDate;
}

function SupplySheet(props: Props & { count?: SupplyCount; onClose(): void }): ReactNode {
  const { profile, history, today, count, onClose } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { decimalSeparator } = useFormatter();
  const { getUnitName } = useMedicationLabels();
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

export function SupplyCard(props: Props): ReactNode {
  const { t } = useTranslation();
  const { describeDate } = useDateLabels();
  const describeSupply = useSupplyLabel();
  const { medication } = props.history;
  const supply = useSupplies(props.profile).get(medication.id);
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
            {supply.state !== 'recount' && supply.count.quantity > 0 && (
              <ProgressBar
                label={t('supply.caption')}
                progress={supply.remaining / supply.count.quantity}
              />
            )}
            <Text variant="small">
              {t('supply.counted', { date: describeDate(supply.count.localDate, props.today) })}
            </Text>
          </Column>
          <Button variant="secondary" label={t('supply.recount')} onPress={openSheet} />
        </Card>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="cube" />}
            title={t('supply.start')}
            subtitle={t('supply.startHint')}
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isCounting && (
        <SupplySheet {...props} count={supply?.count} onClose={() => setIsCounting(false)} />
      )}
    </>
  );
}
