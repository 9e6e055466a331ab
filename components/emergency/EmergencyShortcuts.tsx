import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Profile } from '@/domain/profiles';
import { useCardSetupState } from '@/hooks/useEmergencyCard';
import { usePatients } from '@/hooks/usePatients';
import { createStyleHook } from '@/hooks/useStyles';

import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getCardHref } from './emergencyRoutes';

function Shortcut({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const state = useCardSetupState(profile).data;
  const needsConfirmation = state && !state.steroidStatus.isConfirmed;
  return (
    <Touchable onPress={() => router.push(getCardHref(profile.id))} style={styles.shortcut}>
      <Icon name="medical" color={colors.danger} />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color="danger">
          {t('emergencyCard.ofProfile', { name: profile.displayName })}
        </Text>
        {needsConfirmation && (
          <Text variant="small" color="text">
            {t(state.details ? 'emergencyCard.steroidsChanged' : 'emergencyCard.notSetUp')}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={20} color={colors.danger} />
    </Touchable>
  );
}

/** One row for each of the account's patients, whoever is using the app. */
export function EmergencyShortcuts(): ReactNode {
  const patients = usePatients();
  if (patients.length === 0) return null;
  return (
    <Column gap="sm">
      {patients.map((profile) => (
        <Shortcut key={profile.id} profile={profile} />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.dangerTint,
  },
}));
