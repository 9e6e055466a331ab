import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { buildCardFormSchema, type CardFormInput } from '@/domain/emergency/forms';
import type { CardDetails } from '@/domain/emergency/records';
import type { Profile } from '@/domain/profiles';
import type { CardSetupState } from '@/services/emergency/loadCard';

import { useLocalNow } from './useNow';

export type CardForm = UseFormReturn<CardFormInput, unknown, CardDetails>;

/** Fields that the user has not touched follow a sync, so saving does not undo another phone's edit. */
export function useCardForm(
  profile: Profile,
  { details, steroidStatus }: CardSetupState,
): CardForm {
  const today = useLocalNow(profile.timeZone).date;
  return useForm({
    resolver: zodResolver(buildCardFormSchema(today)),
    mode: 'onChange',
    resetOptions: { keepDirtyValues: true },
    values: {
      fullName: details?.fullName ?? profile.displayName,
      otherConditions: details?.otherConditions ?? '',
      // Nothing is preselected until the family has confirmed it.
      steroidAnswer: steroidStatus.isConfirmed ? steroidStatus.answer : null,
      steroidStopDate: steroidStatus.stopDate ?? today,
      allergies: details?.allergies ?? '',
      hasNoKnownAllergies: details?.hasNoKnownAllergies ?? false,
      mobility: details?.mobility ?? '',
      ventilation: details?.ventilation ?? '',
    },
  });
}
