import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfiles } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { generateId } from '@/crypto/random';
import { pickUnusedAvatarColor, profileKind, type Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { createProfile } from '@/services/profiles';
import { buildDeletion, buildUpdate } from '@/storage/recordStore';

import { LeaveButton } from '../community/LeaveButton';
import { RegionFields } from '../community/RegionFields';
import { navigateBack, SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { DiscardSheet } from '../ui/ConfirmSheet';
import { ErrorText } from '../ui/Field';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { ProfileFields } from './ProfileFields';
import { TimeZoneNotice } from './TimeZoneNotice';

interface Props {
  /** The profile to edit. Without it, the screen creates one. */
  profile?: Profile;
  /** For a visit from Nearby. */
  showsRegionFirst?: boolean;
}

export function ProfileEditor({ profile, showsRegionFirst }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { profiles } = useProfiles();
  const confirmSave = useSaveFeedback();
  const [newId] = useState(() => generateId());
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useProfileForm(
    profile ?? { role: 'patient', avatarColor: pickUnusedAvatarColor(profiles) },
  );
  const guard = useDiscardGuard(form.formState.isDirty && !isDeleting);

  const saving = useAction(() =>
    form.handleSubmit(async (details) => {
      if (profile) await account.records.commitWrites([buildUpdate(profileKind, profile, details)]);
      else await createProfile(account, newId, details);
      confirmSave(t('profiles.saved'));
      guard.leaveScreen(navigateBack);
    })(),
  );

  async function deleteProfile(deleted: Profile): Promise<void> {
    await account.records.commitWrites([buildDeletion(profileKind, deleted)]);
    confirmSave(t('profiles.deleted'));
    guard.leaveScreen(() => router.dismissTo('/profiles'));
  }

  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <SubScreen title={t(profile ? 'profiles.editTitle' : 'profiles.newTitle')} footer={footer}>
      {showsRegionFirst && <RegionFields form={form} />}
      <ProfileFields form={form} />
      {!showsRegionFirst && <RegionFields form={form} />}
      {profile && <TimeZoneNotice profile={profile} />}
      {profile && <LeaveButton profile={profile} />}
      {profile && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('profiles.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {profile && isDeleting && (
        <DeleteProfileSheet
          profile={profile}
          onConfirm={() => deleteProfile(profile)}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardSheet {...guard} />
    </SubScreen>
  );
}
