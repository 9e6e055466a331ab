import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { getMaxPerDay } from '@/domain/medications/asNeeded';
import { countTakenMarks, getOriginalId } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import { buildMarkFormSchema, type MarkFormInput } from '@/domain/medications/markForm';
import type { DoseEvent } from '@/domain/medications/records';
import { formatNumberForInput } from '@/domain/numbers';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime, type LocalDate } from '@/domain/time';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMarkContext } from '@/hooks/useDoseActions';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMarksOn } from '@/hooks/useMedications';
import { useMessages } from '@/hooks/useMessages';
import { useLocalNow } from '@/hooks/useNow';
import { saveMark, type MarkSubject } from '@/services/doseMarks';

import { getSickDayPlanHref } from '../emergency/emergencyRoutes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/Choices';
import { DateTimeField } from '../ui/DateTimeField';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { SwitchRow } from '../ui/ListRow';
import { FormTextField } from '../ui/TextField';

export interface MarkDraft {
  subject: MarkSubject;
  /** The mark to correct. */
  mark?: DoseEvent;
  /** The time that a new mark starts with. The default is now. */
  suggestedAt?: number;
}

interface LimitProps {
  history: MedicationHistory;
  date: LocalDate;
  ignoredMark: DoseEvent | undefined;
}

function DailyLimitNotice({ history, date, ignoredMark }: LimitProps): ReactNode {
  const { t } = useTranslation();
  const { id, name: medicine } = history.medication;
  const ignoredId = ignoredMark && getOriginalId(ignoredMark);
  const marks = useMarksOn(id, date).filter((mark) => getOriginalId(mark) !== ignoredId);
  const count = countTakenMarks(marks);
  const max = getMaxPerDay(history, date);
  if (max === null || count < max) return null;
  const message = t('doses.limitMessage', { medicine, count, max });
  return <Banner tone="warning" title={t('doses.limitTitle')} message={message} />;
}

interface Props {
  profile: Profile;
  draft: MarkDraft;
  histories: readonly MedicationHistory[];
  onClose(): void;
}

/** Records or corrects one mark, with everything that can be said about it. */
export function MarkSheet({ profile, draft, histories, onClose }: Props): ReactNode {
  const { subject, mark, suggestedAt } = draft;
  const { medication } = subject;
  const { timeZone, displayName: name } = profile;
  const { t } = useTranslation();
  const account = useAccount();
  const { getNow } = account.adapters.clock;
  const context = useMarkContext(profile);
  const confirmSave = useSaveFeedback();
  const { describeIssue } = useMessages();
  const { describeDate } = useDateLabels();
  const { decimalSeparator, formatTime } = useFormatter();
  const { getUnitName } = useMedicationLabels();
  const today = useLocalNow(timeZone).date;

  const [initialActedAt] = useState(() => mark?.actedAt ?? suggestedAt ?? getNow());
  const initial: MarkFormInput = {
    status: mark?.status ?? 'taken',
    amount: formatNumberForInput((mark ?? subject).amount, decimalSeparator),
    actedTime: toLocalDateTime(initialActedAt, timeZone),
    givenBy: mark?.givenBy ?? '',
    note: mark?.note ?? '',
    isVomited: mark?.isVomited ?? false,
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildMarkFormSchema({ timeZone, getNow, initial, initialActedAt })),
    defaultValues: initial,
  });
  const status = useController({ control, name: 'status' }).field;
  const actedTime = useController({ control, name: 'actedTime' });
  const isVomited = useController({ control, name: 'isVomited' }).field;
  const history = histories.find((item) => item.medication.id === medication.id);

  const saving = useAction(() =>
    handleSubmit(async (details) => {
      // Replacing an unchanged mark on two phones would leave two to choose from.
      if (!mark || formState.isDirty) await saveMark(account, context, subject, details, mark);
      confirmSave(t('markForm.saved'));
      onClose();
      if (medication.isSteroid && details.isVomited && !mark?.isVomited) {
        router.push(getSickDayPlanHref(profile.id));
      }
    })(),
  );

  const subtitle =
    subject.date && subject.time
      ? t('markForm.scheduledFor', {
          name,
          date: describeDate(subject.date, today),
          time: formatTime(subject.time),
        })
      : t('common.forProfile', { name });
  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <FormSheet
      title={medication.name}
      subtitle={subtitle}
      hasChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      {history && (
        <DailyLimitNotice history={history} date={actedTime.field.value.date} ignoredMark={mark} />
      )}
      {subject.time && (
        <SegmentedControl
          label={t('markForm.status')}
          options={(['taken', 'skipped'] as const).map((value) => ({
            value,
            label: t(`markForm.statuses.${value}`),
          }))}
          value={status.value}
          onChange={status.onChange}
        />
      )}
      {status.value === 'taken' && (
        <>
          <DateTimeField
            label={t('markForm.when')}
            value={actedTime.field.value}
            today={today}
            error={describeIssue(actedTime.fieldState.error?.message)}
            onChange={actedTime.field.onChange}
          />
          <ListCard>
            <SwitchRow
              title={t('markForm.vomited')}
              subtitle={medication.isSteroid ? t('markForm.vomitedSteroidHint') : undefined}
              value={isVomited.value}
              onChange={isVomited.onChange}
            />
          </ListCard>
          <FormTextField
            control={control}
            name="amount"
            label={t('markForm.amount', { unit: getUnitName(subject.unit) })}
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="givenBy"
            label={t('markForm.givenBy')}
            autoCapitalize="words"
          />
        </>
      )}
      <FormTextField control={control} name="note" label={t('markForm.note')} multiline />
    </FormSheet>
  );
}
