import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Profile } from '@/domain/profiles';
import { countAnswers, listCheckInQuestions } from '@/domain/trackers/checkIn';
import { useFontScale } from '@/hooks/useFontScale';
import { useLocalNow } from '@/hooks/useNow';
import type { TrackerOverview } from '@/services/trackers';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getCheckInHref, getRecapHref } from './trackerRoutes';

const MIN_LINK_WIDTH = 136;

interface LinkProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** The title with whom it is for. */
  spokenTitle: string;
  isProminent?: boolean;
  href: Href;
}

function InsightLink({
  icon,
  title,
  subtitle,
  spokenTitle,
  isProminent,
  href,
}: LinkProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const color = isProminent ? 'onAccent' : 'accent';
  const backgroundColor = isProminent ? colors.accent : colors.accentTint;
  return (
    <Touchable
      aria-label={`${spokenTitle}. ${subtitle}`}
      onPress={() => router.push(href)}
      style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale, backgroundColor }]}
    >
      <Icon name={icon} color={colors[color]} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <Text variant="small" color={color}>
          {subtitle}
        </Text>
      </Column>
    </Touchable>
  );
}

interface Props {
  profile: Profile;
  overviews: TrackerOverview[];
}

/** The ways into the daily check-in and the weekly recap, side by side. */
export function InsightLinks({ profile, overviews }: Props): ReactNode {
  const { t } = useTranslation();
  const questions = listCheckInQuestions(overviews, useLocalNow(profile.timeZone).date);
  const answerCount = countAnswers(questions);
  const isComplete = answerCount === questions.length;
  const name = profile.displayName;

  function describeProgress(): string {
    if (questions.length === 0) return t('checkIn.setUp');
    if (isComplete) return t('checkIn.complete');
    return t('checkIn.remaining', { count: questions.length - answerCount });
  }

  return (
    <Row wraps align="stretch" style={styles.row}>
      {overviews.some(({ tracker }) => tracker.enabled) && (
        <InsightLink
          icon={isComplete && answerCount > 0 ? 'checkmark-circle' : 'today'}
          title={t('checkIn.title')}
          subtitle={describeProgress()}
          spokenTitle={t('checkIn.titleFor', { name })}
          isProminent={!isComplete}
          href={getCheckInHref(profile.id)}
        />
      )}
      <InsightLink
        icon="calendar"
        title={t('recap.title')}
        subtitle={t('recap.lastWeek')}
        spokenTitle={t('recap.titleFor', { name })}
        href={getRecapHref(profile.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12 },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
