import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { useSaveFeedback } from '@/hooks/useAction';
import { useProfileMembership } from '@/hooks/useMembership';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Renders nothing unless `profile` has joined the community. */
export function LeaveButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { membership } = useAccount();
  const { memberId } = useProfileMembership(profile.id);
  const confirmSave = useSaveFeedback();
  const [isAsking, setIsAsking] = useState(false);
  const name = profile.displayName;

  async function leaveCommunity(): Promise<void> {
    await membership.leaveCommunity(profile.id);
    confirmSave(t('joining.left', { name }));
    setIsAsking(false);
  }

  if (!memberId) return null;
  return (
    <>
      <Button
        variant="plainDanger"
        icon="exit-outline"
        label={t('joining.leave')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('joining.leaveTitle', { name })}
          message={t('joining.leaveMessage', { name })}
          confirmLabel={t('joining.leaveConfirm')}
          onConfirm={leaveCommunity}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
