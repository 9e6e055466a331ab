import { zodResolver } from '@hookform/resolvers/zod';
import { useLocales } from 'expo-localization';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { decodePostcodeRegion, findCountry } from '@/domain/community/regions';
import {
  buildProfileFormSchema,
  type ProfileDetails,
  type ProfileFormInput,
} from '@/domain/profiles';

import { useLocalNow } from './useNow';

export type ProfileForm = UseFormReturn<ProfileFormInput, unknown, ProfileDetails>;

type InitialDetails = Pick<ProfileDetails, 'role' | 'avatarColor'> & Partial<ProfileDetails>;

export function useProfileForm(initial: InitialDetails): ProfileForm {
  const currentYear = Number(useLocalNow('UTC').date.slice(0, 4));
  const [{ regionCode }] = useLocales();
  const postcodeRegion = decodePostcodeRegion(initial.postcodeRegion);
  return useForm({
    resolver: zodResolver(buildProfileFormSchema(currentYear)),
    defaultValues: {
      displayName: initial.displayName ?? '',
      role: initial.role,
      birthYear: String(initial.birthYear ?? ''),
      avatarColor: initial.avatarColor,
      nearbyOptIn: initial.nearbyOptIn ?? false,
      country: postcodeRegion?.country ?? findCountry(regionCode),
      postcode: postcodeRegion?.prefix ?? '',
      gridRegion: initial.gridRegion ?? null,
    },
  });
}
