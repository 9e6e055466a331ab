import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { needsParentalConsent } from '@/domain/community/members';
import type { Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useLocalNow } from '@/hooks/useNow';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const RULES = ['kindness', 'advice', 'privacy', 'selling'] as const;

export function JoinSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { membership } = useAccount();
  const confirmSave = useSaveFeedback();
  const name = profile.displayName;
  const currentYear = Number(useLocalNow(profile.timeZone).date.slice(0, 4));
  const needsConsent = needsParentalConsent(profile, currentYear);
  const [hasConsent, setHasConsent] = useState(false);

  const joining = useAction(async () => {
    await membership.joinCommunity(profile.id);
    confirmSave(t('joining.joined', { name }));
    onClose();
  });

  const footer = (
    <>
      <ErrorText message={joining.errorMessage} />
      <Button
        label={t('joining.confirm')}
        disabled={needsConsent && !hasConsent}
        isLoading={joining.isRunning}
        onPress={joining.run}
      />
    </>
  );
  return (
    <Sheet title={t('joining.sheetTitle')} footer={footer} onClose={onClose}>
      {needsConsent && (
        <Card isFlush>
          <SwitchRow
            title={t(
              profile.birthYear === null
                ? 'joining.ageOrParentalConsent'
                : 'joining.parentalConsent',
              { name },
            )}
            subtitle={t('joining.parentalConsentHint')}
            value={hasConsent}
            onChange={setHasConsent}
          />
        </Card>
      )}
      <Card isFlush caption={t('joining.visibleCaption')}>
        <ListRow
          leading={<Avatar profile={profile} size={48} />}
          title={name}
          subtitle={t(`profiles.roles.${profile.role}`)}
        />
      </Card>
      <Text color="secondaryText">{t('joining.visibility')}</Text>
      <Card caption={t('joining.rulesCaption')}>
        <Column gap="sm">
          {RULES.map((rule) => (
            <Row key={rule} align="flex-start">
              <Icon name="checkmark-circle" color={colors.accent} />
              <Text>{t(`joining.rules.${rule}`)}</Text>
            </Row>
          ))}
        </Column>
      </Card>
    </Sheet>
  );
}
