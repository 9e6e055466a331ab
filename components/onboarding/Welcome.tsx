import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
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
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      layout="centered"
      footer={<Button label={t('welcome.continue')} onPress={() => router.push('/sign-in')} />}
    >
      <Column
        align="center"
        justify="center"
        style={isShortWindow ? styles.shortHero : styles.hero}
      >
        <Column align="center" justify="center" style={!isShortWindow && styles.logo}>
          <Logo size={isShortWindow ? 56 : 76} />
        </Column>
        <Column gap="xs">
          <Text role="heading" variant="display" isCentered={!isShortWindow}>
            {t('common.appName')}
          </Text>
          <Text color="secondaryText" isCentered={!isShortWindow}>
            {t('welcome.tagline')}
          </Text>
        </Column>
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
  hero: { paddingVertical: SPACING.md },
  shortHero: { flexDirection: 'row' },
  logo: {
    width: 128,
    height: 128,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
