import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PROFILE_ROLES } from '@/domain/profiles';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ProfileForm } from '@/hooks/useProfileForm';

import { Avatar } from '../ui/Avatar';
import { ChoiceChips } from '../ui/Choices';
import { ColorSwatches } from '../ui/ColorSwatches';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { FormTextField } from '../ui/TextField';

interface Props {
  form: ProfileForm;
  showsRole?: boolean;
}

export function ProfileFields({ form: { control }, showsRole = true }: Props): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const [displayName, avatarColor, role] = useWatch({
    control,
    name: ['displayName', 'avatarColor', 'role'],
  });
  const roleOptions = PROFILE_ROLES.map((value) => ({
    value,
    label: t(`profiles.roles.${value}`),
  }));
  return (
    <>
      {!isShortWindow && (
        <Column align="center">
          <Avatar profile={{ displayName, avatarColor }} size={80} />
        </Column>
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('profiles.nameLabel')}
        hint={t('profiles.nameHint')}
        autoFocus={displayName === ''}
        autoCorrect={false}
        autoCapitalize="words"
        autoComplete="off"
      />
      {showsRole && (
        <Field label={t('profiles.roleLabel')}>
          <Controller
            control={control}
            name="role"
            render={({ field: { value, onChange } }) => (
              <ChoiceChips
                label={t('profiles.roleLabel')}
                options={roleOptions}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Field>
      )}
      {role === 'patient' && (
        <FormTextField
          control={control}
          name="birthYear"
          label={t('profiles.birthYearLabel')}
          inputMode="numeric"
        />
      )}
      <Field label={t('profiles.colorLabel')}>
        <Controller
          control={control}
          name="avatarColor"
          render={({ field: { value, onChange } }) => (
            <ColorSwatches label={t('profiles.colorLabel')} value={value} onChange={onChange} />
          )}
        />
      </Field>
    </>
  );
}
