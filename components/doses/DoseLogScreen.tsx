import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { ADHERENCE_DAY_COUNT, calculateAdherence } from '@/domain/medications/adherence';
import { filterDoseLog } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { useDaySelection, useDoseLogs, type ProfileDoseLog } from '@/hooks/useMedications';
import { useNow } from '@/hooks/useNow';

import { AddMedicationSheet } from '../medications/form/AddMedicationSheet';
import { SelectField } from '../medications/SelectField';
import { SubScreen } from '../navigation/SubScreen';
import { SyncIndicator } from '../sync/SyncIndicator';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { DateBar } from '../ui/DateBar';
import { ListRow } from '../ui/ListRow';
import { EmptyState, QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { AdherenceCard } from './AdherenceCard';
import { DayDoses } from './DayDoses';
import { ExtraDoseSheet } from './ExtraDoseSheet';

function AdherenceByMedication({ log, now }: { log: ProfileDoseLog; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const rows = log.histories.flatMap(({ medication }) => {
    const { doses, unscheduledDoses } = filterDoseLog(log, medication.id);
    const { percent, taken, due } = calculateAdherence(doses, now);
    if (percent === null && unscheduledDoses.length === 0) return [];
    const parts = [
      percent !== null && t('doses.takenOf', { taken, total: doses.length - due }),
      unscheduledDoses.length > 0 &&
        t(percent === null ? 'doseLog.asNeededCount' : 'doseLog.extraCount', {
          count: unscheduledDoses.length,
        }),
    ];
    return (
      <ListRow
        key={medication.id}
        title={medication.name}
        subtitle={parts.filter(Boolean).join(' · ')}
        trailing={
          percent !== null && (
            <Text variant="heading" maxFontSizeMultiplier={1.3}>
              {formatPercent(percent / 100)}
            </Text>
          )
        }
      />
    );
  });
  return rows.length > 0 && <ListCard caption={t('doseLog.byMedicine')}>{rows}</ListCard>;
}

interface Props {
  profile: Profile;
  initialMedicationId?: string;
}

export function DoseLogScreen({ profile, initialMedicationId }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = toLocalDateTime(now, profile.timeZone).date;
  const { date, dayOffset, selectDate } = useDaySelection(today);
  const profiles = useMemo(() => [profile], [profile]);
  const periodQuery = useDoseLogs(profiles, { instant: now, dayCount: ADHERENCE_DAY_COUNT });
  const dayQuery = useDoseLogs(profiles, { instant: now, dayOffset, dayCount: 2 });
  const [selectedId, setSelectedId] = useState(initialMedicationId ?? null);
  const [isRecording, setIsRecording] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const histories = periodQuery.data?.[0]?.histories ?? [];
  const medications = histories.map(({ medication }) => medication);
  const medicationId = medications.some(({ id }) => id === selectedId) ? selectedId : null;
  const filterLog = (log: ProfileDoseLog): ProfileDoseLog =>
    medicationId ? filterDoseLog(log, medicationId) : log;

  function renderPeriod([log]: ProfileDoseLog[]): ReactNode {
    if (!log || medications.length === 0) {
      return (
        <EmptyState
          icon="medkit"
          title={t('medications.emptyTitle')}
          message={t('medications.emptyMessage', { name: profile.displayName })}
          action={{ label: t('medications.add'), icon: 'add', onPress: () => setIsAdding(true) }}
        />
      );
    }
    return (
      <>
        {medications.length > 1 && (
          <SelectField
            isLabelHidden
            label={t('doseLog.filter')}
            options={[
              { value: null, label: t('doseLog.allMedicines') },
              ...medications.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={medicationId}
            onChange={setSelectedId}
          />
        )}
        <AdherenceCard log={filterLog(log)} now={now} selectedDate={date} onSelect={selectDate} />
        <DateBar date={date} today={today} onChange={selectDate} />
        <Card isFlush>
          <QueryView query={dayQuery}>
            {([dayLog]) => dayLog && <DayDoses log={filterLog(dayLog)} now={now} />}
          </QueryView>
        </Card>
        {medications.length > 1 && !medicationId && <AdherenceByMedication log={log} now={now} />}
        {isRecording && (
          <ExtraDoseSheet
            profile={profile}
            histories={filterLog(log).histories}
            date={date}
            onClose={() => setIsRecording(false)}
          />
        )}
      </>
    );
  }

  const footer = medications.length > 0 && (
    <Button
      variant="secondary"
      icon="add"
      label={t('doseLog.record')}
      onPress={() => setIsRecording(true)}
    />
  );
  return (
    <SubScreen
      title={t('doseLog.title')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={footer}
    >
      <QueryView query={periodQuery}>{renderPeriod}</QueryView>
      <SyncIndicator />
      {isAdding && <AddMedicationSheet profile={profile} onClose={() => setIsAdding(false)} />}
    </SubScreen>
  );
}
