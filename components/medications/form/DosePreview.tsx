import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import {
  buildDoseLog,
  findDecidingMark,
  type Dose,
  type ScheduledDose,
} from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import { listPreviewRuns, type PreviewRun } from '@/domain/medications/preview';
import type { DoseEvent } from '@/domain/medications/records';
import { addDays, getRangeEndingOn, type LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useFontScale } from '@/hooks/useFontScale';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';

import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

const MAX_RUN_COUNT = 8;
const MIN_COLUMN_WIDTH = 110;

function PreviewRow({ dates, lines }: { dates: string; lines: string[] }): ReactNode {
  const { t } = useTranslation();
  const column = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * useFontScale() };
  return (
    <Row accessible wraps align="flex-start" style={{ rowGap: 0 }}>
      <Text color="secondaryText" style={column}>
        {dates}
      </Text>
      <Text variant={lines.length > 0 ? 'bodyStrong' : 'body'} style={column}>
        {lines.join('\n') || t('medicationForm.previewNoDose')}
      </Text>
    </Row>
  );
}

interface Props {
  /** The medication as it would be after saving, or `null` while the form is incomplete. */
  history: MedicationHistory | null;
  marks: readonly DoseEvent[];
  today: LocalDate;
  timeZone: string;
}

export function DosePreview({ history, marks, today, timeZone }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { describeDate } = useDateLabels();
  const { formatAmount } = useMedicationLabels();

  function describeDose(dose: ScheduledDose): string {
    return t('schedules.amountAt', { amount: formatAmount(dose), time: formatTime(dose.time) });
  }

  function describeDoseOfToday(dose: Dose): string {
    const status = findDecidingMark(dose.marks)?.status;
    const text = describeDose(dose);
    return status ? t(`medicationForm.previewMarked.${status}`, { dose: text }) : text;
  }

  function describeDates({ startDate, endDate, isOpenEnded }: PreviewRun): string {
    const [start, end] = [startDate, endDate].map((date) => formatDate(date, 'short'));
    if (isOpenEnded) return t('medicationForm.previewFrom', { start });
    if (startDate === endDate) return describeDate(startDate, today);
    return t('medicationForm.previewRange', { start, end });
  }

  function renderRows(previewed: MedicationHistory): ReactNode {
    const { doses } = buildDoseLog([previewed], marks, getRangeEndingOn(today, 1), timeZone);
    const runs = listPreviewRuns(previewed, addDays(today, 1), timeZone);
    return (
      <Column gap="sm">
        <PreviewRow dates={t('common.today')} lines={doses.map(describeDoseOfToday)} />
        {runs.slice(0, MAX_RUN_COUNT).map((run) => (
          <PreviewRow
            key={run.startDate}
            dates={describeDates(run)}
            lines={run.doses.map(describeDose)}
          />
        ))}
        {(runs.length > MAX_RUN_COUNT || !runs.at(-1)?.isOpenEnded) && (
          <Text variant="small">{t('medicationForm.previewContinues')}</Text>
        )}
      </Column>
    );
  }

  return (
    <Card caption={t('medicationForm.preview')}>
      {history ? (
        renderRows(history)
      ) : (
        <Text color="secondaryText">{t('medicationForm.previewIncomplete')}</Text>
      )}
    </Card>
  );
}
