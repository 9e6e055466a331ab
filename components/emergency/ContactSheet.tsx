import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { contactFormSchema } from '@/domain/emergency/forms';
import { contactKind, type Contact } from '@/domain/emergency/records';
import type { Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { saveContact } from '@/services/emergency/cardRecords';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  /** The contact to edit. Without it, the sheet adds one. */
  contact?: Contact;
  onClose(): void;
}

export function ContactSheet({ profile, contact, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: contact ?? { name: '', relationship: '', phoneNumber: '' },
  });
  const saving = useAction(() =>
    handleSubmit(async (details) => {
      await saveContact(account, profile.id, details, contact);
      confirmSave(t('contacts.saved'));
      onClose();
    })(),
  );
  const deletion = useUndoableDeletion(contactKind, t('contacts.deleted'), onClose);

  return (
    <FormSheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={saving.errorMessage ?? deletion.errorMessage} />
          <Button label={t('contacts.save')} isLoading={saving.isRunning} onPress={saving.run} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('contacts.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="relationship"
        label={t('contacts.relationship')}
        hint={t('contacts.relationshipHint')}
      />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('contacts.phoneNumber')}
        hint={t('contacts.phoneNumberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      {contact && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('contacts.delete')}
          onPress={() => deletion.run(contact)}
        />
      )}
    </FormSheet>
  );
}
