import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { getDoseKey, getDoseState, isRecentDose, type Dose } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime, type LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { groupBy } from '@/utils/collections';

import { Divider } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DoseLine } from './DoseLine';
import { MarkLines } from './MarkLines';
import type { MarkDraft } from './MarkSheet';

const STATE_COLORS = { later: 'secondaryText', due: 'accent', missed: 'warning' } as const;

interface SharedProps {
  profile: Profile;
  now: number;
  today: LocalDate;
  onOpenDraft(draft: MarkDraft): void;
}

function DoseRow(props: SharedProps & { dose: Dose }): ReactNode {
  const { profile, dose, now, today, onOpenDraft } = props;
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { formatAmount, describeCycleDay } = useMedicationLabels();
  const { markAs } = useDoseActions(profile);
  const { medication, cycleDay } = dose;
  const details = cycleDay ? [describeCycleDay(cycleDay)] : [];
  const time = formatTime(dose.time);
  const doseLabel = t(dose.date === today ? 'doses.subject' : 'doses.earlierSubject', {
    medicine: medication.name,
    name: profile.displayName,
    date: formatDate(dose.date, 'short'),
    time,
  });

  if (dose.marks.length > 0) {
    return (
      <MarkLines
        {...{ profile, medication, details, doseLabel }}
        marks={dose.marks}
        onOpen={(mark) => onOpenDraft({ subject: { ...dose, unit: mark.unit }, mark })}
      />
    );
  }

  const openState = now < dose.dueAt ? 'later' : 'due';
  const state = getDoseState(dose, now) === 'missed' ? 'missed' : openState;
  const isRecent = isRecentDose(dose, today, now);
  const openDraft = (): void =>
    onOpenDraft({ subject: dose, suggestedAt: isRecent ? undefined : dose.dueAt });
  return (
    <DoseLine
      state={state}
      title={medication.name}
      badgeControl={{
        label: t('doses.markTaken', { dose: doseLabel }),
        // An older dose was not given now, so the sheet asks when it was.
        onPress: isRecent ? () => markAs('taken', [dose]) : openDraft,
      }}
      sideControl={{
        text: t('doses.skip'),
        label: t('doses.skipLabel', { dose: doseLabel }),
        onPress: () => markAs('skipped', [dose]),
      }}
      onOpenDetails={openDraft}
    >
      <Text variant="small" color="text">
        {[formatAmount(dose), ...details].join(' · ')}
      </Text>
      {medication.instructions !== '' && <Text variant="small">{medication.instructions}</Text>}
      <Text variant={state === 'later' ? 'small' : 'smallStrong'} color={STATE_COLORS[state]}>
        {t(`doses.states.${state}`, { time })}
      </Text>
    </DoseLine>
  );
}

function TimeGroup(props: SharedProps & { title: string; doses: Dose[] }): ReactNode {
  const { title, doses, ...shared } = props;
  const { profile, today, now } = shared;
  const { t } = useTranslation();
  const { markAs } = useDoseActions(profile);
  const openDoses = doses.filter(
    (dose) => dose.marks.length === 0 && isRecentDose(dose, today, now),
  );
  const name = profile.displayName;
  return (
    <View style={styles.group}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading" style={styles.time}>
          {title}
        </Text>
        {openDoses.length > 1 && (
          <Touchable
            aria-label={t('doses.markAllLabel', { name, time: title })}
            onPress={() => markAs('taken', openDoses)}
            style={styles.markAll}
          >
            <Text
              variant="bodyStrong"
              color="accent"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.markAllLabel}
            >
              {t('doses.markAll', { name })}
            </Text>
          </Touchable>
        )}
      </Row>
      {doses.map((dose) => (
        <DoseRow key={getDoseKey(dose)} dose={dose} {...shared} />
      ))}
    </View>
  );
}

interface Props extends Omit<SharedProps, 'today'> {
  doses: Dose[];
  /** The day that the list is for. Doses of another day name theirs. */
  date: LocalDate;
  startsWithDivider?: boolean;
}

/** One profile's doses grouped by time, for a flush Card. */
export function DoseGroups({ doses, date, startsWithDivider, ...shared }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeDate } = useDateLabels();
  const today = toLocalDateTime(shared.now, shared.profile.timeZone).date;

  function describeTime(dose: Dose): string {
    const time = formatTime(dose.time);
    if (dose.date === date) return time;
    return t('common.dateAndTime', { date: describeDate(dose.date, today), time });
  }

  return [...groupBy(doses, describeTime)].map(([title, groupDoses], index) => (
    <View key={title}>
      {(index > 0 || startsWithDivider) && <Divider />}
      <TimeGroup title={title} doses={groupDoses} today={today} {...shared} />
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { paddingBottom: SPACING.sm },
  header: { paddingHorizontal: SPACING.md, marginBottom: -SPACING.xs },
  time: { maxWidth: '60%', flexShrink: 0, paddingVertical: 12 },
  markAll: { flexShrink: 1, paddingVertical: SPACING.sm },
  markAllLabel: { fontSize: 15, textAlign: 'right' },
});
