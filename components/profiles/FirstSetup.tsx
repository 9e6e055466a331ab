import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { generateId } from '@/crypto/random';
import type { ProfileDetails, ProfileRole } from '@/domain/profiles';
import { useAction } from '@/hooks/useAction';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useOpenProfile } from '@/hooks/useProfileQueries';
import { createProfile } from '@/services/profiles';

import { WizardScreen } from '../navigation/WizardScreen';
import { DeleteAccount } from '../settings/DeleteAccount';
import { SignOutSheet } from '../settings/SignOutSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { ProfileFields } from './ProfileFields';

const AUDIENCES = [
  { role: 'parent', icon: 'heart', color: 'orange' },
  { role: 'patient', icon: 'person', color: 'green' },
  { role: 'caregiver', icon: 'hand-left', color: 'blue' },
  { role: 'other', icon: 'people', color: 'purple' },
] as const;

export function FirstSetup(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const openProfile = useOpenProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const [accountAction, setAccountAction] = useState<'signOut' | 'delete' | null>(null);
  const [role, setRole] = useState<ProfileRole>('parent');
  const [ids] = useState(() => ({ own: generateId(), patient: generateId() }));
  const ownForm = useProfileForm({ role, avatarColor: 'green' });
  const patientForm = useProfileForm({ role: 'patient', avatarColor: 'blue' });
  const isCarer = role === 'parent' || role === 'caregiver';

  const creation = useAction(async (patient?: ProfileDetails) => {
    await ownForm.handleSubmit(async (own) => {
      await createProfile(account, ids.own, own);
      if (patient) await createProfile(account, ids.patient, patient);
      openProfile(ids.own);
    })();
  });

  function chooseRole(chosenRole: ProfileRole): void {
    setRole(chosenRole);
    ownForm.setValue('role', chosenRole);
    setStepIndex(1);
  }

  const step = { stepIndex, stepCount: isCarer ? 3 : 2 };
  const formStep = {
    ...step,
    isLoading: creation.isRunning,
    errorMessage: creation.errorMessage,
    onBack: () => setStepIndex(stepIndex - 1),
  };

  if (accountAction === 'delete') {
    return <DeleteAccount email={account.email} onBack={() => setAccountAction(null)} />;
  }
  if (stepIndex === 0) {
    return (
      <WizardScreen {...step} title={t('setup.audienceTitle')} message={t('setup.audienceMessage')}>
        {AUDIENCES.map((audience) => (
          <Card key={audience.role} isFlush>
            <ListRow
              leading={<IconBadge icon={audience.icon} color={audience.color} size={52} />}
              title={t(`setup.audiences.${audience.role}.title`)}
              subtitle={t(`setup.audiences.${audience.role}.message`)}
              onPress={() => chooseRole(audience.role)}
            />
          </Card>
        ))}
        {/* Settings needs a profile, so these are the only ways out of an account without one. */}
        <Row justify="center" wraps>
          <Button
            variant="neutral"
            label={t('signOut.action')}
            onPress={() => setAccountAction('signOut')}
          />
          <Button
            variant="neutral"
            label={t('deleteAccount.title')}
            onPress={() => setAccountAction('delete')}
          />
        </Row>
        {accountAction === 'signOut' && <SignOutSheet onClose={() => setAccountAction(null)} />}
      </WizardScreen>
    );
  }
  if (stepIndex === 1) {
    return (
      <WizardScreen
        {...formStep}
        title={t('setup.ownTitle')}
        message={t('setup.ownMessage')}
        nextLabel={isCarer ? undefined : t('setup.finish')}
        onNext={isCarer ? ownForm.handleSubmit(() => setStepIndex(2)) : creation.run}
      >
        <ProfileFields form={ownForm} showsRole={false} />
      </WizardScreen>
    );
  }
  return (
    <WizardScreen
      {...formStep}
      title={t(role === 'parent' ? 'setup.childTitle' : 'setup.patientTitle')}
      message={t('setup.patientMessage')}
      nextLabel={t('setup.finish')}
      onNext={patientForm.handleSubmit((patient) => creation.run(patient))}
    >
      <ProfileFields form={patientForm} showsRole={false} />
    </WizardScreen>
  );
}
