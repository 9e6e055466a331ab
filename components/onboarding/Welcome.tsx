import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useSessionState } from '@/hooks/useSession';
import { createStyleHook } from '@/hooks/useStyles';

import { Screen } from '../navigation/Screen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

const BENEFITS = [
  { key: 'track', icon: 'pulse', color: 'orange' },
  { key: 'family', icon: 'people', color: 'blue' },
  { key: 'private', icon: 'lock-closed', color: 'green' },
] as const;

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSessionState();
  return (
    <Screen
      layout="centered"
      footer={<Button label={t('welcome.continue')} onPress={() => router.push('/sign-in')} />}
    >
      <Column align="center" gap="xs" style={styles.hero}>
        <Column align="center" justify="center" style={styles.logo}>
          <Logo size={76} />
        </Column>
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text color="secondaryText">{t('welcome.tagline')}</Text>
      </Column>
      {session.status === 'signedOut' && session.wasRevoked && (
        <Banner tone="warning" message={t('welcome.revoked')} />
      )}
      <ListCard>
        {BENEFITS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            leading={<IconBadge icon={icon} color={color} />}
            title={t(`welcome.${key}.title`)}
            subtitle={t(`welcome.${key}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hero: { paddingVertical: SPACING.lg },
  logo: {
    width: 128,
    height: 128,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
