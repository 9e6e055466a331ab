import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameName, type Profile } from '@/domain/profiles';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { TextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function DeleteProfileSheet({ profile, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const name = profile.displayName;
  return (
    <ConfirmSheet
      title={t('profiles.deleteTitle', { name })}
      message={t('profiles.deleteMessage', { name })}
      confirmLabel={t('profiles.deleteConfirm')}
      isConfirmDisabled={!isSameName(typedName, name)}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <TextField
        label={t('profiles.deleteLabel', { name })}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        autoComplete="off"
      />
    </ConfirmSheet>
  );
}
