import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useDescribeTimestamp } from '@/hooks/useDescribeTimestamp';
import { useSentFeedback } from '@/hooks/useGetInvolved';

import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MAX_SHOWN_COUNT = 20;

export function SentFeedback({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const describeTimestamp = useDescribeTimestamp();
  const { data: items } = useSentFeedback(profileId);
  if (!items?.length) return null;
  return (
    <ListCard caption={t('feedback.history')}>
      {items.slice(0, MAX_SHOWN_COUNT).map(({ id, topic, text, createdAt, isHandled }) => (
        <Column key={id} gap="xs" style={styles.item}>
          <Row justify="space-between" wraps>
            <Text variant="bodyStrong">{t(`feedback.topics.${topic}`)}</Text>
            <Text variant="small">{describeTimestamp(createdAt)}</Text>
          </Row>
          <Text>{text}</Text>
          <Row gap="xs">
            <Icon
              name={isHandled ? 'checkmark-done' : 'checkmark'}
              size={16}
              color={isHandled ? colors.accent : undefined}
            />
            <Text variant="smallStrong" color={isHandled ? 'accent' : 'secondaryText'}>
              {t(isHandled ? 'feedback.stateHandled' : 'feedback.stateSent')}
            </Text>
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.md, paddingVertical: 12 },
});
